import { isClosed } from '#common/followUps/filters.js';
import { showToast } from '../session/feedback.js';
import { moveContacts } from './followUps.js';

/** Dispatch after a new meeting is saved. For a Won or Dormant contact, the toast then offers In Talks. */
export const offerInTalks = (id) => (dispatch, getState) => {
  const { name, followUpState } = getState().records.contact.get(id) ?? {};
  if (!isClosed({ followUpState })) return;
  const offer = { label: 'Move to In Talks', onPress: () => dispatch(moveContacts([id], 'InTalks')) };
  dispatch(showToast(`Meeting saved. ${name} is ${followUpState}.`, { offer }));
};

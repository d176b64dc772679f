// What the user does to follow contacts up. Each is one transaction, and can be undone.
import { doneEdit, logContactEdit, moveEdit, planEdit, tagEdit } from '#common/followUps/rules.js';
import { describeDue } from '#words/followUpWords.js';
import { countOf } from '#words/format.js';
import { STATES } from '#words/labels.js';
import { newId } from '#services/ids.js';
import { selectToday } from '../session/calendar.js';
import { save } from './save.js';
import { showError } from '../session/feedback.js';
import { NONE } from '../records/selectors.js';

/** `describe` gets the name of the one contact, or the count of several. Contacts deleted meanwhile are left out. */
const saveForEach = (ids, toEdit, describe, offer) => async (dispatch, getState, runtime) => {
  const state = getState();
  const contacts = ids.flatMap((id) => state.records.contact.get(id) ?? []);
  if (!contacts.length) {
    dispatch(showError('Not saved: this contact has been deleted.'));
    return false;
  }
  const now = new Date(runtime.account.now()).toISOString();
  const who = contacts.length === 1 ? contacts[0].name : countOf(contacts.length, 'contact');
  const edits = contacts.map((contact) => toEdit(contact, now));
  return dispatch(save(edits, { message: describe(who, state), undoable: true, offer }));
};

export const moveContacts = (ids, followUpState) =>
  saveForEach(
    ids,
    (contact) => moveEdit(contact, followUpState),
    (who) => `${who} moved to ${STATES[followUpState].label}`,
  );

export const tagContacts = (ids, tags) =>
  saveForEach(
    ids,
    (contact) => tagEdit(contact, tags),
    (who) => `${who} tagged ${tags.join(', ')}`,
  );

export const logContact = (id, offer) => saveForEach([id], logContactEdit, () => 'Contact logged', offer);

/** Closes `action`, a meeting's next action. */
export const finishAction = (action, offer) =>
  saveForEach(
    [action.contactId],
    (_contact, now) => doneEdit(action, now),
    () => 'Marked done',
    offer,
  );

/** Sets `nextAction`, `nextActionDue` or both on each contact's next action. `seen` holds their meetings as the user saw them. */
export const planNextAction = (ids, fields, seen) =>
  saveForEach(
    ids,
    ({ id }) => planEdit(id, seen.get(id) ?? NONE, fields, newId),
    (who, state) =>
      `${who}: ${fields.nextActionDue ? describeDue(fields.nextActionDue, selectToday(state)).replace(/^./, (first) => first.toLowerCase()) : 'next action saved'}`,
  );

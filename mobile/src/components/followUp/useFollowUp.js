import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { newId } from '#services/ids.js';
import { finishActions, logContact } from '#store/commands/followUps.js';
import { startWriting } from '#store/commands/write.js';
import { dismissToast, withdrawOffer } from '#store/session/feedback.js';

// Longer than a double tap, since a slow phone hears of the second one late.
const REPEAT_MS = 500;

function createFollowUp(dispatch, navigation, open) {
  const offer = (label, dialog) => ({ label, opensDialog: true, onPress: () => open(dialog) });
  const nextStep = (id) => offer('Next step', { kind: 'next', ids: [id] });

  let last = {};
  function once(what, act) {
    if (what === last.what && Math.abs(Date.now() - last.at) < REPEAT_MS) return false;
    last = { what, at: Date.now() };
    return act();
  }

  return {
    open,
    log(id) {
      const entryId = newId();
      const offers = [offer('Note an answer', { kind: 'answer', ids: [id], entryId }), nextStep(id)];
      return once(`log ${id}`, () => dispatch(logContact(id, entryId, { offer: offers })));
    },
    finish: (action) =>
      once(`finish ${action.contactId}`, () => dispatch(finishActions([action], { offer: nextStep(action.contactId) }))),
    /** Snoozes `action`, or without one, plans the first. */
    plan: (id, action) => open(action ? { kind: 'snooze', ids: [id], meeting: action } : { kind: 'next', ids: [id] }),
    async write(ids) {
      // It would lie over the message.
      dispatch(dismissToast());
      const to = await dispatch(startWriting(ids));
      if (to) navigation.navigate('Write', { to });
      return Boolean(to);
    },
  };
}

/** Gives the open dialog, `{ kind, ids }` for `FollowUpDialog`, and what can be done to a contact, which keeps its identity. */
export function useFollowUp() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [dialog, open] = useState(null);
  // A toast's offer opens a dialog of this screen, so it cannot outlast it.
  useFocusEffect(useCallback(() => () => dispatch(withdrawOffer()), [dispatch]));
  return [dialog, useMemo(() => createFollowUp(dispatch, navigation, open), [dispatch, navigation])];
}

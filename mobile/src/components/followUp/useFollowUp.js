import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { withdrawOffer } from '#store/session/feedback.js';
import { finishAction, logContact } from '#store/commands/followUps.js';

/** "Log contact" and "Done". The toast after each offers the next step, by calling `plan` with the contact's id. */
export function useFollowUp(plan) {
  const dispatch = useDispatch();
  // The offer opens a dialog of this screen, so it cannot outlast it.
  useFocusEffect(useCallback(() => () => dispatch(withdrawOffer()), [dispatch]));
  return useMemo(() => {
    const offer = (id) => ({ label: 'Next step', opensDialog: true, onPress: () => plan(id) });
    return {
      log: (id) => dispatch(logContact(id, offer(id))),
      finish: (action) => dispatch(finishAction(action, offer(action.contactId))),
    };
  }, [dispatch, plan]);
}

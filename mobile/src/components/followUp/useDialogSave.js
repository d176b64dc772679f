import { useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { dismissToast } from '#store/session/feedback.js';

/**
 * `submit` dispatches a save, once however often it is tapped, and calls `onSaved` after the commit.
 * A dialog covers the toast, so the reason for a refusal moves to `failure`, and what was typed stays.
 */
export function useDialogSave(onSaved) {
  const store = useStore();
  const isSaving = useRef(false);
  const [failure, setFailure] = useState(null);

  async function submit(saveAction) {
    if (isSaving.current) return;
    isSaving.current = true;
    if (await store.dispatch(saveAction)) return onSaved();
    isSaving.current = false;
    setFailure(store.getState().toast?.message);
    store.dispatch(dismissToast());
  }

  return { failure, submit };
}

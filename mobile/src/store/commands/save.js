import { SaveError } from '#common/records/applyEdits.js';
import { showError, showToast } from '../session/feedback.js';

function describeSaveFailure(error) {
  if (error instanceof SaveError) return error.message;
  return /full|quota|space/i.test(error.message)
    ? 'Not saved: this device is out of storage. Free some space and try again.'
    : 'Not saved: this device could not store it. Try again.';
}

/**
 * Saves Edits (see `common/records/edits.js`) and resolves with whether they were committed. A failure shows its reason.
 * `message` is the toast for success, and with `undoable` it offers Undo.
 */
export const save =
  (edits, { message, undoable = false, offer, draftKey } = {}) =>
  async (dispatch, _getState, runtime) => {
    try {
      const undo = await runtime.account.save(edits, { draftKey });
      if (message) dispatch(showToast(message, { undo: undoable && undo.length ? undo : undefined, offer }));
      return true;
    } catch (error) {
      dispatch(showError(describeSaveFailure(error)));
      return false;
    }
  };

/** Takes back the change that the toast reports. */
export const undoLast = () => (dispatch, getState) => {
  const undo = getState().toast?.undo;
  return undo && dispatch(save(undo, { message: 'Undone' }));
};

/** Null content removes the draft. Resolves with whether it was stored: if not, it is still on screen, and Save will say why. */
export const keepDraft =
  (key, content) =>
  (_dispatch, _getState, { account }) =>
    (content ? account?.drafts.write(key, content) : account?.drafts.remove(key))?.then(
      () => true,
      () => false,
    );

import { SaveError } from '#common/records/applyEdits.js';
import { showError, showToast } from '../session/feedback.js';
import { selectLastStep, stepAdded, stepTaken } from './undoSteps.js';

function describeSaveFailure(error) {
  if (error instanceof SaveError) return error.message;
  return /full|quota|space/i.test(error.message)
    ? 'Not saved: this device is out of storage. Free some space and try again.'
    : 'Not saved: this device could not store it. Try again.';
}

/** Resolves with the edits that would undo these, or with null once it has shown why they were not saved. */
const commit = (edits, options) => async (dispatch, _getState, runtime) => {
  try {
    return await runtime.account.save(edits, options);
  } catch (error) {
    if (!options?.signal?.aborted) dispatch(showError(describeSaveFailure(error)));
    return null;
  }
};

/**
 * Saves Edits (see `common/records/edits.js`) and resolves with whether they were committed. A failure shows its reason.
 * `message` is the toast for success, with its `offer`. An `undoable` change is known to Undo by that message.
 * Other options are the database's.
 */
export const save =
  (edits, { message, undoable = false, offer, ...options } = {}) =>
  async (dispatch) => {
    const undo = await dispatch(commit(edits, options));
    if (!undo) return false;
    const canUndo = undoable && undo.length > 0;
    if (canUndo) dispatch(stepAdded({ message, edits: undo }));
    if (message) dispatch(showToast(message, { canUndo, offer }));
    return true;
  };

/** Takes back the last change, and resolves with the edits that did so, if any. */
export const undoLast = () => async (dispatch, getState) => {
  const step = selectLastStep(getState());
  if (!step) return void dispatch(showToast('Nothing to undo'));
  // Taken at once, so that a second Undo does not take it too.
  dispatch(stepTaken());
  const redo = await dispatch(commit(step.edits));
  if (!redo) return void dispatch(stepAdded(step));

  const canUndo = Boolean(selectLastStep(getState()));
  if (!redo.length)
    return void dispatch(showToast(`Not undone, as it has since been deleted or put back: ${step.message}`, { canUndo }));
  const offer = { label: 'Redo', onPress: () => dispatch(save(redo, { message: step.message, undoable: true })) };
  dispatch(showToast(`Undone: ${step.message}`, { canUndo, offer }));
  return step.edits;
};

/** Null content removes the draft. Resolves with whether it was stored: if not, it is still on screen, and Save will say why. */
export const keepDraft =
  (key, content) =>
  (_dispatch, _getState, { account }) =>
    (content ? account?.drafts.write(key, content) : account?.drafts.remove(key))?.then(
      () => true,
      () => false,
    );

/** Keeps what went with these records, should they be deleted under their form. Gives the function that lets go. */
export const noteOpenForm =
  (ids) =>
  (_dispatch, _getState, { account }) =>
    account?.drafts.noteOpenForm(ids);

/** Gives a spare draft to its form. Resolves with whether it did, and a failure shows its reason. */
export const swapInDraft =
  (key) =>
  (dispatch, _getState, { account }) =>
    account.drafts.swapIn(key).then(
      () => true,
      (error) => void dispatch(showError(describeSaveFailure(error))),
    );

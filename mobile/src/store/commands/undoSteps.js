// The changes that Undo can take back, oldest first, as `{ message, edits }`. Immer would freeze each of an import's edits.
import { createAction } from '@reduxjs/toolkit';
import { LIMITS } from '#common/limits.js';
import { accountClosed } from '../actions.js';

export const stepAdded = createAction('undo/stepAdded');
export const stepTaken = createAction('undo/stepTaken');
/** Edits that take back what followed from the last merge, which its Undo takes back first. */
export const mergeFollowed = createAction('undo/mergeFollowed');

export function undoSteps(state = [], action) {
  if (stepAdded.match(action)) return [...state, action.payload].slice(-LIMITS.undoSteps);
  if (stepTaken.match(action)) return state.slice(0, -1);
  if (mergeFollowed.match(action)) {
    const merge = state.findLast(({ edits }) => edits.some(({ entity }) => entity === 'merge'));
    return state.map((step) => (step === merge ? { ...step, edits: action.payload.concat(step.edits) } : step));
  }
  return accountClosed.match(action) ? [] : state;
}

export const selectLastStep = (state) => state.undoSteps.at(-1);

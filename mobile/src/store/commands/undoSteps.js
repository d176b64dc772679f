// The changes that Undo can take back, oldest first, as `{ message, edits }`. Immer would freeze each of an import's edits.
import { createAction } from '@reduxjs/toolkit';
import { LIMITS } from '#common/limits.js';
import { accountClosed } from '../actions.js';

export const stepAdded = createAction('undo/stepAdded');
export const stepTaken = createAction('undo/stepTaken');

export function undoSteps(state = [], action) {
  if (stepAdded.match(action)) return [...state, action.payload].slice(-LIMITS.undoSteps);
  if (stepTaken.match(action)) return state.slice(0, -1);
  return accountClosed.match(action) ? [] : state;
}

export const selectLastStep = (state) => state.undoSteps.at(-1);

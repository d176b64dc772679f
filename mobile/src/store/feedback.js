import { createSlice, nanoid } from '@reduxjs/toolkit';
import { accountClosed } from './actions.js';

/** The one toast on screen. Success passes, and an error stays until it is dismissed or put right. */
export const feedbackSlice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    /** `undo` holds edits that the toast offers to save. */
    showToast: {
      prepare: (message, { undo } = {}) => ({ payload: { id: nanoid(), message, undo } }),
      reducer: (_state, { payload }) => payload,
    },
    showError: {
      prepare: (message) => ({ payload: { id: nanoid(), message, isError: true } }),
      reducer: (_state, { payload }) => payload,
    },
    dismissToast: () => null,
  },
  extraReducers: (builder) => builder.addCase(accountClosed, () => null),
});

export const { showToast, showError, dismissToast } = feedbackSlice.actions;

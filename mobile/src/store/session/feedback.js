import { createSlice, nanoid } from '@reduxjs/toolkit';
import { accountClosed } from '../actions.js';

/** The one toast on screen. Success passes, and an error stays until it is dismissed or put right. */
export const feedbackSlice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    /** `undo` holds edits that the toast offers to save. `offer` is one more button, as `{ label, onPress }`. */
    showToast: {
      prepare: (message, { undo, offer } = {}) => ({ payload: { id: nanoid(), message, undo, offer } }),
      reducer: (_state, { payload }) => payload,
    },
    showError: {
      prepare: (message) => ({ payload: { id: nanoid(), message, isError: true } }),
      reducer: (_state, { payload }) => payload,
    },
    dismissToast: () => null,
    withdrawOffer: (state) => (state?.offer ? { ...state, offer: undefined } : state),
  },
  extraReducers: (builder) => builder.addCase(accountClosed, () => null),
});

export const { showToast, showError, dismissToast, withdrawOffer } = feedbackSlice.actions;

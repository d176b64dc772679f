import { createSlice, nanoid } from '@reduxjs/toolkit';
import { accountClosed } from '../actions.js';

/** The one toast on screen. Success passes, and an error stays until it is dismissed or put right. */
export const feedbackSlice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    /** `offer` is a button as `{ label, onPress }`, or a list of them. `canUndo` adds Undo. */
    showToast: {
      prepare: (message, { canUndo = false, offer = [] } = {}) => ({
        payload: { id: nanoid(), message, canUndo, offers: [offer].flat() },
      }),
      reducer: (_state, { payload }) => payload,
    },
    showError: {
      prepare: (message) => ({ payload: { id: nanoid(), message, offers: [], isError: true } }),
      reducer: (_state, { payload }) => payload,
    },
    dismissToast: () => null,
    withdrawOffer: (state) => (state?.offers.some(({ opensDialog }) => opensDialog) ? { ...state, offers: [] } : state),
  },
  extraReducers: (builder) => builder.addCase(accountClosed, () => null),
});

export const { showToast, showError, dismissToast, withdrawOffer } = feedbackSlice.actions;

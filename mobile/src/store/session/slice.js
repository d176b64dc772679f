import { createSlice } from '@reduxjs/toolkit';
import { accountClosed, accountOpened, committed } from '../actions.js';

/** `phase` is `starting`, `otherTab`, `broken`, `signedOut` or `signedIn`. `notice` says why the app is broken or signed out. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { phase: 'starting', server: null, user: null, notice: null },
  reducers: {
    waitingForOtherTab: (state) => ({ ...state, phase: 'otherTab' }),
    startFailed: (state, { payload: notice }) => ({ ...state, phase: 'broken', notice }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountOpened, (_state, { payload: { server, user } }) => ({ phase: 'signedIn', server, user, notice: null }))
      .addCase(accountClosed, (state, { payload: notice = null }) => ({ ...state, phase: 'signedOut', notice }))
      .addCase(committed, (state, { payload: { user } }) => (user ? { ...state, user } : state)),
});

export const { waitingForOtherTab, startFailed } = sessionSlice.actions;

export const selectUser = (state) => state.session.user;

import { createSlice } from '@reduxjs/toolkit';
import { accountClosed, accountOpened, committed } from '../actions.js';

/**
 * `phase` is `starting`, `otherTab`, `broken`, `signedOut` or `signedIn`. `fault` is the error that broke the start, and
 * `notice` says why the user is signed out. `unendedOn` lists the servers that have yet to hear of a sign-out.
 */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { phase: 'starting', server: null, user: null, notice: null, fault: null, unendedOn: [] },
  reducers: {
    waitingForOtherTab: (state) => ({ ...state, phase: 'otherTab' }),
    startFailed: (state, { payload: fault }) => ({ ...state, phase: 'broken', fault }),
    signOutsChanged: (state, { payload: unendedOn }) => ({ ...state, unendedOn }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountOpened, (state, { payload: { server, user } }) => ({
        ...state,
        phase: 'signedIn',
        server,
        user,
        notice: null,
      }))
      .addCase(accountClosed, (state, { payload: notice = null }) => ({ ...state, phase: 'signedOut', notice }))
      .addCase(committed, (state, { payload: { user } }) => (user ? { ...state, user } : state)),
});

export const { waitingForOtherTab, startFailed, signOutsChanged } = sessionSlice.actions;

export const selectUser = (state) => state.session.user;

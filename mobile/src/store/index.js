import { configureStore } from '@reduxjs/toolkit';
import { calendarSlice } from './calendar.js';
import { deletionSlice } from './deletion.js';
import { feedbackSlice } from './feedback.js';
import { drafts, loaded, queue, records } from './mirror.js';
import { preferencesSlice } from './preferences.js';
import { sessionSlice } from './session.js';
import { syncSlice } from './sync.js';

/**
 * Thunks get `runtime` as their third argument: the `database`, and the open `account` with its `api` and `engine`.
 * `adapter` replaces the network, for tests.
 */
export function createAppStore({ adapter } = {}) {
  const runtime = { adapter, database: null, account: null, api: null, engine: null, stoppers: [] };
  return configureStore({
    reducer: {
      records,
      queue,
      drafts,
      loaded,
      session: sessionSlice.reducer,
      isDeletionUnconfirmed: deletionSlice.reducer,
      sync: syncSlice.reducer,
      preferences: preferencesSlice.reducer,
      toast: feedbackSlice.reducer,
      today: calendarSlice.reducer,
    },
    // Both checks walk the whole state at every action.
    middleware: (defaults) => defaults({ thunk: { extraArgument: runtime }, serializableCheck: false, immutableCheck: false }),
    devTools: false,
  });
}

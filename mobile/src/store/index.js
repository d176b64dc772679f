import { configureStore } from '@reduxjs/toolkit';
import { undoSteps } from './commands/undoSteps.js';
import { calendarSlice } from './session/calendar.js';
import { deletionSlice } from './session/deletion.js';
import { feedbackSlice } from './session/feedback.js';
import { drafts, loaded, queue, records } from './records/mirror.js';
import { preferencesSlice } from './session/preferences.js';
import { sessionSlice } from './session/slice.js';
import { syncSlice } from './session/sync.js';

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
      undoSteps,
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

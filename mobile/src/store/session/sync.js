import { createSelector, createSlice } from '@reduxjs/toolkit';
import { recordKey } from '#common/records/entities.js';
import { FAILURES_BEFORE_ERROR } from '#sync/engine.js';
import { accountClosed } from '../actions.js';

const initialState = {
  running: false,
  online: true,
  failures: 0,
  error: null,
  progress: null,
  lastSyncedAt: null,
  nextTryAt: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: { syncStatusChanged: (_state, { payload }) => payload },
  extraReducers: (builder) => builder.addCase(accountClosed, () => initialState),
});

export const { syncStatusChanged } = syncSlice.actions;

/** Syncs now, past any backoff, and resolves with the engine's status. */
export const syncNow = () => (_dispatch, _getState, runtime) => runtime.engine.syncNow();

export const selectChange = (state, entity, id) => state.queue.get(recordKey(entity, id));

export const selectQueueCounts = createSelector([(state) => state.queue], (changes) => {
  const counts = { queued: 0, over_limit: 0, rejected: 0, mostAttempts: 0 };
  for (const { status, attempts } of changes.values()) {
    counts[status]++;
    counts.mostAttempts = Math.max(counts.mostAttempts, attempts);
  }
  return counts;
});

/** What the badge says: `kind` is `error`, `overLimit`, `pending`, `offline`, `syncing` or `synced`. */
export const selectSyncSummary = createSelector([selectQueueCounts, (state) => state.sync], (counts, sync) => {
  const { queued, over_limit: overLimit, rejected, mostAttempts } = counts;
  if (sync.error?.code === 'update_needed') return { kind: 'error', label: 'Update the app' };
  if (Math.max(mostAttempts, sync.failures) >= FAILURES_BEFORE_ERROR) return { kind: 'error', label: 'Sync error' };
  if (rejected) return { kind: 'error', label: `${rejected} refused` };
  if (queued) return { kind: 'pending', label: `${queued + overLimit} pending` };
  if (overLimit) return { kind: 'overLimit', label: `${overLimit} over limit` };
  if (!sync.online || sync.error) return { kind: 'offline', label: sync.online ? 'Not connected' : 'Offline' };
  if (!sync.lastSyncedAt || sync.progress?.hasMore) return { kind: 'syncing', label: 'Syncing' };
  return { kind: 'synced', label: 'Synced' };
});

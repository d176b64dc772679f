import { createSelector, createSlice } from '@reduxjs/toolkit';
import { LIMITED_ENTITIES } from '#common/plans.js';
import { recordKey } from '#common/records/entities.js';
import { FAILURES_BEFORE_ERROR, FIRST_STATUS } from '#sync/engine.js';
import { accountClosed, committed } from '../actions.js';

// `isDownloaded` is null until the database has been read.
const initialState = { ...FIRST_STATUS, isDownloaded: null };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: { syncStatusChanged: (state, { payload }) => ({ ...state, ...payload }) },
  extraReducers: (builder) =>
    builder
      .addCase(accountClosed, () => initialState)
      .addCase(committed, (state, { payload }) => {
        if ('isDownloaded' in payload) state.isDownloaded = payload.isDownloaded;
      }),
});

export const { syncStatusChanged } = syncSlice.actions;

/** Syncs now, past any backoff, and resolves with the engine's status. */
export const syncNow = () => (_dispatch, _getState, runtime) => runtime.engine.syncNow();

/** Until this is true, a record that is not here may only be late: nothing may be called empty, deleted or complete. */
export const selectIsDownloaded = (state) => state.sync.isDownloaded === true;

/** Whether a download is unfinished and has stopped, for want of a connection or after a failure. */
export const selectIsDownloadStalled = ({ sync }) => sync.isDownloaded === false && (!sync.online || Boolean(sync.error));

export const selectChange = (state, entity, id) => state.queue.get(recordKey(entity, id));

/** `surplus` leaves out the children that only wait with an over-limit record. */
export const selectQueueCounts = createSelector([(state) => state.queue], (changes) => {
  const counts = { queued: 0, over_limit: 0, surplus: 0, rejected: 0, mostAttempts: 0 };
  for (const { entity, status, attempts, lastError } of changes.values()) {
    counts[status]++;
    if (status === 'over_limit' && (lastError || LIMITED_ENTITIES.includes(entity))) counts.surplus++;
    counts.mostAttempts = Math.max(counts.mostAttempts, attempts);
  }
  return counts;
});

/** What the badge says: `kind` is `error`, `pending`, `partial`, `syncing`, `overLimit`, `offline` or `synced`. */
export const selectSyncSummary = createSelector(
  [selectQueueCounts, (state) => state.sync, selectIsDownloadStalled],
  (counts, sync, isStalled) => {
    const { queued, over_limit: overLimit, surplus, rejected, mostAttempts } = counts;
    if (sync.error?.code === 'update_needed') return { kind: 'error', label: 'Update the app' };
    if (Math.max(mostAttempts, sync.failures) >= FAILURES_BEFORE_ERROR) return { kind: 'error', label: 'Sync error' };
    if (rejected) return { kind: 'error', label: `${rejected} refused` };
    if (queued) return { kind: 'pending', label: `${queued + overLimit} pending` };
    if (isStalled) return { kind: 'partial', label: 'Incomplete' };
    if (!sync.isDownloaded) return { kind: 'syncing', label: 'Syncing' };
    if (overLimit) return { kind: 'overLimit', label: `${surplus || overLimit} over limit` };
    if (!sync.online || sync.error) return { kind: 'offline', label: sync.online ? 'Not connected' : 'Offline' };
    return { kind: 'synced', label: 'Synced' };
  },
);

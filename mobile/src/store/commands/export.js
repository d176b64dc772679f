import { offerFile } from '#services/export/file';
import { loadFileFormats } from '#services/loadFileFormats.js';
import { selectOwnCard } from '../records/ownCard.js';
import { selectIsDownloaded, syncNow } from '../session/sync.js';

// A hall's network can keep a sync waiting for much longer, and the export does not need it.
const SYNC_PATIENCE_MS = 8000;

/**
 * Tries a sync. Resolves with the count of changes still `pending`, with `isCurrent` if all of the server's records are here,
 * and with `isPartial` if this device's download is unfinished.
 */
export const syncBeforeExport = () => async (dispatch, getState) => {
  let timer;
  const patience = new Promise((resolve) => (timer = setTimeout(resolve, SYNC_PATIENCE_MS)));
  const status = await Promise.race([dispatch(syncNow()), patience]);
  clearTimeout(timer);
  const isPartial = !selectIsDownloaded(getState());
  return { pending: getState().queue.size, isPartial, isCurrent: Boolean(status) && !status.error && !isPartial };
};

/** Builds the ZIP from this device's records and offers it. `onProgress` hears numbers from 0 to 1. */
export const exportAccount = (onProgress) => async (_dispatch, getState, runtime) => {
  const { account } = runtime;
  if (!account) return;
  const { buildArchive } = await loadFileFormats();
  const state = getState();
  const bytes = await buildArchive({ user: state.session.user, card: selectOwnCard(state), records: state.records }, onProgress);
  if (runtime.account === account)
    await offerFile(`trade-show-contacts-${state.today}${selectIsDownloaded(state) ? '' : '-partial'}`, 'zip', bytes);
};

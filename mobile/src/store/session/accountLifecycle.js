// Opening and closing an account: its data, its API client and its sync engine.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createApi } from '#services/api.js';
import { onConnectivity, onFrontOrBack } from '#services/connectivity.js';
import { discardExport } from '#services/export/file';
import { cursorKey } from '#sync/cursor.js';
import { createSyncEngine } from '#sync/engine.js';
import { accountClosed, accountOpened, committed, entitiesLoaded } from '../actions.js';
import { followMerges } from '../commands/merges.js';
import { deviceKeyName, forgetSession } from './credentials.js';
import { accountPreferencesKey, loadAccountPreferences } from './preferences.js';
import { alignReminders, followReminders } from '../indexes/reminders.js';
import { warmSearch } from '../indexes/search.js';
import { startFailed } from './slice.js';
import { syncStatusChanged } from './sync.js';

export const ACCOUNT_DELETED = 'Your account and its data have been deleted.';
const SESSION_ENDED = 'Your session has ended. Sign in again: everything on this device has been kept.';
const ACCOUNT_MISSING =
  'This account no longer exists on the server. Its data is still on this device. If it was not deleted on purpose, give its account id, below, to whoever runs the server.';

const settingsOf = (account) => [
  cursorKey(account),
  accountPreferencesKey(account.user),
  deviceKeyName(account.server, account.user.email),
];

/** Wipes a closed account's records, queue and drafts from this device, and the settings that no other copy of it shares. */
export const removeLocalAccount = (account) => async (_dispatch, _getState, runtime) => {
  const shared = (await runtime.database.listAccounts()).filter(({ id }) => id !== account.id).flatMap(settingsOf);
  // Settings first: if the app dies in between, the account is still listed, and can be removed again.
  await AsyncStorage.multiRemove(settingsOf(account).filter((key) => !shared.includes(key)));
  await runtime.database.removeAccount(account.id);
};

/** Stops all work on the open account and leaves its session stored. */
export const suspendAccount = () => async (_dispatch, _getState, runtime) => {
  const { api, engine, stoppers } = runtime;
  Object.assign(runtime, { account: null, token: null, stoppers: [] });
  for (const stop of stoppers) stop();
  const stopped = engine?.stop();
  api?.abort();
  await stopped;
};

/** Returns to Sign In. The account's data stays unless `removeData` is set. */
export const closeAccount =
  ({ notice, removeData = false } = {}) =>
  async (dispatch, _getState, runtime) => {
    const { account } = runtime;
    if (!account) return;
    await dispatch(suspendAccount());
    discardExport();
    // Data first: if the app dies in between, the stored session still finishes a deletion.
    if (removeData) await dispatch(removeLocalAccount(account));
    await forgetSession();
    dispatch(accountClosed(notice));
    dispatch(alignReminders());
  };

function afterRefusal(account, { details }) {
  if (!details.accountDeleted) return { notice: SESSION_ENDED };
  return account.deleting ? { notice: ACCOUNT_DELETED, removeData: true } : { notice: ACCOUNT_MISSING };
}

/** Shows the exhibitions as soon as they are read, so that the first screen does not wait for the rest. */
const loadAndSync = (account, engine) => async (dispatch, _getState, runtime) => {
  await Promise.all([account.loadRecords('exhibition'), account.loadChanges(), account.drafts.load()]);
  if (runtime.account !== account) return;
  dispatch(entitiesLoaded('exhibitions'));
  for (const entity of await account.storedEntities()) if (entity !== 'exhibition') await account.loadRecords(entity);
  if (runtime.account !== account) return;
  dispatch(entitiesLoaded('all'));
  runtime.stoppers.push(onConnectivity(engine.setOnline), onFrontOrBack(engine.setInFront));
  runtime.stoppers.push(dispatch(followReminders()), dispatch(warmSearch()), dispatch(followMerges()));
  engine.start();
};

export const openAccount = (account, token) => async (dispatch, _getState, runtime) => {
  const { server, user } = account;
  const api = createApi({
    server,
    token,
    adapter: runtime.adapter,
    onUnauthorized: (error) => dispatch(closeAccount(afterRefusal(account, error))),
  });
  const onStatus = (status) => runtime.account === account && dispatch(syncStatusChanged(status));
  const engine = createSyncEngine({ account, api, storage: AsyncStorage, onStatus });
  Object.assign(runtime, {
    account,
    token,
    api,
    engine,
    stoppers: [account.subscribe((event) => event.saved || dispatch(committed(event)))],
  });

  await dispatch(loadAccountPreferences(user));
  dispatch(accountOpened({ server, user, deleting: account.deleting }));
  dispatch(loadAndSync(account, engine)).catch((error) => dispatch(startFailed(error)));
};

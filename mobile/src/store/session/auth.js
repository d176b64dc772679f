import { openDatabaseAsync } from 'expo-sqlite';
import { openLocalDatabase } from '#db/index.js';
import { createApi } from '#services/api.js';
import { claimDatabase } from '#services/exclusiveUse';
import { newId } from '#services/ids.js';
import { keepOfflineCopy } from '#services/offlineCopy';
import { sessionStore } from '#services/sessionStore';
import { systemClock } from '#sync/engine.js';
import { closeAccount, openAccount } from './accountLifecycle.js';
import { accountClosed } from '../actions.js';
import { loadDevicePreferences, setDevicePreferences } from './preferences.js';
import { startFailed, waitingForOtherTab } from './slice.js';

const DATABASE_FILE = 'contacts.db';

/** Opens the database and, with no need of a network, the account that was signed in. */
export const startApp = () => async (dispatch, _getState, runtime) => {
  try {
    await dispatch(loadDevicePreferences());
    await claimDatabase(() => dispatch(waitingForOtherTab()));
    await keepOfflineCopy();
    runtime.database = await openLocalDatabase(await openDatabaseAsync(DATABASE_FILE), { clock: systemClock, newId });
    const session = JSON.parse(await sessionStore.read());
    await dispatch(session ? openAccount(session) : accountClosed());
  } catch (error) {
    dispatch(startFailed(error.message));
  }
};

/** Signs in, or with `isNew` starts an account. Rejects with an `ApiError`. */
export const signIn =
  ({ server, email, password, isNew }) =>
  async (dispatch, _getState, runtime) => {
    const { auth } = createApi({ server, adapter: runtime.adapter });
    const { token, user } = await (isNew ? auth.signUp : auth.signIn)({ email, password });
    await sessionStore.write(JSON.stringify({ server, token, user }));
    dispatch(setDevicePreferences({ server }));
    await dispatch(openAccount({ server, token, user }));
  };

/** Works offline too: the token is forgotten here whether or not the server hears of it. */
export const signOut =
  ({ removeData }) =>
  async (dispatch, _getState, runtime) => {
    const { server, token } = JSON.parse(await sessionStore.read()) ?? {};
    await dispatch(closeAccount({ removeData }));
    if (token)
      createApi({ server, token, adapter: runtime.adapter })
        .auth.signOut()
        .catch(() => {});
  };

export const listLocalAccounts = () => (_dispatch, _getState, runtime) => runtime.database.listAccounts();

import { openLocalDatabase } from '#db/index.js';
import { createApi } from '#services/api.js';
import { onChanceToConnect } from '#services/chances.js';
import { claimDatabase } from '#services/exclusiveUse';
import { newId } from '#services/ids.js';
import { keepOfflineCopy } from '#services/offlineCopy';
import { prepareSqlite } from '#services/sqlite/index';
import { systemClock } from '#sync/engine.js';
import { accountClosed } from '../actions.js';
import { openAccount, suspendAccount } from './accountLifecycle.js';
import { followCalendar } from './calendar.js';
import { forgetSession, keepSession, readSession, requestSession } from './credentials.js';
import { loadDevicePreferences, setDevicePreferences } from './preferences.js';
import { finishSignOuts, isSignedOut, loadSignOuts, noteSignOut } from './signOut.js';
import { startFailed, waitingForOtherTab } from './slice.js';

const DATABASE_FILE = 'contacts.db';

const openDatabase = () => async (dispatch, _getState, runtime) => {
  const openSqlite = prepareSqlite(DATABASE_FILE);
  await claimDatabase(() => dispatch(waitingForOtherTab()));
  await keepOfflineCopy();
  runtime.database = await openLocalDatabase(await openSqlite(), { clock: systemClock, newId });
};

const resumeSession = () => async (dispatch, _getState, runtime) => {
  const [session] = await Promise.all([readSession(), dispatch(loadSignOuts())]);
  if (!session) return dispatch(accountClosed());
  const account = !isSignedOut(runtime, session) && (await runtime.database.findAccount(session.server, session.user));
  if (account) return dispatch(openAccount(account, session.token));
  // An iPhone's keychain outlives the app, so a session without its data is from before a reinstall.
  await dispatch(noteSignOut(session));
  await forgetSession();
  return dispatch(accountClosed());
};

/** Opens the database and, with no need of a network, the account that was signed in. */
const startApp = () => async (dispatch) => {
  try {
    await Promise.all([dispatch(openDatabase()), dispatch(loadDevicePreferences())]);
    await dispatch(resumeSession());
    dispatch(finishSignOuts());
  } catch (error) {
    dispatch(startFailed(error));
  }
};

/** Starts the app, and gives a function that stops all its work. */
export const runApp = () => (dispatch) => {
  dispatch(startApp());
  const stoppers = [dispatch(followCalendar()), onChanceToConnect(() => dispatch(finishSignOuts()))];
  return () => {
    for (const stop of stoppers) stop();
    dispatch(suspendAccount());
  };
};

/** Signs in, or with `isNew` starts an account. Rejects with an `ApiError`, or with the database's error. */
export const signIn = (credentials) => async (dispatch, _getState, runtime) => {
  const { server } = credentials;
  const session = await requestSession({ ...credentials, adapter: runtime.adapter });
  const account = await runtime.database.openAccount(server, session.user);
  await keepSession(server, session);
  dispatch(setDevicePreferences({ server }));
  await dispatch(openAccount(account, session.token));
};

export const listLocalAccounts = () => (_dispatch, _getState, runtime) => runtime.database.listAccounts();

/** Resolves with the operator's `{ plansUrl, contact }`. Either may be missing, and both are without a connection. */
export const askAboutServer = (server) => (_dispatch, _getState, runtime) =>
  createApi({ server, adapter: runtime.adapter })
    .about()
    .catch(() => ({}));

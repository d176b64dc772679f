// Signing out is finished only when the server has revoked the token, so the token is kept until then, and for that alone.
import { createApi } from '#services/api.js';
import { closeAccount } from './accountLifecycle.js';
import { keepSecret, readSecret } from './credentials.js';
import { signOutsChanged } from './slice.js';

const UNENDED = 'unendedSessions';
// A server that answers within this is not worth a warning.
const PATIENCE_MS = 700;

function keepUnended(runtime, sessions) {
  runtime.unended = sessions;
  return keepSecret(UNENDED, sessions.length ? sessions : null);
}

export const loadSignOuts = () => async (_dispatch, _getState, runtime) => {
  runtime.unended = (await readSecret(UNENDED)) ?? [];
};

export const isSignedOut = (runtime, { token }) => runtime.unended.some((session) => session.token === token);

export const noteSignOut =
  ({ server, token }) =>
  (_dispatch, _getState, runtime) =>
    keepUnended(runtime, [...runtime.unended.filter((session) => session.token !== token), { server, token }]);

async function revoke(runtime, session) {
  const isEnded = await createApi({ ...session, adapter: runtime.adapter })
    .auth.signOut()
    .then(
      () => true,
      ({ code }) => code === 'unauthorized',
    );
  const others = runtime.unended.filter((other) => other !== session);
  if (isEnded) await keepUnended(runtime, others);
}

export const finishSignOuts = () => async (dispatch, _getState, runtime) => {
  if (!runtime.unended?.length) return;
  const report = () => dispatch(signOutsChanged([...new Set(runtime.unended.map(({ server }) => server))]));
  const timer = setTimeout(report, PATIENCE_MS);
  await Promise.all(runtime.unended.map((session) => revoke(runtime, session)));
  clearTimeout(timer);
  report();
};

/** Works offline too. */
export const signOut =
  ({ removeData }) =>
  async (dispatch, _getState, runtime) => {
    await dispatch(noteSignOut({ server: runtime.account.server, token: runtime.token }));
    await dispatch(closeAccount({ removeData }));
    dispatch(finishSignOuts());
  };

import { createApi } from '#services/api.js';
import { sessionStore } from '#services/sessionStore';

/** Takes `{ currentPassword, newPassword }`. This device stays signed in, and every other one is signed out. Rejects with an `ApiError`. */
export const changePassword = (passwords) => async (_dispatch, _getState, runtime) => {
  const { account, api, adapter } = runtime;
  const session = JSON.parse(await sessionStore.read());

  // By a client of its own, since the account's client waits for this call before it believes a 401.
  const renewal = createApi({ ...session, adapter })
    .auth.changePassword(passwords)
    .then(({ token }) => api.setToken(token));
  api.awaitToken(renewal);

  const token = await renewal;
  if (runtime.account === account) await sessionStore.write(JSON.stringify({ ...session, token }));
};

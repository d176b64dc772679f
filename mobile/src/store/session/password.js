import { createApi } from '#services/api.js';
import { onChanceToConnect } from '#services/chances.js';
import { keepSession, requestSession } from './credentials.js';

const isUnanswered = ({ code }) => ['unreachable', 'timeout', 'foreign_answer', 'server_error'].includes(code);

/** Settles as the first answer to `ask` does, or with nothing once the account closes. */
const untilAnswered = (ask, stoppers) =>
  new Promise((resolve, reject) => {
    let isAsking = false;
    const stop = onChanceToConnect(async () => {
      if (isAsking) return;
      isAsking = true;
      try {
        resolve(await ask());
      } catch (error) {
        isAsking = false;
        if (isUnanswered(error)) return;
        reject(error);
      }
      stop();
    });
    stoppers.push(stop, resolve);
  });

/**
 * Takes `{ currentPassword, newPassword }`. This device stays signed in, and every other one is signed out.
 * When an answer is lost, `onDoubt` hears of it and the server is asked until it tells. Resolves with true once the
 * password has changed, or with false if the user signed out first. Rejects with an `ApiError` only if it has not changed.
 */
export const changePassword = (passwords, onDoubt) => async (_dispatch, _getState, runtime) => {
  const { account, api, adapter, token, stoppers } = runtime;
  const { server, user } = account;
  // Without a connection this fails first, when it is still certain that nothing was sent.
  await api.account.me();

  // By a client of its own, since the account's client waits for this call before it believes a 401.
  const send = () => createApi({ server, token, adapter }).auth.changePassword(passwords);
  // A change that went through has ended this session, and the new password then opens another.
  const sendAgain = () =>
    send().catch(async (refusal) => {
      if (refusal.code !== 'unauthorized') throw refusal;
      return requestSession({ server, adapter, email: user.email, password: passwords.newPassword }).catch((error) =>
        Promise.reject(isUnanswered(error) ? error : refusal),
      );
    });

  async function renew() {
    const session = await send().catch((error) => {
      if (!isUnanswered(error)) throw error;
      onDoubt();
      return runtime.account === account && untilAnswered(sendAgain, stoppers);
    });
    if (runtime.account !== account) return false;
    api.setToken((runtime.token = session.token));
    await keepSession(server, session);
    return true;
  }

  const renewal = renew();
  api.awaitToken(renewal);
  return renewal;
};

// The three ways to get a session. Each gives `{ token, user, deviceKey }`.
import { createHash } from 'node:crypto';
import { z } from 'zod';
import { readInput, Refusal } from '../refusal.js';
import { changeAccount, toUser, updateAccount } from './accountRow.js';
import { afterAttempt, asEarlier, isEarlier, refuseIfLockedOut, STRANGER } from './attempts.js';
import { newPasswordSchema, passwordSchema } from './passwords.js';

const DEVICE_KEY = 'device';

const passwordMark = (account) => createHash('sha256').update(account.password_hash).digest('base64url').slice(0, 8);

const signInInput = z.object({
  email: z.string('Enter an email address.'),
  password: passwordSchema,
  deviceKey: z.string().catch(''),
});
const changeInput = z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema });

export function createSignIn({ database, clock, randomText, signer, passwords, sessions, accounts, isSignUpOpen }) {
  const startSession = async (transaction, account, device) => ({
    token: await sessions.start(transaction, account),
    user: toUser(account),
    deviceKey: await signer.sign(transaction, [DEVICE_KEY, account.id, device ?? randomText(9), passwordMark(account)]),
  });

  /** A device key opens nothing. It only shows that its holder has signed in to this account before. */
  async function deviceOf(deviceKey, account) {
    const [kind, accountId, device, mark] = (await signer.read(deviceKey)) ?? [];
    if (kind !== DEVICE_KEY || accountId !== account.id) return STRANGER;
    return mark === passwordMark(account) ? device : asEarlier(device);
  }

  /**
   * Runs `work(transaction, account, isRight)` under the account's lock, having counted the attempt.
   * The limit and the hash are checked again under the lock, so that guesses sent together gain nothing.
   */
  async function attempt(known, device, password, work) {
    refuseIfLockedOut(known, device, clock.now());
    const matches = await passwords.matches(password, known.password_hash);
    return changeAccount(database, known, async (transaction, account) => {
      refuseIfLockedOut(account, device, clock.now());
      const isRight = matches && account.password_hash === known.password_hash;
      await updateAccount(transaction, account, afterAttempt(account, device, isRight, clock.now()));
      return work(transaction, account, isRight);
    });
  }

  return {
    async signUp(input) {
      if (!isSignUpOpen) throw new Refusal('sign_up_closed');
      return changeAccount(database, await accounts.create(input), startSession);
    },

    async signIn(input) {
      const { email, password, deviceKey } = readInput(signInInput, input);
      const known = await accounts.find(email);
      const device = await deviceOf(deviceKey, known);
      const session = await attempt(known, device, password, (transaction, account, isRight) =>
        isRight ? startSession(transaction, account, isEarlier(device) ? null : device) : null,
      );
      if (!session) throw new Refusal('wrong_password');
      return session;
    },

    /** The session stands for the device. */
    async changePassword({ account: known, sessionId }, input) {
      const { currentPassword, newPassword } = readInput(changeInput, input);
      refuseIfLockedOut(known, sessionId, clock.now());
      const passwordHash = await passwords.hash(newPassword);
      const session = await attempt(known, sessionId, currentPassword, async (transaction, account, isRight) => {
        // A repeat that raced with the first call gets what a later one would, so that 403 always means "unchanged".
        if (account.password_hash !== known.password_hash) throw new Refusal('unauthorized');
        if (!isRight) return null;
        await accounts.replacePassword(transaction, account, passwordHash);
        return startSession(transaction, { ...account, password_hash: passwordHash });
      });
      // Not 401, which would tell a client that its session has ended.
      if (!session) throw new Refusal('wrong_password', { status: 403 });
      return session;
    },
  };
}

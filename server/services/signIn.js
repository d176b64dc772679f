// The three ways to get a session. Each gives `{ token, user }`.
import { z } from 'zod';
import { readInput, Refusal } from '../refusal.js';
import { changeAccount, toUser, updateAccount } from './accountRow.js';
import { NO_FAILURES, oneMoreFailure, refuseIfLockedOut } from './attempts.js';
import { newPasswordSchema, passwordSchema } from './passwords.js';

const signInInput = z.object({ email: z.string('Enter an email address.'), password: passwordSchema });
const changeInput = z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema });

export function createSignIn({ database, clock, passwords, sessions, accounts, isSignUpOpen }) {
  const startSession = async (transaction, account) => ({
    token: await sessions.start(transaction, account),
    user: toUser(account),
  });

  /**
   * Runs `work` under the account's lock if the password is right; else counts the failure and gives null.
   * The limit and the hash are checked again under the lock, so that guesses sent together gain nothing.
   */
  async function withPassword(known, password, work) {
    refuseIfLockedOut(known, clock.now());
    const matches = await passwords.matches(password, known.password_hash);
    return changeAccount(database, known, async (transaction, account) => {
      refuseIfLockedOut(account, clock.now());
      const isRight = matches && account.password_hash === known.password_hash;
      await updateAccount(transaction, account, isRight ? NO_FAILURES : oneMoreFailure(account, clock.now()));
      return isRight ? work(transaction, account) : null;
    });
  }

  return {
    async signUp(input) {
      if (!isSignUpOpen) throw new Refusal('sign_up_closed');
      return changeAccount(database, await accounts.create(input), startSession);
    },

    async signIn(input) {
      const { email, password } = readInput(signInInput, input);
      const session = await withPassword(await accounts.find(email), password, startSession);
      if (!session) throw new Refusal('wrong_password');
      return session;
    },

    async changePassword(known, input) {
      const { currentPassword, newPassword } = readInput(changeInput, input);
      refuseIfLockedOut(known, clock.now());
      const passwordHash = await passwords.hash(newPassword);
      const session = await withPassword(known, currentPassword, async (transaction, account) => {
        await accounts.replacePassword(transaction, account, passwordHash);
        return startSession(transaction, account);
      });
      // Not 401, which would tell a client that its session has ended.
      if (!session) throw new Refusal('wrong_password', { status: 403 });
      return session;
    },
  };
}

// What is done to an account, by its owner or by the operator.
import { z } from 'zod';
import { emailSchema, lineSchema } from '#common/records/fieldKinds.js';
import { LIMITED_ENTITIES, PLANS } from '#common/plans.js';
import { readInput, Refusal } from '../refusal.js';
import { changeAccount, liveAccounts, toUser, updateAccount } from './accountRow.js';
import { NO_FAILURES } from './attempts.js';
import { commit, newMark } from './history.js';
import { newPasswordSchema } from './passwords.js';

const NO_RECORDS = JSON.stringify(Object.fromEntries(LIMITED_ENTITIES.map((entity) => [entity, 0])));

const emailInput = z.object({ email: lineSchema.trim().toLowerCase().pipe(emailSchema) });
const passwordInput = z.object({ password: newPasswordSchema });
const planInput = z.object({ plan: z.enum(PLANS, `Choose ${PLANS.join(' or ')}.`) });
const idInput = z.object({ id: z.string().regex(/^[\w-]{16}$/, 'An account id has 16 letters, digits, - or _.') });
const accountInput = z.object({ ...emailInput.shape, ...passwordInput.shape, displayName: lineSchema.trim().nullish() });

// An email is unique, and must be free for a new account.
const erasedColumns = (id) => ({ email: id, display_name: '', password_hash: '', card: null });

export function createAccounts({ database, clock, randomText, passwords, sessions, defaultPlan }) {
  /** The account's row, as the other services take it. */
  async function find(address) {
    const { email } = readInput(emailInput, { email: address });
    const account = await liveAccounts(database.query).where('email', '=', email).executeTakeFirst();
    if (!account) throw new Refusal('no_account');
    return account;
  }

  /** The plan and the id come apart from the input, so that a sign-up cannot choose them. */
  async function create(input, plan = defaultPlan, id = randomText(12)) {
    const { email, password, displayName } = readInput(accountInput, input);
    const row = {
      ...readInput(planInput, { plan }),
      ...readInput(idInput, { id }),
      email,
      display_name: displayName ?? '',
      live_counts: NO_RECORDS,
      mark: newMark(randomText),
      card_token: randomText(16),
      created_at: clock.now(),
      password_hash: await passwords.hash(password),
    };
    return database.write(async (transaction) => {
      const holder = await transaction.selectFrom('accounts').selectAll().where('id', '=', id).executeTakeFirst();
      if (holder) {
        const name = holder.deleted_at === null ? holder.email : 'a deleted account that is still being erased';
        throw new Refusal('invalid', { message: `This id belongs to ${name}.` });
      }
      const account = await transaction
        .insertInto('accounts')
        .values(row)
        .onConflict((taken) => taken.column('email').doNothing())
        .returningAll()
        .executeTakeFirst();
      if (!account) throw new Refusal('email_taken');
      await transaction
        .insertInto('commits')
        .values({ account_id: account.id, head: account.head, mark: account.mark })
        .execute();
      return toUser(account);
    });
  }

  async function list() {
    const rows = await liveAccounts(database.query).orderBy('email').execute();
    return rows.map((account) => ({ ...toUser(account), counts: JSON.parse(account.live_counts), bytes: account.stored_bytes }));
  }

  async function setPlan(email, plan) {
    const columns = readInput(planInput, { plan });
    // A commit, so that it is news to a device that was not waiting just then.
    return changeAccount(database, await find(email), async (transaction, account) =>
      toUser(await commit(transaction, account, { ...columns, head: account.head + 1 }, randomText)),
    );
  }

  async function replacePassword(transaction, account, passwordHash) {
    await updateAccount(transaction, account, { password_hash: passwordHash, ...NO_FAILURES });
    await sessions.endAll(transaction, account);
  }

  async function resetPassword(email, password) {
    const account = await find(email);
    const passwordHash = await passwords.hash(readInput(passwordInput, { password }).password);
    await changeAccount(database, account, (transaction) => replacePassword(transaction, account, passwordHash));
    return toUser(account);
  }

  /** Ends the account at once, and leaves its records to the erasure. */
  const remove = (known) =>
    changeAccount(database, known, async (transaction, account) => {
      await updateAccount(transaction, account, { ...erasedColumns(account.id), deleted_at: clock.now() });
      await sessions.endAll(transaction, account);
    });

  return { find, list, create, setPlan, replacePassword, resetPassword, remove };
}

// A token is a signed "account.session" and nothing more, since it travels with every call. The session's row keeps it alive.
import { createSecretKey } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { Refusal } from '../refusal.js';
import { accountGone, changeAccount } from './accountRow.js';

const DAY_MS = 86_400_000;
const LONGEST_UNUSED_MS = 180 * DAY_MS;
const ALGORITHM = 'HS256';
const SECRET_SETTING = 'signing_secret';

/** Of servers that start together, the first to store a secret decides it. */
async function loadSigningKey({ query }, randomText) {
  await query
    .insertInto('settings')
    .values({ name: SECRET_SETTING, value: randomText(32) })
    .onConflict((made) => made.doNothing())
    .execute();
  return readSigningKey(query);
}

async function readSigningKey(query) {
  const { value } = await query
    .selectFrom('settings')
    .select('value')
    .where('name', '=', SECRET_SETTING)
    .executeTakeFirstOrThrow();
  return createSecretKey(value, 'base64url');
}

export async function createSessions({ database, clock, randomText }) {
  // A restore can bring another secret, so it is read again before a token is signed or refused.
  let key = await loadSigningKey(database, randomText);
  const deleteSessions = (query, account) => query.deleteFrom('sessions').where('account_id', '=', account.id);

  function verify(token) {
    try {
      return jwt.verify(token, key, { algorithms: [ALGORITHM] }).split('.');
    } catch {
      return null;
    }
  }

  async function verifyAfresh(token) {
    if (token) key = await readSigningKey(database.query);
    const ids = verify(token);
    if (!ids) throw new Refusal('unauthorized');
    return ids;
  }

  /** Gives `{ account, sessionId }` if the session is alive, in one query. */
  async function resume(accountId, sessionId) {
    const account = await database.query
      .selectFrom('accounts')
      .leftJoin('sessions', (join) => join.onRef('sessions.account_id', '=', 'accounts.id').on('sessions.id', '=', sessionId))
      .selectAll('accounts')
      .select('sessions.used_at')
      .where('accounts.id', '=', accountId)
      .executeTakeFirst();
    if (!account) throw accountGone();

    const unusedMs = account.used_at === null ? Infinity : clock.now() - account.used_at;
    if (unusedMs >= LONGEST_UNUSED_MS) throw new Refusal('unauthorized');
    // At most daily, so that an idle sync writes nothing.
    if (unusedMs >= DAY_MS) {
      await database.query
        .updateTable('sessions')
        .set({ used_at: clock.now() })
        .where('account_id', '=', accountId)
        .where('id', '=', sessionId)
        .execute();
    }
    return { account, sessionId };
  }

  return {
    resume,

    async start(transaction, account) {
      const id = randomText(6);
      await deleteSessions(transaction, account)
        .where('used_at', '<=', clock.now() - LONGEST_UNUSED_MS)
        .execute();
      await transaction.insertInto('sessions').values({ account_id: account.id, id, used_at: clock.now() }).execute();
      return jwt.sign(`${account.id}.${id}`, await readSigningKey(transaction), { algorithm: ALGORITHM });
    },

    /** Resumes the session of an Authorization header. */
    async authenticate(header = '') {
      const token = /^Bearer (\S+)$/i.exec(header)?.[1];
      const [accountId, sessionId] = verify(token) ?? (await verifyAfresh(token));
      return resume(accountId, sessionId);
    },

    end: ({ account, sessionId }) =>
      changeAccount(database, account, (transaction) =>
        deleteSessions(transaction, account).where('id', '=', sessionId).execute(),
      ),
    endAll: (transaction, account) => deleteSessions(transaction, account).execute(),
  };
}

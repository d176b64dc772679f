// A token is a signed "account.session" and nothing more, since it travels with every call. The session's row keeps it alive.
import { logFailure } from '../log.js';
import { Refusal } from '../refusal.js';
import { accountGone, changeAccount, liveAccounts } from './accountRow.js';

const DAY_MS = 86_400_000;
const LONGEST_UNUSED_MS = 180 * DAY_MS;
const MOST_SESSIONS = 1000;

export function createSessions({ database, clock, randomText, signer }) {
  const deleteSessions = (query, account) => query.deleteFrom('sessions').where('account_id', '=', account.id);

  /** Gives `{ account, sessionId }` if the session is alive, in one query. */
  async function resume(accountId, sessionId) {
    const account = await liveAccounts(database.query)
      .leftJoin('sessions', (join) => join.onRef('sessions.account_id', '=', 'accounts.id').on('sessions.id', '=', sessionId))
      .select('sessions.used_at')
      .where('accounts.id', '=', accountId)
      .executeTakeFirst();
    if (!account) throw accountGone();

    const unusedMs = account.used_at === null ? Infinity : clock.now() - account.used_at;
    if (unusedMs >= LONGEST_UNUSED_MS) throw new Refusal('unauthorized');
    // At most daily, so that an idle sync writes nothing. A full disk must not stop a read.
    if (unusedMs >= DAY_MS) {
      await database.query
        .updateTable('sessions')
        .set({ used_at: clock.now() })
        .where('account_id', '=', accountId)
        .where('id', '=', sessionId)
        .execute()
        .catch((error) => logFailure('Noting the use of a session', error));
    }
    return { account, sessionId };
  }

  return {
    resume,

    async start(transaction, account) {
      const id = randomText(6);
      const kept = transaction
        .selectFrom('sessions')
        .select('id')
        .where('account_id', '=', account.id)
        .where('used_at', '>', clock.now() - LONGEST_UNUSED_MS)
        .orderBy('used_at', 'desc')
        .limit(MOST_SESSIONS - 1);
      await deleteSessions(transaction, account).where('id', 'not in', kept).execute();
      await transaction.insertInto('sessions').values({ account_id: account.id, id, used_at: clock.now() }).execute();
      return signer.sign(transaction, [account.id, id]);
    },

    /** Resumes the session of an Authorization header. */
    async authenticate(header = '') {
      const ids = await signer.read(/^Bearer (\S+)$/i.exec(header)?.[1]);
      if (ids?.length !== 2) throw new Refusal('unauthorized');
      return resume(...ids);
    },

    end: ({ account, sessionId }) =>
      changeAccount(database, account, (transaction) =>
        deleteSessions(transaction, account).where('id', '=', sessionId).execute(),
      ),
    endAll: (transaction, account) => deleteSessions(transaction, account).execute(),
  };
}

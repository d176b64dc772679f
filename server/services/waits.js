// Pulls that wait for news. They hold no connection to the database: it names the accounts that may have changed, and
// one query then tells which waits are over.
import { logFailure } from '../log.js';
import { Refusal } from '../refusal.js';

export const MOST_WAITS_PER_ACCOUNT = 100;
const RETRY_AFTER_MS = 60_000;
const ACCOUNTS_PER_QUERY = 500;

/** A wait lasts while this stays the same. */
const stateOf = (accountId, mark, sessionId) => `${accountId}.${mark}.${sessionId}`;

export function createWaits({ database, clock }) {
  const waitsByAccount = new Map();
  const unchecked = new Set();
  let checking = null;
  let isListening = false;
  let isClosed = false;

  async function presentStates(accountIds) {
    const rows = await database.query
      .selectFrom('accounts')
      .innerJoin('sessions', 'sessions.account_id', 'accounts.id')
      .select(['account_id', 'mark', 'sessions.id'])
      .where('accounts.id', 'in', accountIds)
      .execute();
    return new Set(rows.map((row) => stateOf(row.account_id, row.mark, row.id)));
  }

  async function checkAll() {
    while (unchecked.size) {
      const accountIds = [...unchecked].slice(0, ACCOUNTS_PER_QUERY);
      for (const id of accountIds) unchecked.delete(id);
      // A wait that begins during the query may be newer than its answer, and has a check of its own.
      const waits = accountIds.flatMap((id) => [...(waitsByAccount.get(id) ?? [])]);
      const states = await presentStates(accountIds).catch((error) => logFailure('Looking for news', error));
      for (const wait of waits) if (!states?.has(wait.state)) wait.end(true);
    }
    checking = null;
  }

  function check(accountIds = waitsByAccount.keys()) {
    for (const id of accountIds) if (waitsByAccount.has(id)) unchecked.add(id);
    if (unchecked.size) checking ??= checkAll();
  }

  return {
    /** Gives true once the account's row or the session may have changed, and false if the wait ends for another reason. */
    async forNews({ id, mark }, { sessionId, onHangUp }, ms) {
      if (isClosed) return false;
      const waits = waitsByAccount.get(id) ?? new Set();
      if (waits.size >= MOST_WAITS_PER_ACCOUNT)
        throw new Refusal('rate_limited', {
          message: 'Too many devices of this account are waiting for changes.',
          retryAfterMs: RETRY_AFTER_MS,
        });
      if (!isListening) database.news.listen(check);
      isListening = true;

      return new Promise((resolve) => {
        const timer = clock.setTimeout(() => wait.end(false), ms);
        const wait = {
          state: stateOf(id, mark, sessionId),
          end(hasNews) {
            if (waits.delete(wait) && !waits.size) waitsByAccount.delete(id);
            clock.clearTimeout(timer);
            resolve(hasNews);
          },
        };
        waitsByAccount.set(id, waits.add(wait));
        onHangUp(() => wait.end(false));
        // The row was read before anyone listened for this account.
        check([id]);
      });
    },

    /** Ends every wait, and holds no more. */
    async close() {
      isClosed = true;
      for (const waits of waitsByAccount.values()) for (const wait of waits) wait.end(false);
      await checking;
    },
  };
}

// Erases deleted accounts a slice at a time, so that no one else is held up. An account's emptied row goes last: while it
// is there, the work is owed, and whichever process comes next takes it up.
import { setTimeout as sleep } from 'node:timers/promises';
import { logFailure } from '../log.js';
import { endOfPage } from './records.js';

const SLICE_BYTES = 200_000;
const COMMITS_PER_SLICE = 2000;
// SQLite has one writer and no queue for it, so other processes need gaps.
const REST_PER_SLICE = 2;
const RETRY_MS = 500;
const PATIENCE_MS = 2000;

const deletedAccounts = (query) => query.selectFrom('accounts').select(['id', 'head']).where('deleted_at', 'is not', null);

export function createErasure({ database, clock }) {
  const stopping = new AbortController();
  let latest = Promise.resolve();

  /** Gives true if there is more. A restore may have brought the account back since the last slice. */
  const eraseSlice = ({ id }) =>
    database.write(async (transaction) => {
      const account = await database.locking(deletedAccounts(transaction).where('id', '=', id)).executeTakeFirst();
      if (!account) return false;
      const end = await endOfPage(transaction, account, 0, account.head, SLICE_BYTES);
      await transaction.deleteFrom('records').where('account_id', '=', id).where('version', '<=', end).execute();
      const oldest = transaction.selectFrom('commits').select('head').where('account_id', '=', id).limit(COMMITS_PER_SLICE);
      const commits = await transaction
        .deleteFrom('commits')
        .where('account_id', '=', id)
        .where('head', 'in', oldest)
        .executeTakeFirst();
      return end < account.head || Number(commits.numDeletedRows) === COMMITS_PER_SLICE;
    });

  async function eraseRows(account) {
    while (!stopping.signal.aborted) {
      const start = performance.now();
      if (!(await eraseSlice(account))) return;
      await sleep((performance.now() - start) * REST_PER_SLICE);
    }
  }

  async function eraseAll() {
    while (!stopping.signal.aborted) {
      const accounts = await deletedAccounts(database.query).execute();
      if (!accounts.length) return;
      for (const account of accounts) await eraseRows(account);
      if (stopping.signal.aborted) return;
      if (await database.scrub(stopping.signal)) {
        const ids = accounts.map(({ id }) => id);
        await database.query.deleteFrom('accounts').where('id', 'in', ids).where('deleted_at', 'is not', null).execute();
      } else await sleep(RETRY_MS);
    }
  }

  /** Resolves once all that has been deleted so far is erased. */
  function finish() {
    const run = latest.then(eraseAll);
    latest = run.catch(() => {});
    return run;
  }

  return {
    finish,
    /** For a server: resolves when that is done or has gone on for a moment, and leaves a failure for the next time. */
    carryOn: () =>
      new Promise((resolve) => {
        const timer = clock.setTimeout(resolve, PATIENCE_MS);
        finish()
          .catch((error) => logFailure('Erasing deleted data', error))
          .then(() => resolve(clock.clearTimeout(timer)));
      }),
    stop() {
      stopping.abort();
      return latest;
    },
  };
}

// LISTEN and NOTIFY. A notice goes out after its commit, since one inside it would make all commits take turns.
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { logFailure } from '../log.js';

const CHANNEL = 'account_news';
const RECONNECT_MS = 1000;

/** `settings` are those of the pool's connections. */
export function createPostgresNews(pool, settings) {
  const sender = randomUUID();
  const unsent = new Set();
  let listener = () => {};
  let sending = null;
  let client;
  let timer;

  async function sendAll() {
    while (unsent.size) {
      const notices = [...unsent].map((accountId) => `${sender} ${accountId}`);
      unsent.clear();
      await pool
        .query('select pg_notify($1, notice) from unnest($2::text[]) as notice', [CHANNEL, notices])
        .catch((error) => logFailure('Telling other servers', error));
    }
    sending = null;
  }

  async function connect() {
    const own = (client = new pg.Client(settings));
    own.on('error', () => own.end());
    own.once('end', () => client === own && (timer = setTimeout(connect, RECONNECT_MS)));
    own.on('notification', ({ payload }) => {
      const [from, accountId] = payload.split(' ');
      if (from !== sender) listener([accountId]);
    });
    try {
      await own.connect();
      await own.query(`listen ${CHANNEL}`);
      // Anything may have happened while no one listened.
      listener();
    } catch {
      own.end();
    }
  }

  return {
    announce(accountId) {
      listener([accountId]);
      unsent.add(accountId);
      sending ??= sendAll();
    },
    listen(onNews) {
      listener = onNews;
      connect();
    },
    async close() {
      const last = client;
      client = null;
      clearTimeout(timer);
      await Promise.all([sending, last?.end()]);
    },
  };
}

// SQLite tells no one of a commit, but a counter in shared memory shows that another connection has made one.
import { logFailure } from '../log.js';

const LOOK_EVERY_MS = 100;

export function createSqliteNews(link) {
  let listener = () => {};
  let seen;
  let timer;

  function look() {
    try {
      const before = seen;
      seen = link.connection?.pragma('data_version', { simple: true });
      if (seen !== before) listener();
    } catch (error) {
      logFailure('Looking for news', error);
    }
  }

  return {
    announce: (accountId) => listener([accountId]),
    listen(onNews) {
      listener = onNews;
      if (!link.isInMemory) timer = setInterval(look, LOOK_EVERY_MS);
    },
    close: () => clearInterval(timer),
  };
}

// Between two syncs, keeps a request open that the server answers when the account changes.

// A wait that ends sooner than this with no news is spaced out, so that no network or server can make it spin.
const WORTHWHILE_MS = 5000;
const FIRST_PAUSE_MS = 250;
const LONGEST_PAUSE_MS = 55_000;
const NEEDS_A_SYNC = ['cursor_unknown', 'update_needed', 'unauthorized'];

/**
 * `onEnd(answer)` must start a sync, and gets no answer if the server refused. A wait that the network ends is only
 * made again: it says little about the link, and the engine's timer is still running.
 */
export function createListener({ account, exchange, clock, onEnd }) {
  const open = new Set();
  let current = null;
  let isWanted = false;
  let pause = null;
  let misses = 0;

  function pace(isMiss) {
    misses = isMiss ? misses + 1 : 0;
    if (!isMiss) return;
    const resume = () => {
      pause = null;
      if (isWanted) listen();
    };
    pause = clock.setTimeout(resume, Math.min(FIRST_PAUSE_MS * 2 ** (misses - 1), LONGEST_PAUSE_MS));
  }

  async function listen() {
    isWanted = true;
    if (current || pause) return;
    // A dropped wait with an older cursor is about to be answered. One with this cursor would linger.
    for (const { seen, controller } of open) if (seen === account.seen) controller.abort();
    const wait = (current = { seen: account.seen, at: clock.now(), controller: new AbortController() });
    open.add(wait);
    const { answer, error } = await exchange.wait(wait.controller.signal).then(
      (page) => ({ answer: page }),
      (failure) => ({ error: failure }),
    );
    open.delete(wait);
    if (wait !== current) return;
    current = null;
    const hasNews = answer && answer.cursor !== wait.seen;
    pace(!hasNews && clock.now() - wait.at < WORTHWHILE_MS);
    if (error && !NEEDS_A_SYNC.includes(error.code)) listen();
    else onEnd(answer);
  }

  /** Ignores whatever the open wait brings. Aborting it would cost its connection, and the next push a handshake. */
  function drop() {
    isWanted = false;
    current = null;
  }

  return {
    listen,
    drop,
    close() {
      drop();
      clock.clearTimeout(pause);
      [pause, misses] = [null, 0];
      for (const { controller } of open) controller.abort();
    },
  };
}

// Decides when to sync: the triggers, the backoff, and one run at a time.
import { createRunner } from './run.js';

const AFTER_WRITE_MS = 1000;
const INTERVAL_MS = 60_000;
const FIRST_BACKOFF_MS = 5000;
const LONGEST_BACKOFF_MS = 300_000;

/** Failures in a row after which the badge shows an error. The changes stay queued. */
export const FAILURES_BEFORE_ERROR = 10;

export const backoffMs = (failures) => Math.min(FIRST_BACKOFF_MS * 2 ** (failures - 1), LONGEST_BACKOFF_MS);

export const FIRST_STATUS = {
  running: false,
  online: true,
  failures: 0,
  error: null,
  progress: null,
  lastSyncedAt: null,
  nextTryAt: null,
};

export const systemClock = {
  now: () => Date.now(),
  setTimeout: (work, ms) => setTimeout(work, ms),
  clearTimeout: (timer) => clearTimeout(timer),
};

/**
 * `onStatus` hears `{ running, online, failures, error: { code, message }, progress, lastSyncedAt, nextTryAt }` whenever it changes.
 * Nothing happens by itself until `start`. An `unauthorized` error stops the engine.
 */
export function createSyncEngine({ account, api, storage, clock = systemClock, onStatus = () => {} }) {
  const run = createRunner({ account, api, storage, clock });
  let status = { ...FIRST_STATUS, lastSyncedAt: account.seenAt };
  let isStarted = false;
  let isStopped = false;
  let timer = null;
  let current = null;
  let following = null;
  let unsubscribe = () => {};

  function report(change) {
    status = { ...status, ...change };
    onStatus(status);
  }

  function schedule(ms) {
    clock.clearTimeout(timer);
    if (isStarted && !isStopped) timer = clock.setTimeout(() => status.online && syncNow(), ms);
  }

  async function attempt() {
    clock.clearTimeout(timer);
    report({ running: true, nextTryAt: null });
    const ended = { running: false, progress: null };
    try {
      // The system is sometimes wrong about being offline, and an answer proves it.
      await run({
        onProgress: (progress) => report({ progress, online: true }),
        isStopped: () => isStopped,
        countsAsFailure: () => status.online && !isStopped,
      });
      report({ ...ended, failures: 0, error: null, lastSyncedAt: account.seenAt });
      schedule(INTERVAL_MS);
    } catch ({ code = 'device', message }) {
      if (code === 'unauthorized') isStopped = true;
      const failures = status.failures + Number(status.online);
      const wait = backoffMs(Math.max(failures, 1));
      report({ ...ended, failures, error: { code, message }, nextTryAt: status.online ? clock.now() + wait : null });
      schedule(wait);
    }
    return status;
  }

  /** Syncs at once, whatever the backoff or the system says, and resolves with the status. A call during a run gets a run of its own after it. */
  function syncNow() {
    if (isStopped) return Promise.resolve(status);
    if (!current) return (current = attempt().finally(() => (current = null)));
    return (following ??= current.then(() => {
      following = null;
      return syncNow();
    }));
  }

  function afterWrite() {
    if (status.failures) return;
    if (current) current.then(afterWrite);
    else schedule(AFTER_WRITE_MS);
  }

  return {
    syncNow,

    start() {
      isStarted = true;
      unsubscribe = account.subscribe(({ saved }) => saved && afterWrite());
      return syncNow();
    },

    /** Tells the engine what the system says of the network. */
    setOnline(online) {
      // Another network while still online is a reconnect too.
      if (online === status.online && !(online && status.failures)) return;
      report({ online, nextTryAt: null });
      if (online && isStarted) syncNow();
    },

    /** Resolves once nothing more will be written. Abort the API client first, or this waits for the request in flight. */
    async stop() {
      isStopped = true;
      unsubscribe();
      clock.clearTimeout(timer);
      await current;
    },
  };
}

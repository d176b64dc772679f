// Decides when to sync: the triggers, the backoff, and one run at a time.
import { createExchange } from './exchange.js';
import { createLinkGauge } from './linkGauge.js';
import { createListener } from './listener.js';
import { createRunner } from './run.js';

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

const deviceError = ({ message }) => ({
  code: 'device',
  message: /full|quota/i.test(message)
    ? 'This device is out of storage, so changes from your other devices cannot be stored.'
    : 'This device could not store what the server sent.',
});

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
  const exchange = createExchange({ account, api, storage, clock });
  const gauge = createLinkGauge();
  const run = createRunner({ account, api, exchange, gauge, clock });
  const listener = createListener({ account, exchange, clock, onEnd: sync });
  let status = { ...FIRST_STATUS, lastSyncedAt: account.seenAt };
  let isStarted = false;
  let isStopped = false;
  let isInFront = true;
  const saves = { isUnseen: false };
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
    if (isStarted && !isStopped) timer = clock.setTimeout(() => status.online && sync(), ms);
  }

  function listen() {
    if (isStarted && !isStopped && isInFront && status.online) listener.listen();
  }

  async function attempt(heard) {
    clock.clearTimeout(timer);
    listener.drop();
    report({ running: true, nextTryAt: null });
    const ended = { running: false, progress: null };
    try {
      await run({
        heard,
        saves,
        // The system is sometimes wrong about being offline, and an answer proves it.
        onProgress: (progress) =>
          report({ progress, online: true, ...(progress.sent + progress.received > 0 && { failures: 0, error: null }) }),
        isStopped: () => isStopped,
        countsAsFailure: () => status.online && !isStopped,
      });
      report({ ...ended, failures: 0, error: null, lastSyncedAt: account.seenAt });
      schedule(saves.isUnseen ? 0 : INTERVAL_MS);
      if (!saves.isUnseen && !following) listen();
    } catch (error) {
      const { code, message } = error.name === 'ApiError' ? error : deviceError(error);
      if (code === 'unauthorized') isStopped = true;
      const failures = status.failures + Number(status.online);
      const wait = backoffMs(Math.max(failures, 1));
      report({ ...ended, failures, error: { code, message }, nextTryAt: status.online ? clock.now() + wait : null });
      schedule(wait);
    }
    return status;
  }

  function sync(heard) {
    if (isStopped) return Promise.resolve(status);
    if (!current) return (current = attempt(heard).finally(() => (current = null)));
    return (following ??= current.then(() => {
      following = null;
      return sync();
    }));
  }

  function afterWrite() {
    saves.isUnseen = true;
    if (!status.running && !status.failures) schedule(0);
  }

  return {
    /** Syncs at once, whatever the backoff or the system says, and resolves with the status. A call during a run gets a run of its own after it. */
    syncNow: () => sync(),

    start() {
      isStarted = true;
      unsubscribe = account.subscribe(({ saved }) => saved && afterWrite());
      return sync();
    },

    /** Tells the engine what the system says of the network. */
    setOnline(online) {
      // Another network while still online is a reconnect too, and leaves a wait hanging on the old one.
      listener.close();
      if (online === status.online && !(online && status.failures)) return status.running || listen();
      report({ online, nextTryAt: null });
      if (online && isStarted) sync();
    },

    /** Tells the engine whether the app is in front, which is when it listens for other devices' changes. */
    setInFront(inFront) {
      isInFront = inFront;
      if (inFront) sync();
      else listener.close();
    },

    /** Resolves once nothing more will be written. Abort the API client first, or this waits for the request in flight. */
    async stop() {
      isStopped = true;
      unsubscribe();
      listener.close();
      clock.clearTimeout(timer);
      await current;
    },
  };
}

// One sync: its phases, over and over, until none has anything left to do.
import { settleDeletes } from '#db/heldRecords.js';
import { nextBatch, noteFailure, requeue, setAside, sizeOf, survey } from '#db/outbox.js';
import { queuedCard } from '#db/ownCard.js';
import { doubtEverything } from '#db/restore/doubt.js';
import { sendCard } from './card.js';

const CUTS = ['unreachable', 'timeout'];
// How many changes each requeue offers to a server that was full: one, and if that is taken, the rest.
const STORAGE_TRIALS = [1, Infinity];

/**
 * Gives `run({ heard, onLook, onProgress, isStopped, countsAsFailure })`, which rejects with the error that ended it early.
 * `heard` is the answer to a wait, if that began the run. `onLook` is called before each look at the queue.
 */
export const createRunner = ({ account, api, exchange, gauge, clock }) =>
  async function run({ heard, onLook, onProgress, isStopped, countsAsFailure }) {
    const progress = { sent: 0, received: 0 };
    let isPulled = false;
    let requeues = 0;
    let wasOverLimit = false;

    async function store(batch, answer) {
      await exchange.store(batch, answer);
      isPulled = !answer.hasMore;
      wasOverLimit ||= answer.results?.some(({ status }) => status === 'over_limit');
      progress.sent += batch.length;
      progress.received += answer.records.length;
      onProgress({ ...progress });
    }

    /** Deals with an error if the sync can go straight on, and throws it if not. `refusals` blame the one change sent. */
    async function overcome(error, changes, refusals) {
      if (error.code === 'cursor_unknown' && account.seen) {
        requeues = 0;
        return doubtEverything(account);
      }
      if (changes.length === 1 && refusals.includes(error.code)) return setAside(account, changes, error.message);
      if (error.code !== 'unauthorized' && countsAsFailure()) await noteFailure(account, changes, error.message);
      throw error;
    }

    // Each phase is given the survey of what waits, and resolves with whether it had work.

    async function pushCard({ hasCard }) {
      const [card] = hasCard ? await queuedCard(account) : [];
      if (!card) return false;
      isPulled = false;
      await sendCard(account, api, card).catch((error) => overcome(error, [card], ['too_large', 'invalid']));
      return true;
    }

    async function pushAndPull(waiting) {
      const { maxBytes } = gauge;
      const batch = await nextBatch(account, maxBytes, waiting);
      if (isPulled && !batch.length) return false;
      isPulled = false;
      const sentBytes = batch.reduce((sum, change) => sum + sizeOf(change), 0);
      const sentAt = clock.now();
      try {
        const answer = await exchange.send(batch, maxBytes);
        await store(batch, answer);
        gauge.carried(Math.max(sentBytes, answer.hasMore ? maxBytes : 0), clock.now() - sentAt);
      } catch (error) {
        // A request that could not be made smaller may have failed for the size of its page.
        const bytes = batch.length > 1 ? sentBytes : maxBytes;
        if (error.code === 'too_large' && batch.length > 1) gauge.refused(bytes);
        else if (!isWorthRepeating(error, bytes, clock.now() - sentAt)) await overcome(error, batch, ['too_large']);
      }
      return true;
    }

    /** A cut after stored progress is no failure: that is how a bad link carries a long sync. */
    function isWorthRepeating({ code }, bytes, ms) {
      if (code === 'cursor_unknown' || code === 'too_large') return false;
      const hadCarried = gauge.failed(bytes, ms, { isTooSlow: code === 'timeout' });
      return hadCarried && CUTS.includes(code);
    }

    // Not again after a refusal, so that a server that counts differently cannot keep the run going.
    async function requeueHeld({ hasOverLimit, hasLost }) {
      if (!(hasOverLimit || hasLost) || requeues === STORAGE_TRIALS.length || (requeues && wasOverLimit)) return false;
      if (!(await requeue(account, STORAGE_TRIALS[requeues]))) return false;
      requeues++;
      wasOverLimit = false;
      return true;
    }

    const settleDisputedDeletes = ({ hasUnsettledDeletes }) => hasUnsettledDeletes && settleDeletes(account);

    async function doFirstPhaseWithWork() {
      onLook();
      const waiting = await survey(account);
      for (const phase of [pushCard, pushAndPull, requeueHeld, settleDisputedDeletes]) if (await phase(waiting)) return true;
      return false;
    }

    if (heard) await store([], heard);
    while (!isStopped() && (await doFirstPhaseWithWork()));
    gauge.reset();
  };

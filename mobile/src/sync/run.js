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
 * Gives `run({ heard, saves, onProgress, isStopped, countsAsFailure })`, which rejects with the error that ended it early.
 * `heard` is the answer to a wait, if that began the run. `saves.isUnseen` is set by a save, and cleared by each look at the queue.
 */
export const createRunner = ({ account, api, exchange, gauge, clock }) =>
  async function run({ heard, saves, onProgress, isStopped, countsAsFailure }) {
    const progress = { sent: 0, received: 0 };
    let isPulled = false;
    let requeues = 0;
    let wasOverLimit = false;
    // The request for the next page, which travels while the last one is being stored.
    let ahead = null;

    function ask(batch, since) {
      const { maxBytes } = gauge;
      const answer = exchange.send(batch, maxBytes, since);
      // It can fail before its turn, or never get one.
      answer.catch(() => {});
      return { batch, maxBytes, sentAt: clock.now(), answer };
    }

    async function nextRequest(waiting) {
      const batch = await nextBatch(account, gauge.maxBytes, waiting);
      return isPulled && !batch.length ? null : ask(batch);
    }

    async function store(batch, received) {
      const answer = await exchange.store(batch, received);
      isPulled = !answer.hasMore;
      wasOverLimit ||= answer.results?.some(({ status }) => status === 'over_limit');
      progress.sent += batch.length;
      progress.received += answer.records.length;
      onProgress({ ...progress });
    }

    /** A cut after stored progress is no failure: that is how a bad link carries a long sync. */
    function isWorthRepeating({ code }, bytes, ms) {
      if (code === 'cursor_unknown' || code === 'too_large') return false;
      const hadCarried = gauge.failed(bytes, ms, { isTooSlow: code === 'timeout' });
      return hadCarried && CUTS.includes(code);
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
      const [card] = hasCard && !ahead ? await queuedCard(account) : [];
      if (!card) return false;
      isPulled = false;
      await sendCard(account, api, card).catch((error) => overcome(error, [card], ['too_large', 'invalid']));
      return true;
    }

    async function pushAndPull(waiting) {
      const request = ahead ?? (await nextRequest(waiting));
      if (!request) return false;
      const { batch, maxBytes, sentAt } = request;
      const sentBytes = batch.reduce((sum, change) => sum + sizeOf(change), 0);
      [ahead, isPulled] = [null, false];
      try {
        const answer = await request.answer;
        gauge.carried(Math.max(sentBytes, answer.hasMore ? maxBytes : 0), clock.now() - sentAt);
        if (answer.hasMore && !waiting.hasQueued && !waiting.hasCard && !saves.isUnseen) ahead = ask([], answer.cursor);
        await store(batch, answer);
      } catch (error) {
        ahead = null;
        // A request that could not be made smaller may have failed for the size of its page.
        const bytes = batch.length > 1 ? sentBytes : maxBytes;
        if (error.code === 'too_large' && batch.length > 1) gauge.refused(bytes);
        else if (!isWorthRepeating(error, bytes, clock.now() - sentAt)) await overcome(error, batch, ['too_large']);
      }
      return true;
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
      saves.isUnseen = false;
      const waiting = await survey(account);
      for (const phase of [pushCard, pushAndPull, requeueHeld, settleDisputedDeletes]) if (await phase(waiting)) return true;
      return false;
    }

    if (heard) await store([], heard);
    while (!isStopped() && (await doFirstPhaseWithWork()));
    gauge.reset();
  };

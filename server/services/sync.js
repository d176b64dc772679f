// Push and pull, on plain objects. The rules for each change are in common/sync/pushRules.js.
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { idSchema } from '#common/records/fieldKinds.js';
import { LIMITS } from '#common/limits.js';
import { OLDEST_PROTOCOL } from '#common/sync/protocol.js';
import { applyChanges, readChange, toPulled } from '#common/sync/pushRules.js';
import { readInput, Refusal } from '../refusal.js';
import { changeAccount, ownersCardOf, readAccount, updateAccount } from './accountRow.js';
import { commit, positionOf, toCursor } from './history.js';
import { openQuota } from './quota.js';
import { endOfPage, readRange, readRecords, writeRecords } from './records.js';

const PAGE_BYTES = 1_000_000;
// Proxies drop an answer that is silent for a minute.
const LONGEST_WAIT_SECONDS = 55;
const SECONDS = 'This must be a number of seconds.';
const WHOLE = 'This must be a whole number of 1 or more.';

const positionInput = z.object({
  protocol: z.coerce.number('This must be a number.').default(1),
  since: z.unknown().optional(),
  seen: z.unknown().optional(),
  maxBytes: z
    .int(WHOLE)
    .min(1, WHOLE)
    .nullish()
    .transform((bytes) => Math.min(bytes ?? PAGE_BYTES, PAGE_BYTES)),
});
const pullInput = positionInput.extend({
  wait: z.coerce
    .number(SECONDS)
    .min(0, SECONDS)
    .default(0)
    .transform((seconds) => Math.min(seconds, LONGEST_WAIT_SECONDS)),
});
const pushInput = positionInput.extend({
  deviceId: idSchema.nullish(),
  changes: z.custom(Array.isArray, 'This must be a list.'),
});

function readRequest(schema, input) {
  const request = readInput(schema, input);
  if (request.protocol < OLDEST_PROTOCOL) throw new Refusal('update_needed');
  return request;
}

/** Checks both cursors against the account's history, and gives the version to read from. */
async function startOf(query, account, { since, seen }) {
  await positionOf(query, account, seen);
  return positionOf(query, account, since);
}

/** One page after version `after`. The reader already has the versions above `upTo`. */
async function readPage(query, account, after, upTo, maxBytes) {
  const end = after < upTo ? await endOfPage(query, account, after, upTo, maxBytes) : upTo;
  const records = after < end ? await readRange(query, account, after, end) : [];
  const hasMore = end < upTo;
  return {
    cursor: toCursor(account, hasMore ? end : account.head),
    hasMore,
    records: records.map(toPulled),
    plan: account.plan,
    ...(account.card_version > after && account.card_version <= end && { card: ownersCardOf(account) }),
  };
}

/** Gives each write its version. The sender's own come last, after `ownAfter`, so that its page can stop short of them. */
function numberWrites(writes, sentKeys, head) {
  const kept = [];
  const replaced = [];
  const own = [];
  for (const [key, record] of writes) {
    if (record.unchanged) kept.push(record);
    else (sentKeys.has(key) ? own : replaced).push(record);
  }
  const numbered = [...replaced, ...own].map((record, index) => ({ ...record, version: head + index + 1 }));
  return { records: [...kept, ...numbered], ownAfter: head + replaced.length, head: head + numbered.length };
}

export function createSync({ database, clock, randomBytes, randomText, sessions, waits, quotas }) {
  const serverTime = () => new Date(clock.now()).toISOString();
  const newId = () => uuid({ random: randomBytes(16) });

  /** `known` is the account's row as just read with its session. Only a wait needs `caller`: `{ sessionId, onHangUp }`. */
  async function pull(known, input, caller) {
    const request = readRequest(pullInput, input);
    const answer = async (query, account) => ({
      serverTime: serverTime(),
      ...(await readPage(query, account, await startOf(query, account, request), account.head, request.maxBytes)),
    });
    const head = toCursor(known);
    if (request.since !== head) return readAccount(database, known, answer);
    await positionOf(database.query, known, request.seen);

    // A device that is up to date, as most are, is answered from that row alone.
    if (!request.wait || !(await waits.forNews(known, caller, request.wait * 1000))) return answer(database.query, known);
    await sessions.resume(known.id, caller.sessionId);
    return readAccount(database, known, answer);
  }

  async function push(known, input) {
    const request = readRequest(pushInput, input);
    if (request.changes.length > LIMITS.changesPerPush)
      throw new Refusal('too_large', { message: `Send at most ${LIMITS.changesPerPush} changes at a time.` });
    const changes = request.changes.map(readChange);
    const sentKeys = new Set(changes.flatMap(({ key }) => key ?? []));

    return changeAccount(database, known, async (transaction, before) => {
      const after = await startOf(transaction, before, request);
      const quota = openQuota(before, quotas);
      const { results, writes, liveCounts } = applyChanges(changes, {
        stored: await readRecords(transaction, before, [...sentKeys]),
        liveCounts: JSON.parse(before.live_counts),
        plan: before.plan,
        deviceId: request.deviceId ?? undefined,
        now: clock.now(),
        newId,
        protocol: request.protocol,
        claimSpace: quota.claim,
      });
      const { records, ownAfter, head } = numberWrites(writes, sentKeys, before.head);
      await writeRecords(transaction, before, records);
      const columns = { live_counts: JSON.stringify(liveCounts), ...quota.columns() };
      // A change that loses makes no commit, but is still noted on its record.
      if (head === before.head && records.length) await updateAccount(transaction, before, columns);
      const account = head === before.head ? before : await commit(transaction, before, { head, ...columns }, randomText);
      const page = request.since !== undefined && (await readPage(transaction, account, after, ownAfter, request.maxBytes));
      return { serverTime: serverTime(), head: toCursor(account), results, ...page };
    });
  }

  return { pull, push };
}

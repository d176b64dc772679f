// The simulation's steps and checks for started engines, and for links that keep cutting.
import assert from 'node:assert/strict';
import { cuttingLink } from './network.js';

const MINUTE = 60_000;
const ROUND_TRIP_MS = 400;
// Long enough for every backoff, pause and time-out of the faults before to have run out.
const RECOVERY_MS = 7 * MINUTE;
const PATIENCE_MS = 120 * MINUTE;

// Every record weighs 1 here, so that each of these links carries one record and seldom a whole sync.
function weigh(text) {
  const { changes = [], records = [] } = JSON.parse(text);
  return Math.max(changes.length, records.length);
}
const LINKS = {
  'after one record': { roundTripMs: ROUND_TRIP_MS, bytesPerSecond: 10, afterBytes: 1, weigh },
  'after three records': { roundTripMs: ROUND_TRIP_MS, bytesPerSecond: 10, afterBytes: 3, weigh },
  'every 10 s': { roundTripMs: 2000, bytesPerSecond: 1, everyMs: 10_000, weigh },
};

const started = new WeakSet();

function bringToFront({ engine }) {
  if (started.has(engine)) return engine.setInFront(true);
  started.add(engine);
  engine.setInFront(true);
  engine.start();
}

/** A step: the app comes to the front, from when on it syncs by its own timers and waits, or it leaves the front. */
export const createLiveStep =
  ({ random, log }) =>
  (phone) => {
    const isInFront = random.chance(0.8);
    log(`${phone.name} ${isInFront ? 'comes to' : 'leaves'} the front`);
    if (isInFront) bringToFront(phone);
    else phone.engine.setInFront(false);
  };

/** Notes in `faults` when a phone claims a whole download too soon, or keeps its backoff although a change got through. */
const watchClaims = (phone, time, serverRows, faults) =>
  phone.account.subscribe(({ isDownloaded, pending }) => {
    const held = isDownloaded && new Set(phone.rows().map(({ id }) => id));
    if (held && serverRows.some(({ id }) => !held.has(id))) faults.push(`${phone.name} took half a download for the whole`);
    if (pending?.some(({ entity, change }) => !change && entity !== 'publicCard'))
      time.setTimeout(() => phone.status.failures && faults.push(`${phone.name} counts progress as failure`), 0);
  });

/** With no help from anyone, the queues drain and the phones catch up over a link that keeps cutting. */
async function checkProgress({ time, network, phones, serverRows }, name) {
  const [rows, faults] = [await serverRows(), []];
  const stoppers = phones.map((phone) => watchClaims(phone, time, rows, faults));
  network.link = cuttingLink(time, LINKS[name]);
  phones.forEach(bringToFront);
  const isDone = () => phones.every((phone) => !phone.pending().length && phone.account.seen === phones[0].account.seen);
  const start = time.now();
  do await time.advance(MINUTE / 2);
  while (!isDone() && time.now() - start < PATIENCE_MS);
  assert.ok(isDone(), `Nothing gets through a link that is cut ${name}`);
  assert.ok(!faults.length, faults[0]);
  for (const stop of stoppers) stop();
}

/** On a good link, a save is on the other phones in one round trip, and so is one that was made during its push. */
async function checkLive({ time, network, phones }, random) {
  network.link = cuttingLink(time, { roundTripMs: ROUND_TRIP_MS, bytesPerSecond: Infinity });
  await time.advance(RECOVERY_MS);
  for (const { engine } of phones) engine.syncNow();
  await time.advance(3 * ROUND_TRIP_MS);

  const writer = random.pick(phones);
  const ids = [random.id(), random.id()];
  const save = (id) => writer.account.save([{ entity: 'contact', id, original: null, fields: { name: 'Live' } }]);
  const isEverywhere = (id) => phones.every((phone) => phone.rows().some((row) => row.id === id));
  await save(ids[0]);
  await time.advance(ROUND_TRIP_MS / 2);
  await save(ids[1]);
  await time.advance(ROUND_TRIP_MS / 2);
  assert.ok(isEverywhere(ids[0]), 'A save took more than a round trip');
  await time.advance(ROUND_TRIP_MS);
  assert.ok(isEverywhere(ids[1]), 'A save made during a push was left behind');
}

/** For the calm, once every phone runs and the plan is paid. Leaves the phones in the background on a perfect link. */
export async function crossLinks(world, random, log) {
  const name = random.pick(Object.keys(LINKS));
  log(`the link is cut ${name}`);
  world.pageBytes = null;
  await checkProgress(world, name);
  await checkLive(world, random);
  world.network.link = null;
  for (const { engine } of world.phones) engine.setInFront(false);
  await world.time.advance(MINUTE);
}

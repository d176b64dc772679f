// One seeded schedule: random steps, then calm, then the checks.
import assert from 'node:assert/strict';
import { settle } from '../support/virtualTime.js';
import { check } from './checks.js';
import { createHistories } from './histories.js';
import { createLedger } from './ledger.js';
import { createLiveStep, crossLinks } from './links.js';
import { createRandom } from './random.js';
import { createUser } from './user.js';
import { createWorld, EMAIL } from './world.js';

const STEP_COUNT = 40;
const HOUR = 3_600_000;
const CLOCK_ERRORS = [0, -5000, 5000, -HOUR, HOUR, -9000 * HOUR, 9000 * HOUR];
const WEIGHTS = { act: 16, sync: 11, deliver: 6, wait: 1, kill: 2, clearStorage: 0.5, plan: 0.7, pages: 0.7 };
const CALM_ROUNDS = 12;
const FIRST_RECORDS = 5;

function createSteps({ world, random, user, oracles: { ledger, histories }, log }) {
  const { time, backend, network, phones } = world;
  const serverBackups = [];
  const phoneBackups = new Map();
  const everyDisk = async () => [await world.serverRows(), ...phones.map((phone) => phone.rows())];

  async function restoring(restore, phone) {
    const before = await everyDisk();
    await restore();
    const after = await everyDisk();
    ledger.recordRestore(before, after, phone);
    histories.recordRestore(after[0], phones, phone);
    world.wasRestored = true;
  }

  return {
    act: user.act,
    live: createLiveStep({ random, log }),
    sync(phone) {
      log(`${phone.name} syncs`);
      phone.engine.syncNow();
    },
    deliver: () => network.releaseOne(),
    wait: () => time.advance(random.pick([1000, 10_000, HOUR])),
    kill(phone) {
      const steps = random.below(30);
      log(`${phone.name} will be killed in ${steps} steps`);
      phone.killAfter(steps);
    },
    clock(phone) {
      phone.clockError = random.pick(CLOCK_ERRORS);
      world.hadWrongClock = true;
      log(`${phone.name}'s clock is off by ${phone.clockError} ms`);
    },
    clearStorage(phone) {
      log(`${phone.name}'s AsyncStorage is cleared`);
      phone.storage.clear();
    },
    async plan() {
      log(`the plan is ${(await backend.setPlan(EMAIL, random.pick(['free', 'paid']))).plan}`);
    },
    pages() {
      world.pageBytes = random.pick([null, 1, 900]);
      log(`pages hold ${world.pageBytes ?? 'any number of'} bytes`);
    },
    async serverBackup() {
      if (!serverBackups.length || random.chance(0.3))
        return log(`server backup ${serverBackups.push(await backend.snapshot())} is made`);
      const index = random.below(serverBackups.length);
      log(`the server is restored from backup ${index + 1}`);
      await restoring(() => backend.restore(serverBackups[index]));
      network.staleChanges().forEach(histories.recordForgottenPush);
    },
    async phoneBackup(phone) {
      log(`${phone.name} is ${phoneBackups.has(phone) ? 'restored from its backup' : 'backed up'}`);
      if (!phoneBackups.has(phone)) return phoneBackups.set(phone, phone.backUp());
      await restoring(() => phone.restore(phoneBackups.get(phone)), phone);
      await time.advance(120_000);
    },
  };
}

async function startTogether({ time, backend, network, phones }, user) {
  network.isCalm = true;
  await backend.setPlan(EMAIL, 'paid');
  await phones[0].engine.syncNow();
  await user.capture(phones[0], FIRST_RECORDS);
  for (const phone of phones) await phone.engine.syncNow();
  await time.advance(10_000);
  network.isCalm = false;
}

/** Ends the faults and lifts the limits. */
async function calmDown({ backend, network, phones }) {
  network.isCalm = true;
  while (network.releaseOne()) await settle();
  await backend.setPlan(EMAIL, 'paid');
  for (const phone of phones) await (phone.isRunning ? phone.killAfter(Infinity) : phone.launch());
}

/** Syncs every phone until a round changes nothing. Gives the server's rows. */
async function converge({ time, phones, serverRows }, user) {
  for (let round = 0; round < CALM_ROUNDS; round++) {
    await time.advance(1000);
    let isBusy = false;
    for (const phone of phones) {
      assert.equal((await phone.engine.syncNow()).error, null, `${phone.name} cannot sync`);
      if (await user.followMerges(phone)) isBusy = true;
    }
    if (!isBusy && phones.every(({ account }) => account.seen === phones[0].account.seen)) return serverRows();
  }
  assert.fail('The phones keep changing the server');
}

/** Resolves with what the schedule exercised. Rejects with an error that holds its seed and steps. */
export async function runSchedule(seed) {
  const random = createRandom(seed);
  const steps = [];
  const log = (text) => void steps.push(text);
  const oracles = { ledger: createLedger(), histories: createHistories() };
  const world = await createWorld(random, log, oracles.histories.recordHealing);
  const user = createUser({ random, witnesses: Object.values(oracles), log, merges: random.chance(0.25) });
  const actions = createSteps({ world, random, user, oracles, log });
  const sometimes = (share, weight) => (random.chance(share) ? weight : 0);
  const weights = {
    ...WEIGHTS,
    clock: sometimes(0.4, 3),
    live: sometimes(0.3, 2),
    serverBackup: sometimes(0.4, 4),
    phoneBackup: sometimes(0.2, 6),
  };
  try {
    if (random.chance(0.75)) await startTogether(world, user);
    for (let step = 0; step < STEP_COUNT; step++) {
      if (weights.serverBackup || weights.phoneBackup)
        for (const phone of world.phones) oracles.histories.recordHolding(phone, phone.rows());
      if (weights.phoneBackup)
        for (const phone of world.phones) if (!phone.pending().length) oracles.ledger.recordEmptyQueue(phone);
      const phone = random.pick(world.phones);
      if (!phone.isRunning) {
        log(`${phone.name} starts again`);
        await phone.launch();
      }
      await user.followMerges(phone);
      if (phone.isRunning) await actions[random.weighted(weights)](phone);
      await world.time.advance(random.pick([0, 1, 40, 700]));
    }
    log('all is calm');
    await calmDown(world);
    if (random.chance(0.03)) await crossLinks(world, random, log);
    const rows = await converge(world, user);
    check(world, rows, oracles);
    const conflicts = rows.filter(({ entity }) => entity === 'replacedVersion').length;
    return { schedules: 1, ...oracles.ledger.counts(rows), conflicts, restored: Number(Boolean(world.wasRestored)) };
  } catch (error) {
    throw new Error(`Seed ${seed}: ${error.message}\n${steps.join('\n')}`, { cause: error });
  } finally {
    await world.close();
  }
}

/** Adds one result of `runSchedule`, or a sum of them, to `totals`. */
export function addTo(totals, counts) {
  for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
  return totals;
}

// One seeded schedule: random steps, then calm, then the checks.
import assert from 'node:assert/strict';
import { settle } from '../support/virtualTime.js';
import { createLedger, noteOf, notesIn } from './ledger.js';
import { createRandom } from './random.js';
import { createUser } from './user.js';
import { createWorld, EMAIL } from './world.js';

const STEP_COUNT = 40;
const HOUR = 3_600_000;
const CLOCK_ERRORS = [0, -5000, 5000, -HOUR, HOUR, -9000 * HOUR, 9000 * HOUR];
const WEIGHTS = { act: 16, sync: 11, deliver: 6, wait: 1, kill: 2, clock: 1.5, clearStorage: 0.5, plan: 0.7, pages: 0.7 };
const CALM_ROUNDS = 6;

function createSteps({ world, random, ledger, log }) {
  const { time, backend, network, phones } = world;
  const serverBackups = [];
  const phoneBackups = new Map();
  const everyNote = async () => notesIn([...(await world.serverRows()), ...phones.flatMap((phone) => phone.rows())]);

  async function restoring(restore) {
    const before = await everyNote();
    await restore();
    ledger.recordRestore(before, await everyNote());
    world.wasRestored = true;
  }

  return {
    act: createUser({ random, ledger, log }),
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
    },
    async phoneBackup(phone) {
      log(`${phone.name} is ${phoneBackups.has(phone) ? 'restored from its backup' : 'backed up'}`);
      if (!phoneBackups.has(phone)) return phoneBackups.set(phone, phone.backUp());
      await restoring(() => phone.restore(phoneBackups.get(phone)));
      await time.advance(120_000);
    },
  };
}

const byId = (rows) => rows.toSorted((a, b) => (a.id < b.id ? -1 : 1));

/** Ends the faults and lifts the limits, then syncs every phone until a round changes nothing. Gives the server's rows. */
async function calmDown(world) {
  const { time, backend, network, phones } = world;
  network.isCalm = true;
  while (network.releaseOne()) await settle();
  await backend.setPlan(EMAIL, 'paid');
  for (const phone of phones) await (phone.isRunning ? phone.killAfter(Infinity) : phone.launch());

  for (let round = 0; round < CALM_ROUNDS; round++) {
    await time.advance(1000);
    for (const phone of phones) assert.equal((await phone.engine.syncNow()).error, null, `${phone.name} cannot sync`);
    if (phones.every(({ account }) => account.seen === phones[0].account.seen)) return world.serverRows();
  }
  assert.fail('The phones keep changing the server');
}

function check(world, ledger, rows) {
  for (const phone of world.phones) {
    assert.deepEqual(phone.pending(), [], `${phone.name}'s queue did not drain`);
    assert.deepEqual(byId(phone.rows()), byId(rows), `${phone.name} differs from the server`);
  }
  const lost = ledger.lostNotes(rows);
  assert.ok(!lost.length, `Lost: ${lost}`);
  if (world.wasRestored) return;
  for (const row of rows) {
    if (row.entity !== 'replacedVersion') {
      const last = ledger.undisputed(row.id);
      assert.ok(!last || last.note === noteOf(row), `The last save of ${row.id} does not stand`);
    } else if (!row.deleted) {
      assert.ok(!ledger.undisputed(row.payload.entityId), `Invented a conflict on ${row.payload.entityId}`);
    }
  }
}

/** Resolves with what the schedule exercised. Rejects with an error that holds its seed and steps. */
export async function runSchedule(seed) {
  const random = createRandom(seed);
  const steps = [];
  const log = (text) => void steps.push(text);
  const ledger = createLedger();
  const world = await createWorld(random, log);
  const actions = createSteps({ world, random, ledger, log });
  const weights = { ...WEIGHTS, serverBackup: random.chance(0.4) ? 4 : 0, phoneBackup: random.chance(0.2) ? 6 : 0 };
  try {
    for (let step = 0; step < STEP_COUNT; step++) {
      const phone = random.pick(world.phones);
      if (!phone.isRunning) {
        log(`${phone.name} starts again`);
        await phone.launch();
      }
      await actions[random.weighted(weights)](phone);
      await world.time.advance(random.pick([0, 1, 40, 700]));
    }
    log('all is calm');
    const rows = await calmDown(world);
    check(world, ledger, rows);
    const conflicts = rows.filter(({ entity }) => entity === 'replacedVersion').length;
    return { schedules: 1, ...ledger.counts(), conflicts, restored: Number(Boolean(world.wasRestored)) };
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

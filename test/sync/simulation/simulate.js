// Runs many schedules on worker processes: npm run simulate -- --schedules 10000 --from 1
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { addTo, runSchedule } from './schedule.js';

const SEEDS_PER_TURN = 100;
const REPORT_EVERY = 5000;

/** A worker runs the seeds that it is sent, up to the first failure. */
function work() {
  process.on('message', async ({ first, last }) => {
    const counts = {};
    try {
      for (let seed = first; seed <= last; seed++) addTo(counts, await runSchedule(seed));
      process.send({ counts });
    } catch (error) {
      process.send({ counts, failure: error.message });
    }
  });
}

function readOptions() {
  const defaults = { schedules: 1000, from: 1, workers: availableParallelism() };
  const options = Object.fromEntries(
    Object.entries(defaults).map(([name, value]) => [name, { type: 'string', default: String(value) }]),
  );
  return Object.fromEntries(
    Object.entries(parseArgs({ options }).values).map(([name, text]) => {
      if (!/^[1-9]\d*$/.test(text)) throw new Error(`--${name} must be a whole number of 1 or more.`);
      return [name, Number(text)];
    }),
  );
}

const describe = ({ schedules = 0, words = 0, conflicts = 0, restored = 0, destroyed = 0 }) =>
  `${schedules} schedules passed: ${words} words typed, ${conflicts} Review entries, ` +
  `${restored} schedules with a restore, which erased the only copy of ${destroyed} words`;

async function lead({ schedules, from, workers }) {
  const totals = { schedules: 0 };
  const end = from + schedules;
  let next = from;

  async function keepBusy() {
    const worker = fork(fileURLToPath(import.meta.url), ['--worker']);
    const died = once(worker, 'exit').then(() => [{ counts: {}, failure: 'A worker ended early.' }]);
    while (next < end && !process.exitCode) {
      const first = next;
      next = Math.min(end, next + SEEDS_PER_TURN);
      worker.send({ first, last: next - 1 });
      const [{ counts, failure }] = await Promise.race([once(worker, 'message'), died]);
      addTo(totals, counts);
      if (failure) {
        console.error(failure);
        process.exitCode = 1;
      } else if (totals.schedules % REPORT_EVERY === 0 && totals.schedules < schedules) {
        console.log(describe(totals));
      }
    }
    worker.kill();
  }

  await Promise.all(Array.from({ length: workers }, keepBusy));
  console.log(`${process.exitCode ? 'FAILED' : 'Done'} after ${Math.round(process.uptime())} s. ${describe(totals)}`);
}

if (process.argv.includes('--worker')) work();
else await lead(readOptions());

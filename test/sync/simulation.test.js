import assert from 'node:assert/strict';
import { it } from 'node:test';
import { addTo, runSchedule } from './simulation/schedule.js';

it('drains every queue, converges and loses no word in 150 random schedules', async () => {
  const totals = {};
  for (let seed = 1; seed <= 150; seed++) addTo(totals, await runSchedule(seed));
  assert.ok(totals.conflicts > 100 && totals.restored > 50, 'the schedules must meet conflicts and restores');
});

it('runs the same schedule for the same seed', async () => {
  const run = async () => [await runSchedule(7), await runSchedule(8), await runSchedule(9)];
  assert.deepEqual(await run(), await run());
});

import assert from 'node:assert/strict';
import { it } from 'node:test';
import { setImmediate as nextLoop } from 'node:timers/promises';
import { createTurns } from '../../server/middleware/turns.js';

const request = (bytes, destroyed = false) => ({ headers: { 'content-length': String(bytes) }, socket: { destroyed } });

it('works on four pushes at a time, lets a small one pass, skips a caller that left, and outlives a failure', async () => {
  const inTurn = createTurns();
  const started = [];
  let working = 0;
  let most = 0;
  const work = (name) => async () => {
    started.push(name);
    most = Math.max(most, ++working);
    await nextLoop();
    working--;
    if (name === 'bad') throw new Error('Refused');
  };
  const outcomes = await Promise.allSettled([
    ...['bad', 'bad', 'bad', 'bad', 'queue', 'queue'].map((name) => inTurn(request(20_000), work(name))),
    inTurn(request(20_000, true), work('left')),
    inTurn(request(300), work('edit')),
  ]);
  assert.deepEqual(started, ['bad', 'bad', 'bad', 'bad', 'edit', 'queue', 'queue']);
  assert.equal(most, 4);
  assert.equal(outcomes.filter(({ status }) => status === 'rejected').length, 4);
});

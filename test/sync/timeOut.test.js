import assert from 'node:assert/strict';
import { it } from 'node:test';
import { createApi } from '#services/api.js';

it('knows a time-out that Android reports as a network error', async (t) => {
  t.mock.timers.enable({ apis: ['Date'] });
  const failingAfter = (ms) => async (config) => {
    t.mock.timers.tick(ms);
    throw Object.assign(new Error('Network Error'), { code: 'ERR_NETWORK', config });
  };
  const pull = (ms) => createApi({ server: 'https://sync.example', adapter: failingAfter(ms) }).sync.pull({});
  await assert.rejects(pull(30_000), { code: 'timeout' });
  await assert.rejects(pull(200), { code: 'unreachable' });
});

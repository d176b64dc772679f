import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';
import * as fc from 'fast-check';
import { parse as idToBytes } from 'uuid';
import { createWorkload } from '../../bench/peers/workload.js';
import { decodeAnswer, decodePush, encodeAnswer, encodePush } from '#common/wire/index.js';
import { unpackName } from '#common/wire/names.js';
import { answers, asJson, forged, pushes, throughWire } from './messages.js';

const RUNS = { seed: Number(process.env.SEED ?? 1), numRuns: Number(process.env.RUNS ?? 150) };

const capturedAtShow = (count) =>
  createWorkload(5)
    .take(count)
    .map(({ entity, id, data: { updatedAt, ...payload } }) => ({ entity, entityId: id, op: 'upsert', updatedAt, payload }));

describe('The compact encoding', () => {
  it('reads any push back as JSON would', () => {
    fc.assert(
      fc.property(pushes, (push) => assert.deepEqual(asJson(throughWire(push)), asJson(push))),
      RUNS,
    );
  });

  it('reads any answer back as JSON would', () => {
    fc.assert(
      fc.property(answers, (answer) => assert.deepEqual(asJson(decodeAnswer(encodeAnswer(answer))), asJson(answer))),
      RUNS,
    );
  });

  it('carries batches of every size through the blocks of its gzip', () => {
    const changes = capturedAtShow(1000);
    for (const count of [0, 1, 2, 10, 63, 64, 150, 300, 700, 1000]) {
      const push = { changes: changes.slice(0, count) };
      assert.deepEqual(throughWire(push), push);
    }
  });

  it('is a quarter smaller than gzipped JSON for a day at the show', () => {
    const push = { changes: capturedAtShow(300) };
    assert.ok(encodePush(push).length < 0.75 * gzipSync(JSON.stringify(push)).length);
  });

  it('keeps the numbers that released apps use for field names', () => {
    const names = Array.from({ length: 50 }, (_, number) => unpackName(number));
    assert.equal(createHash('sha256').update(names.join()).digest('hex').slice(0, 16), '91049589f59714c6');
    assert.throws(() => unpackName(names.length));
  });

  it('reads the documented layout, with fields and options that this release does not know', () => {
    const [first, second] = ['0b8f6a52-3c1d-4e7f-9a21-5b7e4d90a3c8', '7c9e6679-7425-40de-944b-e07fc1f90ae7'];
    const bytes = forged(
      [
        [8, null, 'locale', 'de'],
        [[{ entity: 'badge', op: 'upsert' }, ['entityId', 11, 'seq'], ['standId', 'printedAt', 'source']]],
        [0, 0, [7]],
        ['entityId', 1, [0, 1]],
        [11, 2, [1000, 500]],
        ['seq', 4, [0, 2]],
        ['standId', 1, [1, ['no id']]],
        ['printedAt', 3, [null, -1]],
        ['source', 0, 'kiosk\x7f'],
      ],
      [...idToBytes(first), ...idToBytes(second)],
    );
    const badge = (entityId, ms, seq, payload) => ({
      entity: 'badge',
      op: 'upsert',
      entityId,
      updatedAt: new Date(ms).toISOString(),
      seq,
      payload,
    });
    assert.deepEqual(decodePush(bytes), {
      since: null,
      locale: 'de',
      changes: [
        badge(first, 1000, 1000, { standId: second, printedAt: null, source: 'kiosk' }),
        badge(second, 1500, 1502, { standId: 'no id', printedAt: '1970-01-01T00:00:01.499Z', source: null }),
        7,
      ],
    });
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import { decodeAnswer, decodePush, encodeAnswer, TooLargeError } from '#common/wire/index.js';
import { contacts } from '../support/changes.js';
import { answers, forged, inflatedPush, pushes, throughWire } from './messages.js';

const RUNS = { seed: Number(process.env.SEED ?? 1), numRuns: Number(process.env.RUNS ?? 300) };
const REFUSALS = [SyntaxError, TypeError, RangeError, TooLargeError];
const repeated = (count, value) => Array(count).fill(value);

/** Holds if the value is what JSON could have given: no undefined, NaN, function or foreign prototype. */
function isPlainData(value) {
  if (typeof value !== 'object')
    return ['string', 'boolean'].includes(typeof value) || (typeof value === 'number' && !Number.isNaN(value));
  return (
    !value ||
    ([Object.prototype, Array.prototype].includes(Object.getPrototypeOf(value)) && Object.values(value).every(isPlainData))
  );
}

function refusesOrGivesData(decode, bytes) {
  try {
    return isPlainData(decode(bytes));
  } catch (error) {
    return REFUSALS.includes(error.constructor);
  }
}

const damage = fc.array(fc.tuple(fc.nat(), fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('0129-,[]"\x7f')))), {
  minLength: 1,
  maxLength: 3,
});

function damaged(bytes, blows) {
  const copy = Uint8Array.from(bytes);
  for (const [at, byte] of blows) copy[at % copy.length] = byte;
  return copy;
}

describe('The compact decoder', () => {
  it('refuses a damaged message, or reads plain data from it', () => {
    fc.assert(
      fc.property(pushes, damage, (push, blows) => refusesOrGivesData(decodePush, damaged(inflatedPush(push), blows))),
      RUNS,
    );
    fc.assert(
      fc.property(answers, damage, (answer, blows) => refusesOrGivesData(decodeAnswer, damaged(encodeAnswer(answer), blows))),
      RUNS,
    );
  });

  it('does the same for well-formed JSON with any value in any place', () => {
    const odd = fc.oneof(
      fc.jsonValue({ maxDepth: 1 }),
      fc.integer({ min: -1, max: 5 }),
      fc.constantFrom('__proto__', 'length', 'map'),
    );
    const mostly = (usual) => fc.oneof({ weight: 12, arbitrary: usual }, { weight: 1, arbitrary: odd });
    const list = (item) => mostly(fc.array(item, { minLength: 1, maxLength: 3 }));
    const column = (name) => mostly(fc.tuple(fc.constant(name), mostly(fc.nat(4)), list(mostly(fc.nat(1)))));
    const names = list(mostly(fc.constantFrom('a', 'b')));
    const shapes = list(mostly(fc.tuple(mostly(fc.constant({})), names, names)));
    const parts = fc.tuple(
      mostly(fc.constant([])),
      shapes,
      list(mostly(fc.constant(0))),
      column('a'),
      column('b'),
      column('__proto__'),
    );
    const survives = (message) =>
      [decodePush, decodeAnswer].every((decode) => refusesOrGivesData(decode, forged(message, repeated(32, 0))));
    fc.assert(fc.property(parts, survives), { ...RUNS, numRuns: RUNS.numRuns * 10 });
  });

  it('refuses a push that is cut short', () => {
    const bytes = inflatedPush({ changes: contacts(3) });
    for (let length = 0; length < bytes.length; length++) assert.throws(() => decodePush(bytes.subarray(0, length)));
  });

  it('lets no column set a prototype', () => {
    assert.throws(
      () => decodePush(forged([[], [[{}, ['__proto__'], null]], [0], ['__proto__', 0, [{ op: 'delete' }]]])),
      TypeError,
    );
  });

  it('takes 1,000 changes and no more', () => {
    assert.equal(throughWire({ changes: contacts(1000) }).changes.length, 1000);
    assert.throws(() => throughWire({ changes: contacts(1001) }), TooLargeError);
  });

  const longText = 'x'.repeat(10_000);
  const SMALL_BUT_HUGE = {
    'a long field name': [[], [[{}, [], [longText]]], repeated(1000, 0), [longText, 0, repeated(1000, 0)]],
    'a long fixed value': [[], [[{ entity: longText }, [], null]], repeated(1000, 0)],
    'a flood of ids': [[], [[{}, repeated(300, 'a'), null]], repeated(1000, 0), ['a', 1, repeated(300_000, 0)]],
    'a flood of empty cells': [[], [[{}, repeated(2000, 'a'), null]], repeated(1000, 0), ['a', 0, '\x7f'.repeat(2e6)]],
  };
  for (const [name, parts] of Object.entries(SMALL_BUT_HUGE)) {
    it(`refuses a push that ${name} would take past 8 MB`, () => {
      assert.throws(() => decodePush(forged(parts, repeated(16, 0))), TooLargeError);
    });
  }

  it('refuses more results than a push can have', () => {
    assert.throws(() => decodeAnswer(forged([['results', [[1e9, { status: 'applied' }]]]])), TooLargeError);
  });
});

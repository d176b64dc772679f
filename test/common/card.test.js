import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { approvedFields, CARD_KEYS, CARD_TOKEN, cardLine, encodeCard } from '#common/cards/publicCard.js';
import { contactFromCard, decodeCard, exhibitionOn, fieldsToKeep } from '#common/cards/scannedCard.js';
import { validate } from '#common/records/validation.js';

const TOKEN = 'aB3_-'.repeat(4) + 'Zz';
const check = (...parts) => fc.assert(fc.property(...parts), { seed: 6, numRuns: 1000 });
const withBody = (text) => `EVC1|${TOKEN}|${Buffer.from(text).toString('base64url')}`;

const line = fc.string({ unit: 'binary', maxLength: 30 }).map(cardLine);
const values = fc.record(Object.fromEntries(CARD_KEYS.map((key) => [key, line])));
const keys = fc.subarray(CARD_KEYS);

test('the payload is the prefix, the token and base64url JSON, and any script scans back exactly', () => {
  const fields = { name: 'Дина 王 🌱', company: '山田\u3000商事 👩‍💼' };
  assert.equal(encodeCard(TOKEN, fields), withBody(JSON.stringify(fields)));
  assert.deepEqual(decodeCard(encodeCard(TOKEN, fields)), { cardToken: TOKEN, fields });
});

test('a code holds each filled field that is on, and no other', () => {
  check(values, keys, (typed, on) => {
    const expected = Object.fromEntries(on.filter((key) => typed[key]).map((key) => [key, typed[key]]));
    assert.deepEqual(decodeCard(encodeCard(TOKEN, approvedFields(typed, on))).fields, expected);
  });
});

test('a key is kept only if it is on in both the code and the server’s card, with the server’s value', () => {
  check(values, keys, values, keys, (old, onInCode, fresh, onAtServer) => {
    const scanned = approvedFields(old, onInCode);
    const kept = fieldsToKeep(scanned, { fields: approvedFields(fresh, onAtServer), visibleKeys: onAtServer });
    for (const key of CARD_KEYS)
      assert.equal(kept[key], key in scanned && onAtServer.includes(key) ? fresh[key] || old[key] : undefined);
  });
});

test('anything else is not a card', () => {
  const good = withBody('{"name":"Dina"}');
  const others = [
    ...[undefined, null, '', 'EVC1', 'EVC1||', 'https://lamps.example', 'BEGIN:VCARD\nFN:Dina\nEND:VCARD'],
    ...[good.replace('EVC1', 'EVC2'), `${good}|more`, `${good}!`, good.slice(0, -3)],
    ...['short', '../../account/aaaaaaaa', `${TOKEN}\n`].map((token) => good.replace(TOKEN, token)),
    ...['null', '[]', '"Dina"', '{"name":5}', '{"name":{"a":1}}', `{"name":"${'x'.repeat(501)}"}`].map(withBody),
    withBody(JSON.stringify({ name: 'Dina', padding: 'x'.repeat(3100) })),
  ];
  for (const text of others) assert.equal(decodeCard(text), null, text);
});

test('unknown keys, control characters and reversed reading order are dropped', () => {
  const body = '{"name":"Dina\\r\\n\\u202eWang","notes":"x","followUpState":"Won","__proto__":{"phone":"1"}}';
  assert.deepEqual(decodeCard(withBody(body)).fields, { name: 'Dina Wang' });
});

test('fuzz: any input is refused, or makes a contact that can be saved', () => {
  const card = values.map((fields) => encodeCard(TOKEN, fields));
  const damaged = fc
    .tuple(card, fc.nat(400), fc.nat(3), fc.string({ maxLength: 3 }))
    .map(([text, at, cut, added]) => text.slice(0, at) + added + text.slice(at + cut));
  const oddValue = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.constantFrom('\ud800', '\0', ' ', 'x'.repeat(500), 'a@b'));
  const oddFields = fc.dictionary(fc.constantFrom(...CARD_KEYS, '__proto__', 'constructor'), oddValue, { maxKeys: 3 });
  const bodies = fc.oneof(fc.json(), fc.uint8Array(), oddFields.map(JSON.stringify));
  const seen = { refused: 0, accepted: 0 };
  for (const inputs of [fc.string({ unit: 'binary' }), damaged, bodies.map(withBody)]) {
    check(inputs, (text) => {
      const scanned = decodeCard(text);
      seen[scanned ? 'accepted' : 'refused']++;
      if (!scanned) return;
      assert.match(scanned.cardToken, CARD_TOKEN);
      assert.equal(validate('contact', contactFromCard({ name: 'Typed', ...scanned.fields })).errors, undefined);
    });
  }
  assert.ok(seen.accepted > 100 && seen.refused > 100, JSON.stringify(seen));
});

test('a malformed email goes into the notes', () => {
  const { emails, website, notes } = contactFromCard({ name: 'Dina', email: 'dina at lamps', website: 'lamps.example' });
  assert.deepEqual({ emails, website, notes }, { emails: [], website: 'lamps.example', notes: 'Email: dina at lamps' });
});

test('a show is on from its first day to its last', () => {
  const fair = { startDate: '2027-04-15', endDate: '2027-04-19' };
  const days = ['2027-04-14', '2027-04-15', '2027-04-19', '2027-04-20'];
  assert.deepEqual(
    days.map((day) => exhibitionOn(day, [fair])),
    [undefined, fair, fair, undefined],
  );
});

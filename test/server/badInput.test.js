import assert from 'node:assert/strict';
import { it } from 'node:test';
import { LIMITS } from '#common/limits.js';
import { ENTITIES } from '#common/records/entities.js';
import { assertRefused, newEmail, onEachBackend, PASSWORD, signUp } from '../support/backends.js';
import { contact, exhibition, minute, statusesOf, upsert } from '../support/changes.js';

const ODD_VALUES = [
  null,
  true,
  -1,
  1e308,
  '',
  '\0',
  '\ud800',
  'constructor',
  [],
  [[]],
  [null],
  {},
  { toString: 1, valueOf: 1 },
  { length: 1e9 },
];
const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);
const pushText = (change, field, text) =>
  JSON.stringify({ changes: [{ ...change, payload: { ...change.payload, [field]: 'HERE' } }] }).replace('"HERE"', text);

onEachBackend(
  'Bad input',
  (backend) => {
    it('refuses a body that is no JSON object', async () => {
      const { http } = await signUp(backend);
      for (const call of [
        'post /auth/sign-up',
        'post /auth/sign-in',
        'post /auth/password',
        'post /sync/push',
        'put /cards/me',
      ]) {
        const [method, url] = call.split(' ');
        for (const data of [undefined, '{"a":', 'null', '"text"', '[]', '{}'])
          assertRefused(await http.request({ method, url, data }), 400, 'invalid');
      }
    });

    it('refuses a malformed envelope and an oversized body', async () => {
      const { push, signIn } = await signUp(backend);
      assertRefused(await push({ length: 1 }), 400, 'invalid');
      assertRefused(await push([], { deviceId: '__proto__' }), 400, 'invalid');
      assertRefused(await push([contact('x'.repeat(8 * 1024 * 1024))]), 413, 'too_large');
      assertRefused(await signIn(newEmail(), 'x'.repeat(100_000)), 413, 'too_large');
    });

    it('never fails on an odd value in a field of a request', async () => {
      const { http } = await signUp(backend);
      const requests = [
        ['post', '/auth/sign-in', { email: newEmail(), password: PASSWORD }],
        ['post', '/sync/push', { changes: [], deviceId: null, since: null, seen: null, maxBytes: null }],
        ['put', '/cards/me', { fields: {}, visibleKeys: [], updatedAt: minute(0), baseUpdatedAt: null }],
      ];
      for (const [method, url, body] of requests) {
        for (const data of Object.keys(body).flatMap((name) => ODD_VALUES.map((value) => ({ ...body, [name]: value })))) {
          assert.ok((await http.request({ method, url, data })).status < 500, JSON.stringify(data));
        }
      }
    });

    it('gives a result for an odd value in any field of a change', async () => {
      const { push } = await signUp(backend);
      const withOdd = (names, make) => names.flatMap((name) => ODD_VALUES.map((value) => make({ [name]: value })));
      const changes = [
        ...withOdd([...Object.keys(contact()), 'seq', 'baseUpdatedAt', 'lostSince'], (odd) => contact('Odd', odd)),
        ...Object.entries(ENTITIES).flatMap(([entity, { fields }]) =>
          withOdd(Object.keys(fields), (odd) => upsert(entity, { ...exhibition().payload, ...odd }, { lostSince: minute(0) })),
        ),
      ];
      while (changes.length) {
        const batch = changes.splice(0, LIMITS.changesPerPush);
        const { status, data } = await push(batch);
        assert.deepEqual([status, data.results.length], [200, batch.length]);
      }
    });

    it('rejects deep nesting', async () => {
      const { http } = await signUp(backend);
      for (const [change, field] of [
        [contact(), 'extra'],
        [contact(), 'tags'],
        [exhibition(), 'endDate'],
      ]) {
        assert.deepEqual(statusesOf(await http.post('/sync/push', pushText(change, field, nested(100_000)))), ['rejected']);
      }
    });

    it('stores text as text, drops NUL and __proto__, and keeps the fields of a newer release', async () => {
      const { http, pull, user } = await signUp(backend, { displayName: 'Di\0na' });
      const change = upsert('contact', { name: "Rob\0ert'); drop table records; --", newer: { text: 'a\0b' } });
      await http.post('/sync/push', pushText(change, 'odd', '{"deleted":true}').replace('"odd"', '"__proto__"'));
      const [{ payload }] = (await pull()).data.records;
      assert.deepEqual(
        [user.displayName, payload.name, payload.newer],
        ['Dina', "Robert'); drop table records; --", { text: 'a\0b' }],
      );
      assert.deepEqual([Object.hasOwn(payload, '__proto__'), payload.deleted], [false, undefined]);
    });
  },
  { defaultPlan: 'paid' },
);

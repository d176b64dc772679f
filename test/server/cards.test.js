import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused, onEachBackend, signUp } from '../support/backends.js';
import { contact, minute } from '../support/changes.js';

const card = (fields, at, more) => ({ fields, visibleKeys: Object.keys(fields), updatedAt: minute(at), ...more });

onEachBackend('Cards', (backend) => {
  async function cardOwner() {
    const owner = await signUp(backend);
    return { ...owner, put: (body) => owner.http.put('/cards/me', body), path: `/cards/${owner.user.cardToken}` };
  }

  it('shows another account only the approved fields, once there is a card', async () => {
    const [{ put, path }, reader] = await Promise.all([cardOwner(), signUp(backend)]);
    for (const missing of [path, `/cards/${'A'.repeat(22)}`, '/cards/me', '/cards/%00'])
      assertRefused(await reader.http.get(missing), 404, 'not_found');
    const { data } = await put(
      card({ name: 'Дина 王 🌱', phone: '+86 20 5550 0142', salary: '1' }, 0, { visibleKeys: ['salary', 'name'] }),
    );
    assert.doesNotMatch(JSON.stringify(data), /0142|salary/);
    assert.deepEqual((await reader.http.get(path)).data, card({ name: 'Дина 王 🌱' }, 0));
  });

  it('never yields, by a token, a field that was off when the token was current', async () => {
    const [{ put, path, http }, reader] = await Promise.all([cardOwner(), signUp(backend)]);
    const current = async () => `/cards/${(await http.get('/me')).data.cardToken}`;
    const fieldsAt = async (address) => (await reader.http.get(address)).data.fields;
    await put(card({ name: 'Dina' }, 0));
    const nameOnly = await current();
    await put(card({ name: 'Dina Wang', phone: '1' }, 1));
    const withPhone = await current();
    for (const old of [path, nameOnly]) assert.deepEqual(await fieldsAt(old), { name: 'Dina Wang' });
    assert.deepEqual(await fieldsAt(withPhone), { name: 'Dina Wang', phone: '1' });
    assertRefused(await reader.http.get(`${nameOnly.slice(0, -14)}AAAAAAA${nameOnly.slice(-7)}`), 404, 'not_found');
    await put(card({ name: 'Dina Wang' }, 2));
    assert.deepEqual(await fieldsAt(withPhone), { name: 'Dina Wang' });
  });

  it('refuses a card that is malformed or over 800 bytes', async () => {
    const { put } = await cardOwner();
    const bad = [
      card({ name: '王'.repeat(200) }, 0),
      card({ name: 7 }, 0),
      card({}, 0, { visibleKeys: 'name' }),
      card({}, 0, { updatedAt: 'today' }),
    ];
    for (const body of bad) assertRefused(await put(body), 400, 'invalid');
  });

  it('lets the last write win without a base, and stamps no later than now', async () => {
    const { put } = await cardOwner();
    await put(card({ name: 'Later' }, 5));
    const { fields, updatedAt } = (await put(card({ name: 'Earlier' }, 1))).data;
    assert.deepEqual([fields, updatedAt], [{ name: 'Later' }, minute(5)]);
    const { data } = await put(card({ name: 'Ahead', role: 'Buyer' }, 0, { updatedAt: '2999-01-01T00:00:00.000Z' }));
    assert.deepEqual(data.fields, { name: 'Ahead', role: 'Buyer' });
    assert.ok(Date.parse(data.updatedAt) <= Date.now());
  });

  it('applies an edit of the stored card, even from a slow clock', async () => {
    const { put } = await cardOwner();
    await put(card({ name: 'Dina' }, 5));
    const { data } = await put(card({ name: 'Dina', phone: '1' }, 1, { baseUpdatedAt: minute(5) }));
    assert.deepEqual([data.fields.phone, Date.parse(data.updatedAt)], ['1', Date.parse(minute(5)) + 1]);
  });

  it('keeps off what either of two devices has off, with the later values', async () => {
    for (const [at, baseUpdatedAt, name] of [
      [9, minute(0), 'Sent'],
      [1, null, 'Stored'],
    ]) {
      const { put } = await cardOwner();
      await put(card({ name: 'Stored', role: 'Buyer' }, 5));
      const { data } = await put(card({ name: 'Sent', phone: '1' }, at, { baseUpdatedAt }));
      assert.deepEqual([data.fields, data.visibleKeys], [{ name }, ['name']]);
    }
  });

  it('comes with a pull or a push once per change, and a repeat is no change', async () => {
    const { put, pull, push } = await cardOwner();
    const before = (await pull()).data;
    const sent = card({ name: 'Dina' }, 0, { baseUpdatedAt: null });
    const stored = (await put(sent)).data;
    assert.deepEqual([before.card, (await pull({ since: before.cursor })).data.card], [undefined, stored]);
    const pushed = (await push([contact()], { since: before.cursor })).data;
    assert.deepEqual(pushed.card, stored);
    await put(sent);
    const after = (await pull({ since: pushed.cursor })).data;
    assert.deepEqual([after.card, after.cursor], [undefined, pushed.cursor]);
  });
});

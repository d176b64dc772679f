// The limit on wrong passwords.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused, clientOf, onEachBackend, PASSWORD, signUp } from '../support/backends.js';
import { createFakeBackend } from '../support/fakeBackend.js';

const signIn = (backend, { email }, password, deviceKey) =>
  clientOf(backend).http.post('/auth/sign-in', { email, password, deviceKey });

/** How many of these guesses, sent together, were tried. */
async function guess(backend, user, deviceKeys) {
  const answers = await Promise.all(deviceKeys.map((deviceKey) => signIn(backend, user, 'a guess', deviceKey)));
  return answers.filter(({ status }) => status === 401).length;
}

onEachBackend('Guessing a password', (backend) => {
  it('gives strangers ten tries between them, whatever key they bring, and leaves other accounts alone', async () => {
    const [{ user, token, deviceKey }, neighbour] = await Promise.all([signUp(backend), signUp(backend)]);
    const keys = [undefined, null, 7, 'nonsense', neighbour.deviceKey, token, `${deviceKey}x`];
    assert.equal(await guess(backend, user, [...keys, ...keys]), 10);
    const locked = await signIn(backend, user, PASSWORD);
    assertRefused(locked, 429, 'rate_limited');
    assert.ok(Number(locked.headers.get('Retry-After')) > 800);
    assert.equal((await signIn(backend, neighbour.user, PASSWORD)).status, 200);
  });

  it('locks no device that has signed in before, also after a sign-out and a password change', async () => {
    const { user, http, deviceKey } = await signUp(backend);
    await http.post('/auth/sign-out');
    await guess(backend, user, Array(10).fill(null));
    const { data } = await signIn(backend, user, PASSWORD, deviceKey);
    assert.equal(data.deviceKey, deviceKey);
    assertRefused(await signIn(backend, user, PASSWORD), 429, 'rate_limited');

    const passwords = { currentPassword: PASSWORD, newPassword: 'another password' };
    const changed = await clientOf(backend, data.token).http.post('/auth/password', passwords);
    await guess(backend, user, Array(10).fill(null));
    for (const key of [deviceKey, changed.data.deviceKey])
      assert.equal((await signIn(backend, user, passwords.newPassword, key)).status, 200);
  });

  it('takes no device key for a token', async () => {
    const answer = await clientOf(backend, (await signUp(backend)).deviceKey).http.get('/me');
    assertRefused(answer, 401, 'unauthorized');
    assert.equal(answer.data.accountDeleted, undefined);
  });
});

it('gives a device or a session ten tries, and the keys from before a new password thirty in all', async (t) => {
  const fake = await createFakeBackend();
  t.after(fake.close);
  const { user, http, deviceKey } = await signUp(fake);
  const collected = [];
  while (collected.length < 40) collected.push((await signIn(fake, user, PASSWORD)).data.deviceKey);

  assert.equal(await guess(fake, user, Array(12).fill(deviceKey)), 10);
  const change = () => http.post('/auth/password', { currentPassword: 'a guess', newPassword: 'another password' });
  const changes = await Promise.all(Array.from({ length: 12 }, change));
  assert.equal(changes.filter(({ status }) => status === 403).length, 10);
  await fake.services.accounts.resetPassword(user.email, 'a new password');
  const { data: owner } = await signIn(fake, user, 'a new password');
  assert.equal(await guess(fake, user, collected), 30);
  assert.equal((await signIn(fake, user, 'a new password', owner.deviceKey)).status, 200);
});

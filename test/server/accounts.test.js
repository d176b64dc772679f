import assert from 'node:assert/strict';
import { it } from 'node:test';
import { CARD_TOKEN } from '#common/cards/publicCard.js';
import { ROUTES } from '../../server/routes/index.js';
import { assertRefused, clientOf, newEmail, onEachBackend, PASSWORD, signUp } from '../support/backends.js';
import { contact, minute } from '../support/changes.js';

onEachBackend('Accounts', (backend) => {
  const stranger = () => clientOf(backend);
  const trySignUp = (fields) => stranger().http.post('/auth/sign-up', { email: newEmail(), password: PASSWORD, ...fields });

  it('is healthy without a token', async () => assert.equal((await stranger().http.get('/health')).status, 200));

  it('signs up on the default plan, whatever the request asks for', async () => {
    const { user, http } = await signUp(backend, { displayName: ' Inês ', plan: 'paid' });
    assert.deepEqual(Object.keys(user), ['id', 'email', 'displayName', 'plan', 'createdAt', 'cardToken']);
    assert.deepEqual([user.displayName, user.plan], ['Inês', 'free']);
    assert.match(user.cardToken, CARD_TOKEN);
    assert.deepEqual((await http.get('/me')).data, user);
  });

  it('trims emails and ignores their case', async () => {
    const { user } = await signUp(backend, { email: " N.O'Dowd+fair@Lamps.example " });
    assert.equal((await stranger().signIn("n.o'dowd+FAIR@lamps.example ")).data.user.id, user.id);
    assertRefused(await trySignUp({ email: "n.o'dowd+fair@lamps.example" }), 409, 'email_taken');
  });

  it('gives an email to one of several sign-ups at once', async () => {
    const email = newEmail();
    const answers = await Promise.all([1, 2, 3].map(() => trySignUp({ email })));
    assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409, 409]);
  });

  it('refuses a bad email, password or name', async () => {
    const bad = [
      { email: 'nobody' },
      { email: ['a@b.example'] },
      { password: '1234567' },
      { password: 12345678 },
      { displayName: 'x'.repeat(501) },
    ];
    for (const fields of bad) assertRefused(await trySignUp(fields), 400, 'invalid');
  });

  it('tells a missing account from a wrong password, also past the 72nd byte', async () => {
    const { user } = await signUp(backend, { password: `${'x'.repeat(72)}a` });
    assertRefused(await stranger().signIn(newEmail()), 404, 'no_account');
    assertRefused(await stranger().signIn(user.email, `${'x'.repeat(72)}b`), 401, 'wrong_password');
    assert.equal((await stranger().signIn(user.email, `${'x'.repeat(72)}a`)).status, 200);
  });

  it('needs a token for all but four calls', async () => {
    const guarded = ROUTES.filter(({ path }) => !['/about', '/health', '/auth/sign-up', '/auth/sign-in'].includes(path));
    assert.equal(guarded.length, 9);
    for (const { method, path } of guarded)
      assertRefused(await stranger().http.request({ method, url: path }), 401, 'unauthorized');
  });

  it('refuses a token that it did not sign, without saying that an account is gone', async () => {
    const [mine, theirs] = (await Promise.all([signUp(backend), signUp(backend)])).map(({ token }) => token.split('.'));
    const unsigned = Buffer.from('{"alg":"none"}').toString('base64url');
    for (const token of ['nonsense', `${mine[0]}.${theirs[1]}.${mine[2]}`, `${unsigned}.${mine[1]}.`]) {
      const answer = await clientOf(backend, token).http.get('/me');
      assertRefused(answer, 401, 'unauthorized');
      assert.equal(answer.data.accountDeleted, undefined);
    }
  });

  it('ends only the session that signs out', async () => {
    const phone = await signUp(backend);
    const laptop = clientOf(backend, (await stranger().signIn(phone.user.email)).data.token);
    assert.equal((await phone.http.post('/auth/sign-out')).status, 204);
    assertRefused(await phone.http.get('/me'), 401, 'unauthorized');
    assert.equal((await laptop.http.get('/me')).status, 200);
  });

  it('ends every older session when the password changes', async () => {
    const phone = await signUp(backend);
    const change = (currentPassword, newPassword) => phone.http.post('/auth/password', { currentPassword, newPassword });
    assertRefused(await change('not the password', 'another password'), 403, 'wrong_password');
    const reason = 'Use at least 8 characters.';
    assert.deepEqual((await change(PASSWORD, 'short')).data, {
      code: 'invalid',
      message: `New password: ${reason}`,
      field: 'newPassword',
      reason,
    });
    const { data } = await change(PASSWORD, 'another password');
    assert.deepEqual((await clientOf(backend, data.token).http.get('/me')).data, data.user);
    assertRefused(await phone.http.get('/me'), 401, 'unauthorized');
    assertRefused(await stranger().signIn(phone.user.email), 401, 'wrong_password');
    assert.equal((await stranger().signIn(phone.user.email, 'another password')).status, 200);
  });

  it('never calls the password wrong when a repeated change races with the first', async () => {
    const { http } = await signUp(backend);
    const change = () => http.post('/auth/password', { currentPassword: PASSWORD, newPassword: 'another password' });
    const answers = await Promise.all([change(), change()]);
    assert.deepEqual(answers.map(({ data }) => data.code).sort(), ['unauthorized', undefined]);
  });

  it("follows the operator's changes at once", async () => {
    const { accounts } = backend.services;
    const { email } = await accounts.create({ email: newEmail(), password: PASSWORD }, 'paid');
    const owner = clientOf(backend, (await stranger().signIn(email)).data.token);
    assert.equal((await owner.pull()).data.plan, 'paid');
    await accounts.setPlan(email, 'free');
    assert.equal((await owner.pull()).data.plan, 'free');
    await accounts.resetPassword(email, 'another password');
    assertRefused(await owner.pull(), 401, 'unauthorized');
    assert.equal((await stranger().signIn(email, 'another password')).status, 200);
    await assert.rejects(accounts.setPlan(email, 'gold'), { code: 'invalid' });
    await assert.rejects(accounts.setPlan(newEmail(), 'paid'), { code: 'no_account' });
  });

  it('deletes an account with its card, and starts the email afresh', async () => {
    const [owner, reader] = await Promise.all([signUp(backend), signUp(backend)]);
    await Promise.all([owner, reader].map(({ push }) => push([contact()])));
    await owner.http.put('/cards/me', { fields: { name: 'Dina' }, visibleKeys: ['name'], updatedAt: minute(0) });
    assert.equal((await owner.http.delete('/account')).status, 204);

    assertRefused(await stranger().signIn(owner.user.email), 404, 'no_account');
    assertRefused(await reader.http.get(`/cards/${owner.user.cardToken}`), 404, 'not_found');
    const again = await signUp(backend, { email: owner.user.email });
    assert.notEqual(again.user.id, owner.user.id);
    assert.deepEqual((await again.pull()).data.records, []);
    assert.equal((await reader.pull()).data.records.length, 1);

    const retry = await owner.http.delete('/account');
    assertRefused(retry, 401, 'unauthorized');
    assert.equal(retry.data.accountDeleted, true);
  });
});

onEachBackend(
  'A closed server',
  (backend) => {
    it('refuses sign-up, and signs in the accounts that the operator made', async () => {
      const credentials = { email: newEmail(), password: PASSWORD };
      assertRefused(await clientOf(backend).http.post('/auth/sign-up', credentials), 403, 'sign_up_closed');
      await backend.services.accounts.create(credentials);
      assert.equal((await clientOf(backend).signIn(credentials.email)).status, 200);
    });
  },
  { isSignUpOpen: false },
);

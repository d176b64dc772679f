// The commands on accounts, each run beside a live server.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused, clientOf, newEmail, onEachDatabase, PASSWORD, signUp } from '../support/backends.js';
import { contacts, pullAll } from '../support/changes.js';
import { CLI, operatorOf } from '../support/operator.js';
import { startServer } from '../support/serverProcess.js';
import { createDevice } from './device.js';

it('serves when it is given no command, and names a port that is taken', async (t) => {
  const server = await startServer({}, [process.execPath, CLI]);
  t.after(server.stop);
  assert.equal((await clientOf(server).http.get('/health')).status, 200);
  const { port } = new URL(server.url);
  await operatorOf({ DATA_DIR: server.dataDir }).isRefused(['serve', '--port', port], new RegExp(`Port ${port} is in use`));
});

it('explains itself, and suggests the command that was meant', async () => {
  const operator = operatorOf({});
  assert.match(await operator.run(['--help']), /set-plan <email> <plan>[^]*DATA_DIR/);
  await operator.isRefused(['bakup'], /Did you mean backup\?/);
  await operator.isRefused(['reset-password', 'a@fair.example', 'a long password'], /too many arguments/);
  await operator.isRefused(['demo', '--contacts', 'many'], /whole number/);
});

onEachDatabase('The commands on accounts', (backend, kind) => {
  const operator = () => operatorOf(backend.storage.env);

  it('creates an account from an email and a password as people type them', async () => {
    const args = ['create-account', ' Mei.Lin@Fair.Example ', '--name', 'Mei Lin; $(true)', '--plan', 'Paid'];
    await operator().run(args, ' two words \r\nignored');
    const { user } = (await clientOf(backend).signIn('mei.lin@fair.example', ' two words ')).data;
    assert.deepEqual([user.displayName, user.plan], ['Mei Lin; $(true)', 'paid']);
  });

  it('refuses a bad or taken email, a short or missing password, and a bad or taken id', async () => {
    const { user } = await signUp(backend);
    await operator().isRefused(['create-account', 'nobody'], /email/, PASSWORD);
    await operator().isRefused(['create-account', user.email], /already an account/, PASSWORD);
    await operator().isRefused(['create-account', newEmail()], /at least 8/, 'short');
    await operator().isRefused(['create-account', newEmail()], /No password/);
    await operator().isRefused(['create-account', newEmail(), '--id', 'a/b'], /16 letters/, PASSWORD);
    await operator().isRefused(['create-account', newEmail(), '--id', user.id], new RegExp(user.email), PASSWORD);
  });

  it('lists an account with its plan, size and id', async () => {
    const owner = await signUp(backend);
    await owner.push(contacts(3));
    const { email, createdAt, id } = owner.user;
    const rows = (await operator().run(['list-accounts'])).split('\n').map((line) => line.split(/ +/));
    const { stored_bytes: bytes } = await backend.services.accounts.find(email);
    assert.ok(bytes > 0);
    assert.deepEqual(
      rows.find(([first]) => first === email),
      [email, 'free', '0', '3', String(bytes), createdAt.slice(0, 10), id],
    );
  });

  it('sets a plan, which releases what a device held over the limit', async () => {
    const owner = await signUp(backend);
    const phone = await (await createDevice(backend)).signIn(owner.user.email);
    await phone.addContact('One too many');
    await owner.push(contacts(25));
    await phone.sync();
    assert.equal((await pullAll(owner)).records.length, 25);

    await operator().run(['set-plan', owner.user.email.toUpperCase(), 'paid']);
    await phone.sync();
    assert.equal((await pullAll(owner)).records.at(-1).payload.name, 'One too many');
    await operator().isRefused(['set-plan', owner.user.email, 'gold'], /free or paid/);
    await operator().isRefused(['set-plan', newEmail(), 'paid'], /no account/);
  });

  it('resets a password, which ends its sessions', async () => {
    const owner = await signUp(backend);
    await operator().run(['reset-password', owner.user.email], 'another password\n');
    assertRefused(await owner.http.get('/me'), 401, 'unauthorized');
    assertRefused(await owner.signIn(owner.user.email), 401, 'wrong_password');
    assert.equal((await owner.signIn(owner.user.email, 'another password')).status, 200);
  });

  it('deletes an account, but not unasked', async () => {
    const [owner, neighbour] = await Promise.all([signUp(backend), signUp(backend)]);
    await Promise.all([owner, neighbour].map(({ push }) => push(contacts(3))));
    await operator().isRefused(['delete-account', owner.user.email], /--yes/, 'DELETE\n');
    await operator().isRefused(['delete-account', newEmail(), '--yes'], /no account/);
    await operator().run(['delete-account', owner.user.email, '--yes']);
    assert.equal((await owner.pull()).data.accountDeleted, true);
    const rows = backend.database.query.selectFrom('records').select('key');
    assert.deepEqual(await rows.where('account_id', '=', owner.user.id).execute(), []);
    assert.equal((await pullAll(neighbour)).records.length, 3);
  });

  it('fills a demo account, and never one that exists', async () => {
    const [, password] = /password +(\S+)/.exec(await operator().run(['demo', '--contacts', '400']));
    const { token } = (await clientOf(backend).signIn('demo@example.com', password)).data;
    const { data } = await clientOf(backend, token).http.get('/export');
    assert.deepEqual([data.exhibition.length, data.contact.length, data.meeting.length], [4, 400, 400]);
    await operator().isRefused(['demo'], /already an account/);
  });

  if (kind === 'PostgreSQL') it('leaves backups to pg_dump', () => operator().isRefused(['backup'], /pg_dump/));
});

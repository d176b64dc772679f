import assert from 'node:assert/strict';
import { it } from 'node:test';
import { SERVER } from './support/phone.js';
import { EMAIL, foreignPage, HOUR, PASSWORD, story } from './support/story.js';

for (const status of [200, 302, 401, 511]) {
  it(
    `takes no acknowledgement or sign-out from a Wi-Fi login page that answers ${status}`,
    story(async ({ phone, time, onServer }) => {
      await phone.add('contact', { name: 'Inês' });
      phone.link = foreignPage(status);
      await phone.engine.start();
      assert.deepEqual(
        [phone.status.error.code, phone.status.lastSyncedAt, phone.statuses()],
        ['foreign_answer', null, ['contact queued']],
      );
      phone.link = null;
      await time.advance(5000);
      assert.equal((await onServer()).contact.length, 1);
    }),
  );
}

it(
  'stops at a 401, and sends all 120 changes after the next sign-in',
  story(async ({ phone, auth, time, onServer }) => {
    await phone.addContacts(120);
    await phone.api.auth.signOut();
    await phone.engine.start();
    await time.advance(HOUR);
    assert.deepEqual([phone.status.error.code, phone.requests.length, phone.pending().length], ['unauthorized', 2, 120]);
    await phone.launch(await auth.signIn({ email: EMAIL, password: PASSWORD }));
    await phone.sync();
    assert.equal((await onServer()).contact.length, 120);
  }),
);

it(
  "neither shows nor uploads one account's data under another",
  story(async ({ phone, auth, session, onServer }) => {
    const other = 'agent@lamps.example';
    await phone.addContacts(2);
    await phone.launch(await auth.signUp({ email: other, password: PASSWORD }));
    await phone.add('contact', { name: 'Theirs' });
    await phone.sync();
    const shown = [];
    phone.account.subscribe(({ records }) => shown.push(...records.map(({ record }) => record.name)));
    await phone.account.loadRecords('contact');
    assert.deepEqual([shown, (await onServer(other)).contact.map(({ name }) => name)], [['Theirs'], ['Theirs']]);
    assert.deepEqual(
      (await phone.database.listAccounts()).map(({ user, unsent }) => [user.email, unsent]),
      [
        [EMAIL, 2],
        [other, 0],
      ],
    );
    await phone.launch(session);
    await phone.sync();
    assert.deepEqual(
      (await onServer()).contact.map(({ name }) => name),
      ['Person 0', 'Person 1'],
    );
  }),
);

it(
  'keeps the same user id on another server apart',
  story(async ({ phone, session }) => {
    await phone.addContacts(2);
    await phone.database.openAccount('https://other.example', session.user);
    assert.deepEqual(
      (await phone.database.listAccounts()).map(({ unsent }) => unsent),
      [2, 0],
    );
  }),
);

it(
  'leaves no row of a removed account',
  story(async ({ phone, sharedContact }) => {
    await phone.edit('contact', await sharedContact(), { notes: 'edited' });
    await phone.database.removeAccount(phone.account.id);
    const filled = Object.entries(phone.backUp().tables).filter(([, rows]) => rows.length);
    assert.deepEqual(
      filled.map(([name]) => name),
      ['device', 'sqlite_sequence'],
    );
  }),
);

it(
  'takes a new card token from a later sign-in, and keeps the plan that it last pulled',
  story(async ({ phone, session }) => {
    const user = { ...session.user, cardToken: 'n'.repeat(22), plan: 'free' };
    assert.deepEqual((await phone.database.openAccount(SERVER, user)).user, { ...user, plan: 'paid' });
  }),
);

// Data that is stranded on a device under another server address or account id.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { cardEdit, withValue } from '#common/cards/ownCard.js';
import { NEW_CARD, OWN_CARD } from '#common/cards/publicCard.js';
import { bringingBack, disputedDeletes, orphansOf } from '#common/review/deletes.js';
import { bringIn } from '#db/copies.js';
import { FAIR, PASSWORD, story } from './support/story.js';

/** Opens the same account as if at a new address, which gives an empty copy of it. Resolves with the old copy. */
async function moveServer(device) {
  const copy = device.account;
  device.exec("UPDATE accounts SET server = 'https://old.example'");
  await device.launch();
  await device.sync();
  return copy;
}

it(
  'carries unsent additions, edits, deletes and drafts to the same account at a new address',
  story(async ({ phone, laptop, sharedContact, syncAll }) => {
    const [edited, deleted, outdated] = [await sharedContact(), await sharedContact(), await sharedContact()];
    const added = await phone.add('contact', { name: 'Unsent' });
    await phone.edit('contact', edited, { notes: 'unsent' });
    await phone.remove('contact', deleted);
    await phone.account.drafts.write('ContactEdit/new', { title: 'Half typed' });
    await laptop.edit('contact', outdated, { notes: 'newer' });
    await laptop.sync();

    const copy = await moveServer(phone);
    assert.deepEqual([phone.get(added), phone.pending()], [undefined, []]);
    await bringIn(phone.account, copy);
    await syncAll();
    assert.deepEqual(
      [laptop.get(added).name, laptop.get(edited).notes, laptop.get(deleted), laptop.get(outdated).notes, laptop.review()],
      ['Unsent', 'unsent', undefined, 'newer', []],
    );
    assert.equal(phone.query('SELECT 1 FROM drafts WHERE account = ?', phone.account.id).length, 1);
  }),
);

it(
  'lets the later edit stand and keeps the other, where the account changed the record too',
  story(async ({ phone, laptop, time, sharedContact, syncAll }) => {
    const [loses, wins] = [await sharedContact(), await sharedContact()];
    await phone.edit('contact', loses, { notes: 'copy, earlier' });
    await laptop.edit('contact', wins, { notes: 'account, earlier' });
    await time.advance(1000);
    await phone.edit('contact', wins, { notes: 'copy, later' });
    await laptop.edit('contact', loses, { notes: 'account, later' });
    await laptop.sync();

    const copy = await moveServer(phone);
    await bringIn(phone.account, copy);
    await syncAll();
    assert.deepEqual([laptop.get(wins).notes, laptop.get(loses).notes], ['copy, later', 'account, later']);
    assert.deepEqual(laptop.notesInReview(), ['account, earlier', 'copy, earlier']);
  }),
);

it(
  'carries all that another account held, with its card, past the limits of the plan and only once',
  story(
    async ({ phone, auth, session, time }) => {
      await phone.add('exhibition', FAIR);
      await phone.sync();
      await phone.launch(await auth.signUp({ email: 'meanwhile@lamps.example', password: PASSWORD }));
      const exhibitionId = await phone.add('exhibition', { ...FAIR, name: 'Ambiente' });
      await phone.add('exhibitor', { exhibitionId, company: 'Lamps' });
      const [secret, now] = [randomUUID(), new Date(time.now()).toISOString()];
      await phone.account.save([cardEdit(NEW_CARD, (card) => withValue(card, 'name', 'Inês'), { now, secret })]);
      const copy = phone.account;

      await phone.launch(session);
      await bringIn(phone.account, copy);
      await bringIn(phone.account, copy);
      await phone.sync();
      assert.deepEqual([phone.statuses(), phone.review()], [['exhibition over_limit', 'exhibitor over_limit'], []]);
      assert.equal(phone.get(OWN_CARD.id).values.name, 'Inês');
      assert.notEqual(phone.get(OWN_CARD.id).secret, secret);
    },
    { plan: 'free' },
  ),
);

it(
  'brings back what the copy held of a show and a contact that the account has deleted',
  story(async ({ phone, laptop, time, sharedContact, syncAll }) => {
    const exhibitionId = await phone.add('exhibition', FAIR);
    const exhibitorId = await phone.add('exhibitor', { exhibitionId, company: 'Lamps' });
    const [contactId, undisputed] = [await sharedContact(), await sharedContact({ name: 'Nobody misses' })];
    await phone.add('meeting', { contactId, discussion: 'at the booth' });
    await syncAll();
    await laptop.remove('exhibition', exhibitionId);
    for (const id of [contactId, undisputed]) await laptop.remove('contact', id);
    await laptop.sync();
    await time.advance(5000);
    await phone.edit('exhibition', exhibitionId, { venue: 'Hall 9' });
    await phone.add('meeting', { contactId, discussion: 'unsent' });

    const copy = await moveServer(phone);
    await bringIn(phone.account, copy);
    await phone.database.removeAccount(copy.id);
    await syncAll();
    const records = laptop.records();
    const [dispute] = disputedDeletes(records, orphansOf(records, 'meeting'));
    await laptop.account.save(bringingBack(records, dispute));
    assert.deepEqual(
      [laptop.get(exhibitorId).company, laptop.get(contactId).name, laptop.count('meeting')],
      ['Lamps', 'Inês', 2],
    );
    assert.doesNotMatch(JSON.stringify(phone.query('SELECT * FROM records')), /Nobody misses/);
  }),
);

it(
  'keeps both drafts where the copy and the account have one of the same form',
  story(async ({ phone }) => {
    const key = 'ContactEdit/new';
    const drafts = () => phone.query('SELECT key, content FROM drafts WHERE account = ? ORDER BY key = ?', phone.account.id, key);
    const titles = () => drafts().map(({ content }) => JSON.parse(content).title);
    await phone.account.drafts.write(key, { title: 'In the copy' });
    const copy = await moveServer(phone);
    await phone.account.drafts.write(key, { title: 'In the account' });
    await bringIn(phone.account, copy);
    await bringIn(phone.account, copy);
    assert.deepEqual(titles(), ['In the copy', 'In the account']);
    await phone.account.drafts.swapIn(drafts()[0].key);
    assert.deepEqual(titles(), ['In the account', 'In the copy']);
  }),
);

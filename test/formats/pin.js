// Writes what this release stores into a new folder, for every later release to open: `node test/formats/pin.js v3`.
import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { json } from 'node:stream/consumers';
import { approvedFields, encodeCard, OWN_CARD } from '#common/cards/publicCard.js';
import { adding, linkEdit } from '#common/records/edits.js';
import { openLocalDatabase } from '#db/index.js';
import { createSyncEngine, systemClock } from '#sync/engine.js';
import { createFakeBackend } from '../support/fakeBackend.js';
import { openNodeSqlite } from '../support/nodeSqlite.js';
import { contact, edited, exhibitor, meeting, product, show } from '../support/samples.js';
import { createAccount } from '../support/seeding.js';
import { readDevice, SERVER } from './pinned.js';

const [version] = process.argv.slice(2);
if (!/^v\d+$/.test(version)) throw new Error('Usage: node test/formats/pin.js v3');
const folder = new URL(`${version}/`, import.meta.url);
// Fails if the folder is there: a released fixture is never rewritten.
mkdirSync(folder);

const backend = await createFakeBackend({ defaultPlan: 'paid' });
const owner = await createAccount({ server: SERVER, adapter: backend.adapter }, 'buyer@lamps.example');
const sqlite = openNodeSqlite();
const database = await openLocalDatabase(sqlite, { clock: systemClock, newId: randomUUID });
const account = await database.openAccount(SERVER, owner.user);
const engine = createSyncEngine({
  account,
  api: owner.api,
  storage: { getItem: async () => account.seen, setItem: async () => {} },
});

const fair = show({ startDate: '2027-04-15', endDate: '2027-04-19' });
const stand = exhibitor(fair, { company: '中山明辉灯饰厂', visitedAt: '2027-04-15T03:00:00.000Z', formerly: 'Minghui Lighting' });
const person = contact(fair, {
  exhibitorId: stand.id,
  emails: ['ines@lamps.example'],
  phones: ['+86 20 5550 0142'],
  tags: ['LED'],
});
const lamp = product(fair, {
  supplierExhibitorId: stand.id,
  price: '2.350',
  currency: 'USD',
  moq: 1000,
  moqUnit: 'pcs',
  terms: 'FOB Shenzhen',
  pricedAt: '2027-04-22T09:00:00.000Z',
  earlierPrices: ['2027-04-15 USD 2.50'],
});
const [purged, leaving] = [contact(fair, { name: 'Deleted and synced' }), contact(fair, { name: 'Deleted offline' })];
const card = {
  values: { name: 'Дина 王 🌱', email: 'buyer@lamps.example', phone: '+49 30 5550 100' },
  visibleKeys: ['name', 'email'],
};

const visit = meeting(person, { discussion: 'Two lines,\n"quoted"', nextAction: 'Ask for a quote', nextActionDue: '2027-04-20' });
await account.save([
  fair,
  stand,
  person,
  visit,
  meeting(person, { contactedAt: '2027-04-21T08:00:00.000Z', how: 'email', discussion: 'Asked for samples' }),
  adding('template', randomUUID(), { name: 'Thanks', subject: 'Our meeting', body: 'Thank you for your time.' }),
  adding('merge', randomUUID(), { entity: 'contact', fromId: randomUUID(), intoId: person.id }),
  lamp,
  linkEdit(person.id, lamp.id),
  purged,
  leaving,
  { ...OWN_CARD, original: null, fields: card },
]);
await engine.syncNow();

await account.save([edited(lamp, { notes: 'The edit that loses' }), { ...edited(purged), remove: true }]);
await owner.seed([edited(lamp, { notes: 'The edit that stands' })]);
await engine.syncNow();

await account.save([
  edited(person, { notes: 'Edited offline' }),
  contact(fair, { name: 'Added offline' }),
  { ...edited(leaving), remove: true },
]);
const route = { name: 'ExhibitorEdit', params: { exhibitionId: fair.id } };
await account.drafts.write(JSON.stringify([route.name, ...Object.entries(route.params)]), {
  route,
  entity: 'exhibitor',
  title: 'Half typed',
  parts: { exhibitor: { typed: { exhibitionId: fair.id, company: 'Half typed', booth: 'C7' } } },
});

const cardFields = approvedFields(card.values, card.visibleKeys);
const expected = {
  session: { server: SERVER, token: owner.token, user: owner.user },
  device: await readDevice(account),
  server: await json(backend.services.exportAccount(await backend.services.accounts.find(owner.email))),
  cardFields,
};
writeFileSync(new URL('expected.json', folder), `${JSON.stringify(expected, null, 2)}\n`);
writeFileSync(new URL('card.txt', folder), encodeCard(owner.user.cardToken, cardFields));
writeFileSync(new URL('device.sqlite', folder), sqlite.database.serialize());
writeFileSync(new URL('server.sqlite', folder), await backend.snapshot());

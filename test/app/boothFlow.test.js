// Each record must land at the booth and the show that the form showed.
import { screen, waitFor } from '@testing-library/react-native';
import { whereMet } from '#common/records/booths.js';
import { contact, daysFromNow, exhibitor, meeting, show } from '../support/samples.js';
import { launchSignedIn, user } from './support/app.js';
import { editPerson } from './support/fair.js';

const [fair, otherFair] = [show(), show({ name: 'HK Fair', startDate: daysFromNow(-90), endDate: daysFromNow(-87) })];
const [alpha, beta] = [exhibitor(fair, { company: 'Alpha' }), exhibitor(fair, { company: 'Beta', booth: 'C3' })];
const AT_ALPHA = 'Hall 4.1, Booth B12 · Canton Fair';

const expectValue = async (label, value) => waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(value));

async function openAlpha() {
  await user.openCard('Canton Fair');
  await user.openCard('Alpha');
}

async function save(noun) {
  await user.tap('Save');
  await user.see(`${noun} saved`);
}

test('after "Next booth", Save leads to the show and not to the booth before', async () => {
  await launchSignedIn({ records: [fair, alpha] });
  await openAlpha();
  await user.tap('Add product');
  await user.fill({ Name: 'Lamp' });
  await user.tap('Next booth');
  await user.fill({ 'Company name': 'Gamma' });
  await user.tap('Next: contact');
  await user.fill({ Name: 'Gina' });
  await save('Contact');
  await screen.findByRole('button', { name: 'Add exhibitor' });
  expect(screen.queryByLabelText('Edit exhibitor', { includeHiddenElements: true })).toBeNull();
});

test.each([
  ['drops the duplicate', {}, null],
  ['hands its notes to the known exhibitor', { Notes: 'About Alfa' }, 'About Alfa'],
])('"Open it" on a known stand %s, and the next form starts empty', async (_outcome, typed, notes) => {
  const app = await launchSignedIn({ records: [fair, alpha] });
  await user.openCard('Canton Fair');
  await user.tap('Add exhibitor');
  await user.fill({ 'Company name': 'Alfa', Hall: '4.1', Booth: 'B12', ...typed });
  await user.tap('Open it');
  if (notes) await user.tap('Add and open');
  await screen.findByLabelText('Edit exhibitor');
  await user.tap('Back');
  await user.tap('Add exhibitor');
  await expectValue('Company name', '');
  expect(app.records('exhibitor')).toMatchObject([{ company: 'Alpha', notes }]);
  expect(app.store.getState().drafts.size).toBe(0);
});

test('"Next booth" offers the next planned one', async () => {
  const app = await launchSignedIn({ records: [fair, alpha, beta] });
  await openAlpha();
  await user.tap('Next booth');
  await user.openCard('Next on your plan Beta');
  await user.fill({ Name: 'Gina' });
  await save('Contact');
  expect(app.records('contact')).toMatchObject([{ company: 'Beta', exhibitorId: beta.id }]);
  expect(app.records('exhibitor')).toHaveLength(2);
});

test('the company and "Where met" follow the booth, until the user writes them', async () => {
  const app = await launchSignedIn({ records: [fair, otherFair, alpha, beta] });
  await openAlpha();
  await user.tap('Add contact');
  await user.openCard('More details');
  await user.tap('Exhibitor: Alpha');
  await user.openCard('Beta');
  await expectValue('Company', 'Beta');
  await expectValue('Where met', 'Hall 4.1, Booth C3 · Canton Fair');
  await user.choose('Exhibition', otherFair.id);
  await expectValue('Where met', 'HK Fair');

  await user.fill({ Name: 'Gina', Company: 'Agency', 'Where met': 'Taxi' });
  await user.choose('Exhibition', fair.id);
  await user.tap('Exhibitor: Alpha');
  await user.openCard('Beta');
  await save('Contact');
  expect(app.records('contact')).toMatchObject([{ company: 'Agency', exhibitorId: beta.id, exhibitionId: fair.id }]);
  expect(app.records('meeting')).toMatchObject([{ place: 'Taxi', exhibitionId: fair.id }]);
});

const AT_OLD_BOOTH = { exhibitionId: fair.id, place: AT_ALPHA };

test.each([
  ['leaves the earlier meeting at its booth', AT_OLD_BOOTH, false, [{ exhibitionId: fair.id, exhibitorId: alpha.id }]],
  ['takes it along if the show was wrong', AT_OLD_BOOTH, true, [{ exhibitionId: otherFair.id, exhibitorId: null, place: null }]],
  [
    'leaves a meeting that was elsewhere',
    { exhibitionId: null, place: 'Office' },
    false,
    [{ exhibitionId: null, place: 'Office' }],
  ],
  ['makes no meeting', null, false, []],
])('giving a contact another show %s', async (_outcome, talk, wasWrong, meetings) => {
  const person = contact(fair, { exhibitorId: alpha.id, company: 'Alpha' });
  const app = await launchSignedIn({ records: [fair, otherFair, alpha, person, ...(talk ? [meeting(person, talk)] : [])] });
  await editPerson();
  await user.choose('Exhibition', otherFair.id);
  if (wasWrong) await user.toggle('It was saved under the wrong show');
  await save('Contact');
  expect(app.records('contact')).toMatchObject([{ exhibitionId: otherFair.id, exhibitorId: null, company: 'Alpha' }]);
  expect(app.records('meeting')).toMatchObject(meetings);
});

test('a person from 1.0.1 follows a corrected booth, a renamed exhibitor and a move to another', async () => {
  const person = contact(fair, { exhibitorId: alpha.id, company: 'Alpha' });
  const app = await launchSignedIn({ records: [fair, alpha, beta, person, meeting(person, AT_OLD_BOOTH)] });
  await openAlpha();
  await user.tap('Edit exhibitor');
  await user.fill({ 'Company name': 'Alpha Lamps', Hall: '5.2', Booth: 'C33' });
  await save('Exhibitor');
  await user.openCard('Inês Silva');
  await user.tap('Edit contact');
  await expectValue('Company', 'Alpha Lamps');
  await expectValue('Where met', 'Hall 5.2, Booth C33 · Canton Fair');
  await user.tap('Exhibitor: Alpha Lamps');
  await user.openCard('Beta');
  await expectValue('Where met', 'Hall 4.1, Booth C3 · Canton Fair');
  await save('Contact');
  expect(app.records('contact')).toMatchObject([{ company: 'Beta', exhibitorId: beta.id }]);
  expect(app.records('meeting')).toMatchObject([{ place: null, exhibitorId: beta.id }]);
});

test('an exhibitor saved under the wrong show moves with its people', async () => {
  const app = await launchSignedIn({ records: [fair, otherFair, alpha, contact(fair, { exhibitorId: alpha.id })] });
  await openAlpha();
  await user.tap('Edit exhibitor');
  await user.choose('Exhibition', otherFair.id);
  await save('Exhibitor');
  expect([...app.records('exhibitor'), ...app.records('contact')]).toMatchObject(Array(2).fill({ exhibitionId: otherFair.id }));
});

test.each([
  ['no show', fair, [''], null],
  ['no show and back', fair, ['', fair.id], fair.id],
  ['another show and back', fair, [otherFair.id, fair.id], fair.id],
  ['the show of their meeting and back', otherFair, [fair.id, otherFair.id], otherFair.id],
])('moving a contact to %s leaves the meeting as it was', async (_move, home, choices, exhibitionId) => {
  const person = contact(home, { exhibitorId: home === fair ? alpha.id : null });
  const app = await launchSignedIn({ records: [fair, otherFair, alpha, person, meeting(person, AT_OLD_BOOTH)] });
  await editPerson();
  for (const choice of choices) await user.choose('Exhibition', choice);
  await save('Contact');
  expect(app.records('contact')).toMatchObject([{ exhibitionId, exhibitorId: exhibitionId && person.fields.exhibitorId }]);
  expect(app.records('meeting').map((one) => whereMet(app.store.getState().records, one))).toEqual([AT_ALPHA]);
});

test('a product whose supplier is cleared is linked to nobody', async () => {
  const app = await launchSignedIn({ records: [fair, alpha] });
  await openAlpha();
  await user.tap('Add contact');
  await user.fill({ Name: 'Gina' });
  await user.tap('Next: product');
  await user.tap('Clear supplier');
  await user.fill({ Name: 'Lamp' });
  await save('Product');
  expect(app.records('contactProduct')).toEqual([]);
});

const DONE_AT = '2027-01-02T10:00:00.000Z';

const FINISHED = { nextAction: 'Send drawings', nextActionDoneAt: DONE_AT };

test.each([
  [
    'stays in the history when new words are typed',
    () => user.fill({ 'Next action': 'Chase' }),
    [FINISHED, { nextAction: 'Chase', nextActionDoneAt: null }],
  ],
  ['opens again by its switch', () => user.toggle('Done: Send drawings'), [{ ...FINISHED, nextActionDoneAt: null }]],
])('a finished action %s', async (_outcome, change, meetings) => {
  const person = contact(fair);
  const talk = meeting(person, { ...FINISHED, nextActionDue: daysFromNow(-5) });
  const app = await launchSignedIn({ records: [fair, person, talk] });
  await editPerson();
  await change();
  await save('Contact');
  expect(app.records('meeting')).toMatchObject(meetings);
});

test('a meeting added during a show starts there', async () => {
  await launchSignedIn({ records: [fair, otherFair, contact(otherFair)] });
  await user.openCard('HK Fair');
  await user.openTab('Contacts');
  await user.openCard('Inês Silva');
  await user.tap('Add meeting');
  await expectValue('Where met', 'Canton Fair');
  await user.choose('Exhibition', otherFair.id);
  await expectValue('Where met', 'HK Fair');
});

test('correcting the hall of an earlier booth does not change the next one’s', async () => {
  await launchSignedIn({ records: [fair, alpha] });
  await user.openCard('Canton Fair');
  await user.tap('Add exhibitor');
  await user.fill({ 'Company name': 'Gamma', Hall: '9' });
  await save('Exhibitor');
  await user.tap('Back');
  await user.openCard('Alpha');
  await user.tap('Edit exhibitor');
  await user.fill({ Hall: '2' });
  await user.tap('Save');
  await user.see('Hall 2, Booth B12');
  await user.tap('Next booth');
  await expectValue('Hall', '9');
});

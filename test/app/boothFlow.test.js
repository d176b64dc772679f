// Each record must land at the booth and the show that the form showed.
import { screen, waitFor } from '@testing-library/react-native';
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

test('a form left for a known stand stays a draft, and the next booth starts empty', async () => {
  const app = await launchSignedIn({ records: [fair, alpha] });
  await user.openCard('Canton Fair');
  await user.tap('Add exhibitor');
  await user.fill({ 'Company name': 'Alfa', Hall: '4.1', Booth: 'B12', Notes: 'About Alfa' });
  await user.tap('Open it');
  await waitFor(() => expect(app.store.getState().drafts.size).toBe(1));
  await user.tap('Next booth');
  await expectValue('Notes', '');
  await user.fill({ 'Company name': 'Delta' });
  await save('Exhibitor');
  expect(app.records('exhibitor').at(-1)).toMatchObject({ company: 'Delta', notes: null });
  expect([...app.store.getState().drafts.values()]).toMatchObject([{ title: 'Alfa' }]);
});

test('the company and "Where met" follow the booth, until the user writes them', async () => {
  const app = await launchSignedIn({ records: [fair, otherFair, alpha, beta] });
  await openAlpha();
  await user.tap('Add contact');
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

test.each([
  [
    'takes along a meeting that was there',
    { exhibitionId: fair.id, place: AT_ALPHA },
    [{ exhibitionId: otherFair.id, place: 'HK Fair' }],
  ],
  ['leaves a meeting that was not', { exhibitionId: null, place: 'Office' }, [{ exhibitionId: null, place: 'Office' }]],
  ['makes no meeting', null, []],
])('moving a contact to another show %s', async (_outcome, talk, meetings) => {
  const person = contact(fair, { exhibitorId: alpha.id, company: 'Alpha' });
  const app = await launchSignedIn({ records: [fair, otherFair, alpha, person, ...(talk ? [meeting(person, talk)] : [])] });
  await editPerson();
  await user.choose('Exhibition', otherFair.id);
  await save('Contact');
  expect(app.records('contact')).toMatchObject([{ exhibitionId: otherFair.id, exhibitorId: null, company: 'Alpha' }]);
  expect(app.records('meeting')).toMatchObject(meetings);
});

test.each([
  ['no show', fair, [''], null],
  ['no show and back', fair, ['', fair.id], fair.id],
  ['another show and back', fair, [otherFair.id, fair.id], fair.id],
  ['the show of their meeting and back', otherFair, [fair.id, otherFair.id], otherFair.id],
])('moving a contact to %s leaves the meeting as it was', async (_move, home, choices, exhibitionId) => {
  const person = contact(home, { exhibitorId: home === fair ? alpha.id : null });
  const talk = { exhibitionId: fair.id, place: AT_ALPHA };
  const app = await launchSignedIn({ records: [fair, otherFair, alpha, person, meeting(person, talk)] });
  await editPerson();
  for (const choice of choices) await user.choose('Exhibition', choice);
  await save('Contact');
  expect(app.records('contact')).toMatchObject([{ exhibitionId, exhibitorId: exhibitionId && person.fields.exhibitorId }]);
  expect(app.records('meeting')).toMatchObject([talk]);
});

test('a person met again keeps all that was typed, and the flow goes on to their product', async () => {
  const known = contact(otherFair, {
    role: 'Assistant Manager',
    emails: ['ali@x.example'],
    phones: ['+86 20 5550 0142'],
    tags: ['OLED'],
  });
  const app = await launchSignedIn({ records: [fair, otherFair, alpha, known] });
  await openAlpha();
  await user.tap('Add contact');
  await user.fill({ Role: 'Manager', Email: 'li@x.example', Phone: '+862055500142', Tags: 'LED' });
  await user.tap('Add a meeting');
  await user.see('Meeting with Inês Silva');
  await user.tap('Next: product');
  await user.fill({ Name: 'Lamp' });
  await save('Product');
  expect(app.records('meeting')).toMatchObject([
    { contactId: known.id, place: AT_ALPHA, discussion: 'Company: Alpha\nRole: Manager\nEmails: li@x.example\nTags: LED' },
  ]);
  expect(app.records('product')).toMatchObject([{ supplierExhibitorId: alpha.id }]);
  expect(app.records('contactProduct')).toMatchObject([{ contactId: known.id }]);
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

test.each([
  ['stays done when its words are corrected', () => user.fill({ 'Next action': 'Send quote' }), DONE_AT],
  ['opens again with a new due date', () => user.tap('Tomorrow'), null],
  ['opens again by its switch', () => user.toggle('Next action done'), null],
])('a finished action %s', async (_outcome, change, nextActionDoneAt) => {
  const person = contact(fair);
  const talk = meeting(person, { nextAction: 'Send qoute', nextActionDue: daysFromNow(-5), nextActionDoneAt: DONE_AT });
  const app = await launchSignedIn({ records: [fair, person, talk] });
  await editPerson();
  await change();
  await save('Contact');
  expect(app.records('meeting')).toMatchObject([{ nextActionDoneAt }]);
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

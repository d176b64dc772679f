import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { toCalendar } from '#common/followUps/calendar.js';
import { messageLink, routesTo } from '#common/followUps/links.js';
import { fillTemplate, listTemplates, PLACEHOLDERS, unknownPlaceholders } from '#common/followUps/templates.js';

const VALUES = {
  name: 'Wu Lei',
  company: 'Minghui Lighting',
  show: 'Canton Fair',
  booth: 'Hall 4.1, Booth B12',
  products: '- Desk lamp (USD 2.35, MOQ 1,000 pcs)',
  'my name': 'Inês Silva',
  'my company': 'Luz Lda',
};

test('the quote template names the person, the show, the booth, the products and the sender', () => {
  const [quote] = listTemplates([]);
  const body = fillTemplate(quote.body, VALUES);
  for (const name of ['name', 'show', 'booth', 'products', 'my name']) assert.ok(body.includes(VALUES[name]), name);
  assert.equal(fillTemplate(quote.subject, VALUES), 'Quote request after Canton Fair');
  assert.equal(
    fillTemplate(quote.body, { name: 'Wu Lei' }),
    'Dear Wu Lei,\n\nCould you send your best quote, with prices by quantity, MOQ, lead time, packing and payment terms?\n\nBest regards',
  );
});

test('whichever values are missing, no shipped template leaves a hole or a placeholder', () => {
  const optional = PLACEHOLDERS.filter((name) => name !== 'name');
  for (let missing = 0; missing < 2 ** optional.length; missing++) {
    const values = {
      ...VALUES,
      ...Object.fromEntries(optional.flatMap((name, bit) => ((missing >> bit) & 1 ? [[name, null]] : []))),
    };
    for (const { subject, body } of listTemplates([])) {
      for (const text of [subject, body].map((part) => fillTemplate(part, values))) {
        assert.match(text, /^\S.*\S$/s);
        assert.doesNotMatch(text, /[{}[\]]|null|undefined|\(\)| [.,]| {2}|:\n\n|\n{3}|\b(at|on|after)[.,]?$/m);
      }
    }
  }
});

test('a missing value takes its brackets or its sentence, and what is filled in is never read again', () => {
  const cases = [
    ['Hi {Name}. We met at {show}. Any news?', 'Hi {show} [x]. Any news?'],
    ['Hi[ from {my company}], see [1].', 'Hi, see [1].'],
    ['您好。我们在{show}见过。请报价。', '您好。请报价。'],
    ['Thanks. We like:\n{products}\nBye', 'Thanks.\nBye'],
    ['Price for {prodcts}? Thanks.{constructor}', ''],
  ];
  for (const [template, text] of cases) assert.equal(fillTemplate(template, { name: '{show} [x]' }), text);
  assert.deepEqual(unknownPlaceholders('{ name } {prodcts}'), ['prodcts']);
});

test("the user's version replaces a shipped template, and a second one from another device is kept beside it", () => {
  const stored = ['b', 'a'].map((id) => ({ id, name: `Mine ${id}`, replaces: 'chase' }));
  assert.deepEqual(
    listTemplates(stored).map(({ key, name }) => `${key}: ${name}`),
    ['quote: Ask for a quote', 'chase: Mine a', 'samples: Ask for samples', 'b: Mine b'],
  );
});

test('any text comes out of a link as it went in, and adds no parameter', () => {
  const text = fc.string({
    unit: fc.oneof(
      fc.constantFrom(...'&=?#%+ \n', '&bcc=x@y.example'),
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
    ),
    minLength: 1,
  });
  const read = (channel, address, message) => {
    const link = new URL(messageLink({ channel, address }, message));
    return [link.pathname, Object.fromEntries(link.searchParams)];
  };
  fc.assert(
    fc.property(text, text, (subject, body) => {
      const mail = { subject: subject.replace(/\s+/g, ' '), body: body.replaceAll('\n', '\r\n') };
      assert.deepEqual(read('mail', 'wu@lamps.example', { subject, body }), ['wu@lamps.example', mail]);
      assert.deepEqual(read('whatsapp', '+8613855500142', { subject, body }), ['/8613855500142', { text: body }]);
      assert.deepEqual(read('sms', '+8613855500142', { subject, body }), ['+8613855500142', { body }]);
    }),
    { seed: 2027, numRuns: 200 },
  );
  assert.match(messageLink({ channel: 'sms', address: '1' }, { body: '\ud83d' }), /%EF%BF%BD$/);
});

test('WhatsApp is offered only for a number whose country is known', () => {
  const channels = (country) =>
    routesTo({ emails: [], phones: ['138 5550 0142', 'ask at the booth'] }, country).map(
      ({ channel, address }) => `${channel} ${address}`,
    );
  assert.deepEqual(channels('CN'), ['whatsapp +8613855500142', 'sms +8613855500142']);
  assert.deepEqual(channels(null), ['sms 13855500142']);
});

test('a calendar event keeps its id when its action moves, rings at nine that day, and holds any text as text', () => {
  const file = (nextActionDue, updatedAt) =>
    toCalendar([{ action: { id: 'a1', nextActionDue, updatedAt }, summary: 'Wu; Lei\rEND:VEVENT', description: '' }]).split(
      '\r\n',
    );
  const [first, moved] = [file('2027-04-20', '2027-04-01T08:00:00.000Z'), file('2027-04-30', '2027-04-02T08:00:00.000Z')];
  const value = (lines, name) => lines.find((line) => line.startsWith(name)).slice(name.length);
  assert.equal(value(first, 'UID:'), value(moved, 'UID:'));
  assert.ok(Number(value(moved, 'SEQUENCE:')) > Number(value(first, 'SEQUENCE:')));
  assert.deepEqual(
    ['DTSTART;VALUE=DATE:', 'DTEND;VALUE=DATE:', 'TRIGGER', 'SUMMARY:'].map((name) => value(moved, name)),
    ['20270430', '20270501', ';RELATED=START:PT9H', 'Wu\\; Lei\\nEND:VEVENT'],
  );
});

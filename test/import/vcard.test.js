import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { ImportRefusal } from '#common/input/importing/refusals.js';
import { readVCards } from '#common/input/vcard.js';
import { vcardText } from '#services/export/vcardText.js';
import { openAccount, typedFields } from './support.js';

const RUNS = Number(process.env.RUNS ?? 300);
const card = (lines, end = '\r\n') => ['BEGIN:VCARD', ...lines, 'END:VCARD', ''].join(end);

const CARDS = {
  'Android’s 2.1, in quoted-printable with soft breaks': [
    card([
      'VERSION:2.1',
      'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=E9=99=88;=E6=99=93=E5=',
      '=B2=9A;;;',
      'TEL;HOME:5550143',
      'TEL;CELL;PREF:5550142',
      'TEL;WORK;FAX:5550144',
      'NOTE;ENCODING=QUOTED-PRINTABLE:One=0D=0ATwo=',
      '',
      'CATEGORIES:My Contacts',
    ]),
    { name: '陈晓岚', phones: ['5550142', '5550143'], notes: 'Fax: 5550144\nOne\nTwo' },
  ],
  'an iPhone’s 3.0, with groups, a photo and doubled line ends': [
    card(
      [
        'VERSION:3.0',
        'N:Silva;Inês;;;',
        'FN:Inês Silva',
        'ORG:Luz\\, Lda.;Compras',
        'item1.EMAIL;type=INTERNET:ines@luz.ex',
        ' ample',
        'item2.URL:https\\://luz.example',
        'item2.X-ABLabel:_$!<HomePage>!$_',
        'ADR;type=WORK:;;Rua Alta 5\\nLoja 2;Porto;;;',
        'PHOTO;ENCODING=b;TYPE=JPEG:AAAA',
        ' BBBB=',
      ],
      '\r\r\n',
    ),
    {
      ...{ name: 'Inês Silva', company: 'Luz, Lda.', emails: ['ines@luz.example'], website: 'https://luz.example' },
      notes: 'Department: Compras\nAddress: Rua Alta 5, Loja 2, Porto',
    },
  ],
  '4.0, with a phone as a link': [
    card([
      'VERSION:4.0',
      'fn:Ada',
      'TEL;VALUE=uri;TYPE="work,voice";X-A="a:b":tel:+1-202-555-0142;ext=8',
      'ROLE:Buyer',
      'CATEGORIES:a,b',
    ]),
    { name: 'Ada', role: 'Buyer', phones: ['+1-202-555-0142 ext. 8'], tags: ['a', 'b'] },
  ],
};
for (const [kind, [text, fields]] of Object.entries(CARDS)) {
  test(`reads ${kind}`, () => assert.deepEqual(readVCards(text).map(typedFields), [fields]));
}

test('whatever a contact holds, its vCard is one card of short lines that reads back the same', () => {
  const words = fc
    .string({ unit: fc.constantFrom(...'ab ,;:\\"=n陈🌱', '\nEND:VCARD\n'), maxLength: 120, size: 'max' })
    .map((text) => `a${text}z`);
  const property = fc.property(words, words, words, (name, company, role) => {
    const person = { name, company, role, emails: ['a@lumo.example'], phones: ['(202) 555-0142,,1#'] };
    const text = vcardText({ ...person, notes: 'Private', tags: ['private'] });
    assert.deepEqual(readVCards(text).map(typedFields), [person]);
    assert.ok(text.split('\r\n').every((line) => Buffer.byteLength(line) <= 75 && line.isWellFormed()));
  });
  fc.assert(property, { seed: 16, numRuns: RUNS });
});

test('a damaged card can be saved or is reported, and never takes the next card with it', async () => {
  const account = await openAccount();
  const junk = fc.oneof(
    fc.constantFrom(
      ...':;=\\",\n\r \0',
      '=\r\n',
      '=FF',
      ';CHARSET=x',
      ';CHARSET=ISO-2022-KR',
      ';QUOTED-PRINTABLE',
      'BEGIN:VCARD\n',
      'x'.repeat(600),
    ),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const damage = fc.array(fc.tuple(fc.nat(400), fc.nat(30), junk), { maxLength: 8 });
  const property = fc.asyncProperty(fc.constantFrom(...Object.values(CARDS)), damage, async ([whole], cuts) => {
    const body = cuts.reduce((text, [at, length, put]) => text.slice(0, at) + put + text.slice(at + length), whole.slice(12));
    try {
      const { edits } = await account.preview(`BEGIN:VCARD\n${body}\n${card(['FN:Next Person'])}`, { encoding: 'utf-8' });
      assert.equal(edits.at(-1).fields.name, 'Next Person');
      await account.phone.account.save(await account.phone.account.save(edits));
    } catch (error) {
      if (!(error instanceof ImportRefusal && /not text/.test(error.message))) throw error;
    }
  });
  await fc.assert(property, { seed: 16, numRuns: RUNS });
});

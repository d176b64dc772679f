// Files as programs and people save them.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { zipSync } from 'fflate';
import { show } from '../support/samples.js';
import { openAccount, typedFields, workbook } from './support.js';

const account = await openAccount([show()]);
const read = async (file, chosen) => (await account.preview(file, chosen)).edits.map(({ fields }) => typedFields(fields));
const refuses = (file, message) => assert.rejects(account.preview(file), { message });
const encoded = (encoding, text) => createMultibyteEncoder(encoding)(text);

const LIST = 'Company,Hall,Booth,Country\nMüller Leuchten,3.10,007,Germany\n"Minghui Co., Ltd.",4,3-1,China\n';
const BOOTHS = [
  { company: 'Müller Leuchten', hall: '3.10', booth: '007', country: 'DE' },
  { company: 'Minghui Co., Ltd.', hall: '4', booth: '3-1', country: 'CN' },
];
const parted = (mark) => LIST.replace(/,(?! )/g, mark);

const SAME_LIST = {
  'as it is': LIST,
  'with a title, semicolons and empty rows': `Spring Fair, 2027\n\n${parted(';').replaceAll('\n', '\r\n;;;\r\n')}`,
  'with a title that is a heading': `Exhibitors\n${LIST}`,
  'with Excel’s separator line': `sep=;\n${parted(';')}`,
  'with its header repeated': `${LIST}Company,Hall,Booth,Country\n`,
  'with a total, copied from a chat': `\`\`\`csv\n${LIST}Total,2\n\`\`\``,
  'in Windows-1252': Buffer.from(LIST, 'latin1'),
  'in UTF-16 with tabs': Buffer.from(`\ufeff${parted('\t')}`, 'utf16le'),
  'with zeros kept from Excel': LIST.replace('007', '="007"'),
  'in German': LIST.replace(/.*/, 'Aussteller,Halle,Stand-Nr.,Land').replace('Germany', 'Deutschland'),
  'in Chinese and GBK': encoded(
    'gbk',
    LIST.replace(/.*/, '公司名称,展馆,展位号,国家').replace('China', '中国').replace('Germany', '德国'),
  ),
  'in two languages': LIST.replace(/.*/, '公司名称 Company,Halle / Hall,Booth No. (new),Country/Region'),
  'whose name is the company': LIST.replace('Company', 'name'),
  'with hall and booth in one column':
    'Exhibitor;Hall/Booth;Country\nMüller Leuchten;Hall 3.10, Booth 007;DEU\nMinghui Co., Ltd.;Halle 4 Stand 3-1;P.R. China',
  'on the second sheet of an .xlsx, as formatted numbers': workbook({
    Cover: [['Spring Fair']],
    List: [
      ['Company', 'Hall', 'Booth', 'Country'],
      ['Müller Leuchten', { stored: '3.1000000000000001', format: '0.00' }, { stored: 7, format: '000' }, 'Germany'],
      ['Minghui Co., Ltd.', { stored: '3.9999999999999996' }, '3-1', 'China'],
    ],
  }),
};
for (const [how, file] of Object.entries(SAME_LIST)) {
  test(`an exhibitor list ${how}`, async () => assert.deepEqual(await read(file), BOOTHS));
}

const OUTLOOK_REST = ','.repeat(60);
const ADDRESS_BOOKS = {
  Google: [
    'First Name,Middle Name,Last Name,File As,Organization Name,Organization Title,Labels,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value,Address 1 - Formatted\n' +
      'Jörg,,Weiß,"Weiß, Jörg",Lumo,Buyer,Lamps ::: * myContacts,* Work,j@lumo.example ::: jw@lumo.example,Mobile,020 5550 0142,Work Fax,020 5550 0143,"Am Kai 5\nKiel"',
    {
      emails: ['j@lumo.example', 'jw@lumo.example'],
      tags: ['Lamps'],
      notes: 'Fax: 020 5550 0143\nAddress 1 - Formatted: Am Kai 5\nKiel',
    },
  ],
  Outlook: [
    `Title,First Name,Last Name,Company,Job Title,Business Fax,Business Phone,E-mail Address,E-mail Type,E-mail Display Name,Birthday,Gender,Priority,Categories${OUTLOOK_REST}\n` +
      'Dr.,Jörg,Weiß,Lumo,Buyer,020 5550 0143,020 5550 0142,j@lumo.example,SMTP,Jörg (j@lumo.example),0/0/00,Unspecified,Normal,Lamps;Kiel',
    { tags: ['Lamps', 'Kiel'], notes: 'Title: Dr.\nBusiness Fax: 020 5550 0143' },
  ],
  'German Outlook': [
    Buffer.from(
      `Vorname,Nachname,Firma,Position,Telefon geschäftlich,E-Mail-Adresse,E-Mail: Angezeigter Name,Geburtstag,Privat${OUTLOOK_REST}\n` +
        'Jörg,Weiß,Lumo,Buyer,020 5550 0142,j@lumo.example,Jörg,0.0.00,Aus',
      'latin1',
    ),
  ],
  'Chinese Outlook': [
    encoded('gbk', '名,姓,单位,职务,移动电话,电子邮件地址,电子邮件类型\n晓岚,陈,Lumo,Buyer,020 5550 0142,j@lumo.example,SMTP'),
    { name: '陈晓岚' },
  ],
  LinkedIn: [
    'Notes:\n"Some addresses, you may notice, are missing."\n\nFirst Name,Last Name,URL,Email Address,Company,Position,Connected On\n' +
      'Jörg,Weiß,https://people.example/jw,j@lumo.example,Lumo,Buyer,15 Jan 2026',
    { phones: undefined, website: 'https://people.example/jw', notes: 'Connected On: 15 Jan 2026' },
  ],
  'a card scanner': [
    'Name,First Name,Last Name,Company1,Job Title1,Company2,Mobile1,Fax1,Email1\nJörg Weiß,Jörg,Weiß,Lumo,Buyer,Lux,020 5550 0142,,j@lumo.example',
    { notes: 'Company2: Lux' },
  ],
  'a German list, where Name is the surname': [
    'Name;Vorname;Firma;Funktion;Tel.;E-Mail\nWeiß;Jörg;Lumo;Buyer;020 5550 0142;j@lumo.example',
  ],
  'a vCard in Shift-JIS': [
    encoded(
      'shift_jis',
      'BEGIN:VCARD\nN;CHARSET=SHIFT_JIS:山田;花子\nORG:Lumo\nTITLE:Buyer\nTEL:020 5550 0142\nEMAIL:j@lumo.example\nEND:VCARD',
    ),
    { name: '山田花子' },
  ],
};
for (const [program, [file, differences]] of Object.entries(ADDRESS_BOOKS)) {
  test(`contacts from ${program} need no mapping`, async () => {
    const person = { name: 'Jörg Weiß', company: 'Lumo', role: 'Buyer', emails: ['j@lumo.example'], phones: ['020 5550 0142'] };
    assert.deepEqual(await read(file), [typedFields({ ...person, ...differences })]);
  });
}

test('rows without a header are all data, and their columns can be named', async () => {
  const file = 'Lumo\tHall 4\tBooth 12\twww.lumo.example\nLux\tHall 5\tBooth 13';
  assert.equal((await account.preview(file)).isHeaderKnown, false);
  assert.deepEqual(await read(file, { entity: 'exhibitor', meanings: { 2: 'skip' } }), [
    { company: 'Lumo', hall: 'Hall 4', website: 'www.lumo.example' },
    { company: 'Lux', hall: 'Hall 5' },
  ]);
  assert.deepEqual(await read('Société;Produits\nLumo;Lampes', { entity: 'exhibitor', startsWithHeader: true }), [
    { company: 'Lumo', notes: 'Produits: Lampes' },
  ]);
});

test('a plain list of companies keeps its commas', async () => {
  const names = ['Minghui Co., Ltd.', 'Brightway Co., Ltd.', 'Lux, Inc.'];
  for (const header of [[], ['Company']]) {
    assert.deepEqual(
      await read([...header, ...names].join('\n'), { entity: 'exhibitor' }),
      names.map((company) => ({ company })),
    );
  }
});

test('one accent in English text is read as UTF-8', async () => {
  const company = 'Lumière and the rest of the things that the company has in the hall';
  assert.deepEqual(await read(`Company\n${company}`), [{ company }]);
});

test('the encoding can be chosen', async () => {
  const file = Buffer.from('Company\nLumo', 'utf16le');
  await refuses(file, /Choose another, such as UTF-16/);
  assert.deepEqual(await read(file, { encoding: 'utf-16le' }), [{ company: 'Lumo' }]);
});

test('a file that cannot be read is refused with its cause', async () => {
  await refuses('', /no rows/);
  await refuses('Company,Booth\n', /no rows under the header/);
  await refuses('Company,Booth\nLumo,1\n"Lux,2\nNox,3', /Row 3 has a quotation mark/);
  await refuses('%PDF-1.7', /a PDF/);
  await refuses(Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old \.xls/);
  await refuses(workbook({ List: [['Company']] }).subarray(0, 200), /damaged/);
  await refuses(zipSync({ 'list.csv': Buffer.from(LIST) }), /unpack it/);
});

test('past a limit a file is refused, also when a ZIP lies about its size', async () => {
  await refuses(Buffer.alloc(25_000_001, 'a'), /larger than 25 MB/);
  await refuses(`Company\n${'Lumo\n'.repeat(50_001)}`, /more than 50,000 rows/);
  await refuses(workbook({ List: [[{ stored: 1, at: 'XFD1' }]] }), /more than 500 columns/);
  await refuses(workbook({ List: [[{ stored: 1, at: 'A1048576' }]] }), /more than 50,000 rows/);

  const bomb = Buffer.from(zipSync({ 'exhibition.json': Buffer.alloc(30_000_000, ' ') }, { level: 1 }));
  bomb.writeUInt32LE(100, 22);
  bomb.writeUInt32LE(100, bomb.lastIndexOf('PK\x01\x02') + 24);
  await refuses(bomb, /larger than 25 MB once unzipped/);
});

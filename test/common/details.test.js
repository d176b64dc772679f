import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { readDetails } from '#common/input/details.js';

const filled = (text) => Object.fromEntries(Object.entries(readDetails(text)).filter(([, value]) => value?.length));

test('a card in two languages gives the Latin names, and keeps the rest as notes', () => {
  const card = `ZHONGSHAN MINGHUI LIGHTING CO., LTD.
    中山市明辉灯饰有限公司
    王丽 Lily Wang
    Sales Manager
    Mob/WhatsApp: +86 138 5550 0142
    Tel: 0760-5550 0143  Fax: 0760-5550 0144
    E-mail: lily@minghui.example
    Add: No. 8 Xinxing Road, Zhongshan 528421
    www.minghui.example`;
  assert.deepEqual(filled(card), {
    name: 'Lily Wang',
    company: 'ZHONGSHAN MINGHUI LIGHTING CO., LTD.',
    role: 'Sales Manager',
    emails: ['lily@minghui.example'],
    phones: ['+86 138 5550 0142', '0760-5550 0143'],
    handle: '+86 138 5550 0142',
    website: 'www.minghui.example',
    notes: '中山市明辉灯饰有限公司\n王丽\nFax: 0760-5550 0144\nAdd: No. 8 Xinxing Road, Zhongshan 528421',
  });
});

test('a Chinese card is read, spaced name and all', () => {
  const { notes, ...placed } = filled(
    '陈 建 国 总经理\n佛山市宏达家具厂\n手机：13955500142（微信同号）\n电话：0757-55500143 转801 传真：0757-55500144',
  );
  assert.deepEqual(placed, {
    name: '陈建国',
    company: '佛山市宏达家具厂',
    role: '总经理',
    phones: ['13955500142', '0757-55500143 转801'],
    handle: '13955500142',
  });
  assert.equal(notes, '传真:0757-55500144');
});

test('a signature is read without its greeting', () => {
  assert.deepEqual(filled('Best regards,\r\n\r\nAna Reis, Export Manager at Lumo Lda\r\nT +351 21 555 0142 | ana@lumo.example'), {
    name: 'Ana Reis',
    company: 'Lumo Lda',
    role: 'Export Manager',
    emails: ['ana@lumo.example'],
    phones: ['+351 21 555 0142'],
  });
});

test('a postcode is no phone, and two numbers side by side are two', () => {
  assert.deepEqual(readDetails('Springfield, IL 62704-1234\n13855500142 13955500143').phones, ['13855500142', '13955500143']);
});

test('a MECARD, a vCard and a chat link are read', () => {
  const person = { name: 'Ana Reis', company: 'Lumo; Lda', phones: ['+351215550142'] };
  assert.deepEqual(filled('MECARD:N:Reis,Ana;ORG:Lumo\\; Lda;TEL:+351215550142;;'), person);
  assert.deepEqual(filled('BEGIN:VCARD\nVERSION:3.0\nFN:Ana Reis\nORG:Lumo\\; Lda\nTEL:+351215550142\nEND:VCARD'), person);
  for (const handle of ['https://wa.me/8613855500142', 'https://u.wechat.com/AbC-12'])
    assert.deepEqual(filled(handle), { handle });
});

test('too much text is refused, and no other text throws', () => {
  assert.throws(() => readDetails('x'.repeat(10_001)), /at most 10,000 characters/);
  const piece = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('Tel:', '\n', '@', '+86 138', '王', 'MECARD:', ' CEO, '));
  fc.assert(
    fc.property(fc.array(piece), (pieces) => Array.isArray(readDetails(pieces.join('')).phones)),
    { seed: 7, numRuns: 300 },
  );
});

test('an initial in an address is no label, and a fax or a tax number is no phone', () => {
  const { emails, phones } = readDetails(
    'm.chen@lamps.example\nEmail: p.li@lamps.example\n传 真：020-55500142\nVAT GB 555 0159 11',
  );
  assert.deepEqual([emails, phones], [['m.chen@lamps.example', 'p.li@lamps.example'], []]);
});

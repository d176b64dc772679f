import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { telLink } from '#common/followUps/links.js';
import { readPrice } from '#common/input/numbers.js';
import { fromTyped, toTyped } from '#common/input/typedInput.js';

const SHOW = '3b241101-e2bb-4255-8caf-4136c566a962';
const read = (entity, start, typed) => fromTyped(entity, { ...toTyped(entity, start), ...typed });
const product = (typed) => read('product', { exhibitionId: SHOW, name: 'Lamp', currency: 'USD' }, typed);
const contact = (typed) => read('contact', { name: 'Inês' }, typed);

test('a price is read in any convention and keeps its digits', () => {
  const cases = {
    '2,35': '2.35',
    2.35: '2.35',
    '1.234,50': '1234.50',
    '1 234.50': '1234.50',
    '1,234.50': '1234.50',
    '1\u202f234,5': '1234.5',
    "1'234.50": '1234.50',
    '1,234,567': '1234567',
    '1.234.567': '1234567',
    '1,00,000.00': '100000.00',
    '２．３５': '2.35',
    '2。35': '2.35',
    '٢٫٣٥': '2.35',
    '.5': '0.5',
    '5.': '5',
    ' 0 ': '0',
    '0,125': '0.125',
    '1234,567': '1234.567',
    '1 250': '1250',
    '0.10': '0.10',
    '$2.35': '2.35',
    '2.35 usd': '2.35',
    'USD 1,250.00': '1250.00',
  };
  for (const [typed, value] of Object.entries(cases)) assert.deepEqual(readPrice(typed, 'USD'), { value }, typed);
});

test('a price that reads two ways gives both', () => {
  assert.deepEqual(readPrice('1,250', 'USD'), { value: '1250', other: '1.250' });
  assert.deepEqual(readPrice('1.250', 'USD'), { value: '1.250', other: '1250' });
});

test('a price may carry any usual name of its own currency, and of no other', () => {
  const cases = [
    ['US$2.35', 'USD', '2.35'],
    ['$.50', 'USD', '0.50'],
    ['Fr.12', 'CHF', '12'],
    ['kr.12', 'SEK', '12'],
    ['1.000,- €', 'EUR', '1000'],
    ['RMB 12', 'CNY', '12'],
    ['12元', 'CNY', '12'],
    ['￥12', 'CNY', '12'],
    ['12,50 zł', 'PLN', '12.50'],
    ['12 kr.', 'DKK', '12'],
    ['120 Kč', 'CZK', '120'],
    ['12,- €', 'EUR', '12'],
    ['12.–', 'CHF', '12'],
    ['HK$ 8', 'HKD', '8'],
    ['Rs. 50', 'INR', '50'],
    ['Rs.50', 'INR', '50'],
  ];
  for (const [typed, currency, value] of cases) {
    assert.deepEqual(readPrice(typed, currency), { value }, typed);
    if (/[^\d.–]/.test(typed)) assert.match(readPrice(typed, 'GBP').error, /choose its currency/, typed);
  }
});

test('in a currency priced in thousands, a point groups digits', () => {
  assert.deepEqual(readPrice('25.000', 'VND'), { value: '25000', other: '25' });
  assert.deepEqual(readPrice('Rp 10.000', 'IDR'), { value: '10000', other: '10' });
  assert.deepEqual(readPrice('1.500', 'JPY'), { value: '1500', other: '1.5' });
});

test('a price that cannot be read is refused with its cause', () => {
  for (const price of ['-1', '1,2,3', '1.2.3', '12,34.5', '1 23', '.', 'cheap', 'USD.50', '1,50,-', '1e3', '9'.repeat(16)])
    assert.ok(product({ price }).errors.price, price);
  assert.match(product({ price: '€2.35' }).errors.price, /without “€”/);
  assert.match(product({ price: '45 cents' }).errors.price, /without “cents”/);
  assert.deepEqual(product({ price: '0', currency: '' }).errors, { currency: 'Choose a currency for the price.' });
});

test('every stored price reads back as itself', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{1,15}(\.\d{1,10})?$/), (price) => product({ price }).fields.price === price),
    { seed: 1, numRuns: 2000 },
  );
});

test('an MOQ is a whole number, with or without separators', () => {
  for (const moq of ['1,000', '1.000', '１０００', '1 000', ' 1000 ', '١٠٠٠'])
    assert.equal(product({ moq }).fields.moq, 1000, moq);
  for (const moq of ['0', '-5', '1.5', '2,50', '9'.repeat(20)])
    assert.match(product({ moq }).errors.moq, /whole number of 1 or more/, moq);
  assert.equal(product({ moq: '500 PCS', moqUnit: 'pcs' }).fields.moq, 500);
  assert.equal(product({ moq: '500 m²', moqUnit: 'm²' }).fields.moq, 500);
  assert.equal(product({ moq: '1,000 pcs.', moqUnit: 'pcs' }).fields.moq, 1000);
  assert.match(product({ moq: '2 pallets', moqUnit: 'pcs' }).errors.moq, /without “pallets”/);
  assert.equal(product({ moq: ' ' }).fields.moq, null);
});

test('a year of two digits is one of this century, and another short one is refused', () => {
  const show = (startDate) => read('exhibition', { name: 'Fair', endDate: '2027-04-22' }, { startDate });
  assert.deepEqual([show('0027-04-20').fields.startDate, show('0027-04-20').errors], ['2027-04-20', null]);
  assert.match(show('0202-04-20').errors.startDate, /four digits/);
});

test('emails are trimmed, and pasted lists are split', () => {
  const emails = (...typed) => contact({ emails: typed }).fields.emails;
  assert.deepEqual(emails(" n.o'dowd+fair@lamps.example "), ["n.o'dowd+fair@lamps.example"]);
  assert.deepEqual(emails('a@x.example; b@x.example c@x.example', '', 'a@x.example'), [
    'a@x.example',
    'b@x.example',
    'c@x.example',
  ]);
  assert.deepEqual(emails('Amy Chen <amy@x.example>', 'mailto:leo@x.example', 'ｍｅｉ＠x。example'), [
    'amy@x.example',
    'leo@x.example',
    'mei@x.example',
  ]);
  for (const bad of ['amy', 'amy@x', 'amy chen@x.example', 'a@@x.example', 'a@x..example'])
    assert.match(contact({ emails: [bad] }).errors.emails, /not an email address/, bad);
});

test('every address is taken whole out of pasted text', () => {
  const [one, two] = [['a@x.cn'], ['a@x.cn', 'b@x.cn']];
  const cases = {
    'Li <a@x.cn> Wu <b@x.cn>': two,
    'Li <a@x.cn>\nWu <b@x.cn>': two,
    'a@x.cn Wu<b@x.cn>': two,
    '"Wei, Li" <a@x.cn>; "Wu, Mei" <b@x.cn>': two,
    'a@x.cn / b@x.cn': two,
    'a@x.cn/b@x.cn': two,
    'Email: a@x.cn Sales: b@x.cn': two,
    'E-mail:a@x.cn': one,
    '邮箱：a@x.cn': one,
    '(a@x.cn)': one,
    'Li Wei (a@x.cn)': one,
    '"a@x.cn"': one,
    'a@x.cn.': one,
    'mailto:a@x.cn?subject=Hi': one,
    'Li <mailto:a@x.cn>': one,
    'a @ x.cn': one,
    'Li Wei | Acme <a@x.cn>': one,
    'Li @ Acme <a@x.cn>': one,
    'Li < a@x.cn >': one,
    'a@x.cn | b@x.cn': two,
    '13800138000@x.cn': ['13800138000@x.cn'],
  };
  for (const [typed, emails] of Object.entries(cases)) {
    const { fields, errors } = contact({ emails: [typed] });
    assert.deepEqual([fields.emails, errors], [emails, null], typed);
  }
  for (const typed of ['a.x.cn, Wu <b@x.cn>', 'a@x.cn b.x.cn', 'Email: a.x.cn'])
    assert.match(contact({ emails: [typed] }).errors.emails, /\.x\.cn” is not an email address/, typed);
});

test('a phone or a bad address beside an email is refused and not dropped', () => {
  for (const typed of ['Li <a@x.cn> 138 0013 8000', 'Tel 13800138000 Email: a@x.cn', 'Li <a@x>', 'Li <a@x> Wu <b@x.cn>'])
    assert.match(contact({ emails: [typed] }).errors.emails, /is not an email address/, typed);
});

test('what a record already holds is never read again', () => {
  const person = {
    name: 'Li  Wei',
    emails: ['li@x.cn/wang', 'E-mail:a@x.cn'],
    phones: ['13800138000 13900139000', '020 5550 0142, 139 0000 1111'],
  };
  const edited = fromTyped('contact', { ...toTyped('contact', person), phones: [...person.phones, '101 '] }, person);
  assert.deepEqual(
    [edited.errors, edited.fields.name, edited.fields.emails, edited.fields.phones],
    [null, person.name, person.emails, [...person.phones, '101']],
  );
  const lamp = { price: '25.000', currency: 'USD' };
  assert.equal(fromTyped('product', { ...toTyped('product', lamp), currency: 'VND' }, lamp).fields.price, '25.000');
});

test('an extension stays with its number, and numbers pasted from two lines are parted or refused', () => {
  const whole = [
    '+86 20 5550 0142, ext. 12',
    '020 5550 0142,12',
    '0086-0755-5550 0142-8012',
    '+86 20 5550 0142/0143/0144',
    '020 5550 0142 Ext: 12',
    '+86 755 8888 6666 (8001)',
    '+86 755 8888 6666 8001',
    '+86 138 0013 8000 (+WhatsApp)',
    '+55 11 99999-8888 | WhatsApp',
    'Tel 1 +86 20 8888 6666',
    '+90 212 555 12 34 - 35 - 36',
    '+49 (0)89 123456789 (8.00-17.00)',
  ];
  const cases = {
    ...Object.fromEntries(whole.map((phone) => [phone, [phone]])),
    '+86 20 5550 0142 +86 139 0000 1111': ['+86 20 5550 0142', '+86 139 0000 1111'],
    '020 5550 0142, 转 12, 139 0000 1111': ['020 5550 0142, 转 12', '139 0000 1111'],
    'Tel: 020 5550 0142 Fax: 020 5550 0143': ['020 5550 0142', 'Fax: 020 5550 0143'],
  };
  for (const [typed, phones] of Object.entries(cases)) {
    const { fields, errors } = contact({ phones: [typed] });
    assert.deepEqual([fields.phones, errors], [phones, null], typed);
  }
  for (const phone of ['+86 20 5550 0142, ext. 12', '+86 20 5550 0142/0143', '+86 20 55500142/0143/0144'])
    assert.equal(telLink(phone), 'tel:+862055500142');
  assert.equal(telLink('+49 33203/12345'), 'tel:+493320312345');
  assert.match(contact({ phones: ['020 5550 0142 139 0000 1111'] }).errors.phones, /Put a comma between two/);
});

test('tags that differ in case, width or spacing are one tag', () => {
  assert.deepEqual(contact({ tags: ['LED', 'led ', 'ＬＥＤ, audit  ok', 'Audit OK', ' '] }).fields.tags, ['LED', 'audit ok']);
});

test('phones lose the invisible marks that a contacts app copies with them', () => {
  assert.deepEqual(contact({ phones: ['\u202a+86 20 5550 0142\u202c', 'tel:０２０'] }).fields.phones, [
    '+86 20 5550 0142',
    '020',
  ]);
});

test('text past a limit is refused under its own field', () => {
  assert.equal(contact({ name: 'x'.repeat(500), notes: 'x'.repeat(20_000) }).errors, null);
  assert.deepEqual(
    contact({ name: 'x'.repeat(501), notes: 'x'.repeat(20_001), tags: Array.from({ length: 51 }, (_none, n) => `t${n}`) }).errors,
    { name: 'Use at most 500 characters.', notes: 'Use at most 20,000 characters.', tags: 'Use at most 50.' },
  );
  assert.deepEqual(contact({ name: ' \u3000 ' }).errors, { name: 'This is required.' });
});

test('whatever is typed gives fields or errors, and never throws', () => {
  const text = fc.string({ unit: 'binary' });
  fc.assert(
    fc.property(text, text, (one, other) => {
      assert.ok(product({ name: one, price: other, moq: other }).fields);
      assert.ok(contact({ name: one, emails: [other], phones: [other], tags: [one, other] }).fields);
    }),
    { seed: 2, numRuns: 1000 },
  );
});

test('a slash parts two phone numbers, but not one', () => {
  const phones = (typed) => contact({ phones: [typed] }).fields.phones;
  assert.deepEqual(phones('139 0000 1111 / 020 5550 0142'), ['139 0000 1111', '020 5550 0142']);
  for (const one of ['030/5550100', '+49 30/555/0100']) assert.deepEqual(phones(one), [one]);
  assert.equal(telLink('139 0000 1111/020 5550 0142'), 'tel:13900001111');
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { splitEmails } from '#common/input/emails.js';
import { dialled, phoneDigits, phoneKey, splitPhones } from '#common/input/phones.js';
import { fold } from '#common/text.js';

test('a number is dialled whole, without its trunk zero, label or extension', () => {
  const cases = {
    '+86 (020) 5550 0142': '+862055500142',
    '0049 (0)30 5550142': '+49305550142',
    '+39 02 5550 0142': '+390255500142',
    '03ー5550ー0142': '0355500142',
    '03−5550−0142': '0355500142',
    'Tel 1: +86 20 5550 0142': '+862055500142',
    'Tel2. 020 5550 0142': '02055500142',
    'Tel 1 +86 20 5550 0142': '+862055500142',
    '+86-20-55500142-808': '+862055500142',
    '+86 755 8888 6666 (8001)': '+8675588886666',
    '+49 30 5550142-808': '+49305550142808',
    '(202) 555-0142,,,001#': '2025550142',
    'جوال +971 50 555 0143': '+971505550143',
    '138 5550 0142 (WeChat)': '13855500142',
  };
  for (const [typed, number] of Object.entries(cases)) assert.equal(dialled(typed), number, typed);
});

test('nothing is dialled where only a part would be', () => {
  for (const typed of ['1-800-FLOWERS', '1-800-555-HELP', '*21*5550142#', 'ask at the booth', ''])
    assert.equal(dialled(typed), '', typed);
});

test('a number with no country code is read in the country where it was noted, if it can be one of there', () => {
  assert.equal(dialled('020 5550 0142', 'CN'), '+862055500142');
  assert.equal(dialled('020-55500142-808', 'CN'), '+862055500142');
  assert.equal(dialled('03ー5550ー0142', 'JP'), '+81355500142');
  assert.equal(dialled('0049 30 5550142', 'US'), '+49305550142');
  assert.equal(dialled('5550 0142', 'US'), '55500142');
  assert.equal(dialled('020 5550 0142', 'XX'), '02055500142');
});

test('pauses stay with their number', () => {
  assert.deepEqual(splitPhones('(202) 555-0142,,,001#, 139 0000 1111'), ['(202) 555-0142,,,001#', '139 0000 1111']);
});

test('one line has one key, and another line or extension has another', () => {
  assert.equal(phoneKey('+86 138 5550 0142'), phoneKey('138-5550-0142'));
  assert.equal(phoneKey('+86 20 5550 0142 ext. 801'), phoneKey('+86-20-55500142-801'));
  assert.notEqual(phoneKey('159 5550 0142'), phoneKey('138 5550 0142'));
  assert.notEqual(phoneKey('020 5550 0142 ext. 801'), phoneKey('020 5550 0142 转802'));
  assert.equal(phoneDigits('+86 (020) 5550 0142, ext. 12'), '2055500142');
});

test('an email loses a remark after it, and its apostrophe is a straight one', () => {
  assert.deepEqual(splitEmails('wu@lamps.example（销售）'), ['wu@lamps.example']);
  assert.deepEqual(splitEmails('wu@lamps.example (sales), li@lamps.example'), ['wu@lamps.example', 'li@lamps.example']);
  for (const remark of ['(销售1部)', '【销售】'])
    assert.deepEqual(splitEmails(`wu@lamps.example${remark}`), ['wu@lamps.example']);
  assert.deepEqual(splitEmails('n.o’dowd@lamps.example'), ["n.o'dowd@lamps.example"]);
});

test('kana and Thai marks tell words apart, and accents do not', () => {
  assert.notEqual(fold('ペンチ'), fold('ベンチ'));
  assert.ok(!fold('ベンチ').includes(fold('ヘ')));
  assert.notEqual(fold('ข้าว'), fold('ขาว'));
  assert.deepEqual([fold('ﾍﾟﾝﾁ'), fold('Inês')], [fold('ぺんち'), 'ines']);
});

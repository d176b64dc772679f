import assert from 'node:assert/strict';
import { test } from 'node:test';
import { websiteLink } from '#common/input/websites.js';

test('a website opens on the web, and never by another scheme', () => {
  for (const [typed, link] of [
    ['lamps.example', 'https://lamps.example'],
    [' www.lamps.example/en?a=1 ', 'https://www.lamps.example/en?a=1'],
    ['HTTP://lamps.example:8080', 'http://lamps.example:8080'],
    ['ｌａｍｐｓ．example', 'https://lamps.example'],
    ['灯饰.中国', 'https://灯饰.中国'],
  ])
    assert.equal(websiteLink(typed), link);
  for (const typed of [
    'javascript:alert(1)//a.b',
    'file:///etc/a.txt',
    'tel:1.2',
    'ftp://a.example',
    'li@a.example',
    'on Alibaba',
  ])
    assert.equal(websiteLink(typed), null, typed);
});

import { cleanSecret, isHomeHost, parseAddress, redact } from '@consort/engine/net';
import { expect, test } from 'vitest';

test.each([
  [' test-key-7Q2M\n', { secret: 'test-key-7Q2M' }],
  ['test-key-7Q2M\u200b', { secret: 'test-key-7Q2M' }],
  ['test-key\n-7Q2M', { problem: 'line_break' }],
  ['密钥：test-key-7Q2M', { problem: 'not_ascii' }],
  ['Bearer test-key', { problem: 'space' }],
  ['\u200b ', { problem: 'empty' }],
])('field case 14: a pasted key %j is cleaned or explained', (pasted, expected) => {
  expect(cleanSecret(pasted)).toEqual(expected);
});

test.each([
  [
    ' https://llm.example/api/v4/ ',
    { baseUrl: 'https://llm.example/api/v4', schemeProposed: false, exposed: false },
  ],
  ['nas.local:11434', { baseUrl: 'http://nas.local:11434', schemeProposed: true, exposed: false }],
  ['llm.example', { baseUrl: 'https://llm.example', schemeProposed: true }],
  ['http://llm.example', { exposed: true }],
  ['ftp://llm.example', { problem: 'scheme' }],
  ['https://me:pw@llm.example', { problem: 'credentials' }],
  ['two words', { problem: 'malformed' }],
])('the address %j is read as typed', (typed, expected) => {
  expect(parseAddress(typed)).toMatchObject(expected);
});

test("only the user's own networks count as home", () => {
  const home = [
    'localhost',
    'nas',
    'a.lan',
    'a.home.arpa',
    '127.0.0.1',
    '172.31.0.9',
    '100.64.0.1',
    '[::1]',
    '[fd7a::1]',
  ];
  const away = [
    'a.example',
    '10.0.0.1.example',
    '172.32.0.1',
    '100.128.0.1',
    '[2001:db8::1]',
    'local.example',
  ];
  expect([...home, ...away].filter(isHomeHost)).toEqual(home);
});

test('a key and its starred echo are removed, and ordinary text is not', () => {
  const key = 'sk-proj-abcdef7Q2M';
  expect(redact(`Bad key ${key}, seen as sk-proj-****7Q2M. ***Sorry***`, [key])).toBe(
    'Bad key [hidden], seen as [hidden]. ***Sorry***',
  );
});

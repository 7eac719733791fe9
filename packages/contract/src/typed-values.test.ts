import fc from 'fast-check';
import { expect, test } from 'vitest';
import { accountNumber, bsb } from './banking';
import { formatCents, parseAmount } from './money';
import { parseTagCode, parseTagUid } from './tag-identity';
import { pin, tagName } from './tags';

test.each([
  ['19.99', 1999],
  ['12,50', 1250],
  ['12,5', 1250],
  ['1,000', 100_000],
  ['1 000', 100_000],
  ['1,000.50', 100_050],
  ['$20', 2000],
  [' AUD 20 ', 2000],
  ['A$7.', 700],
  ['.5', 50],
  ['２０', 2000],
  ['0.29', 29],
])('the amount %j is %i cents', (typed, cents) => expect(parseAmount(typed)).toBe(cents));

test.each(['12.345', '1.000', '0,500', '-5', '1e3', '', '.', '$', '1,00,0', '0x10', '1.2.3', '9'.repeat(20)])(
  'the amount %j is refused',
  (typed) => expect(parseAmount(typed)).toBeNull(),
);

test('every formatted amount reads back as itself', () => {
  const roundTrip = fc.property(
    fc.integer({ min: 0, max: 10 ** 12 }),
    fc.constantFrom(',', ''),
    (cents, separator) => {
      expect(parseAmount(formatCents(cents, separator))).toBe(cents);
    },
  );
  fc.assert(roundTrip, { seed: 1, numRuns: 2000 });
  expect([formatCents(5), formatCents(-123_456)]).toEqual(['0.05', '-1,234.56']);
});

test.each([
  ['04:a2:3b:1c:55:80:01', '04A23B1C558001'],
  [' 04-A2-3B-1C ', '04A23B1C'],
  ['04 A2 3B 1C 55 80 01 02 03 04', '04A23B1C558001020304'],
  ['00000001', '00000001'],
  ['4A23B1C558001', null],
  ['04A23B1C55', null],
  ['4:A2:3B:1C:5', null],
  ['0G000001', null],
  ['\uFB00\uFB00\uFB00\uFB00', null],
])('the UID %j reads as %j', (typed, uid) => expect(parseTagUid(typed)).toBe(uid));

test.each([
  ['abcd-efgh 2345-6789', 'ABCDEFGH23456789'],
  ['OoIi Ll00 1111 2222', '0011110011112222'],
  ['ABCDEFGH2345678', null],
  ['ABCDEFGH2345678É', null],
])('the printed code %j reads as %j', (typed, code) => expect(parseTagCode(typed)).toBe(code));

test('a PIN is 4 to 6 ASCII digits, as text', () => {
  const accepted = ['0123', '123456', '123', '1234567', '12 34', '１２３４', '1234\n', 1234].filter(
    (typed) => pin.safeParse(typed).success,
  );
  expect(accepted).toEqual(['0123', '123456']);
});

test('a name is trimmed, counted in code points, and free of control characters', () => {
  expect(tagName.parse('  Zoë 的手环 ')).toBe('Zoë 的手环');
  expect(tagName.parse('🦘'.repeat(30))).toBe('🦘'.repeat(30));
  for (const name of ['', '   ', 'x'.repeat(31), 'a\u0000b', 'a\nb', 'a\ud800', 'a\u202Eb']) {
    expect(tagName.safeParse(name).success).toBe(false);
  }
});

test('bank numbers lose their separators and keep their zeros', () => {
  expect(['062-000', '062 000', '062000'].map((typed) => bsb.parse(typed))).toEqual([
    '062000',
    '062000',
    '062000',
  ]);
  expect(accountNumber.parse('0012 3456')).toBe('00123456');
  expect([bsb.safeParse('62000').success, accountNumber.safeParse('1234567890').success]).toEqual([
    false,
    false,
  ]);
});

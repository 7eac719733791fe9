import Aba from 'aba-generator';
import { expect, test } from 'vitest';
import { BANK_SETTINGS } from '../../test/bank';
import { readSettings } from '../service/settings';
import { MAX_FILE_CENTS, writeAba } from './aba';

const originator = readSettings('real', BANK_SETTINGS).originator!;
const heading = { id: 7, kind: 'topup', originator, localDay: '2026-03-14' } as const;
const entry = {
  bsb: '062000',
  accountNumber: '0012345',
  accountName: 'Everyday',
  reference: 'PT01',
  amountCents: 1999,
};

test.each([
  ['topup', 'TOP-UPS', 12345, 13, 50],
  ['refund', 'REFUNDS', 543210, 50, 13],
] as const)(
  'a %s file agrees with another implementation',
  (kind, description, userNumber, code, balancingCode) => {
    const user = 'Prepaid Tag Pty Ltd';
    const shared = { amount: 19.99, traceBsb: '063000', traceAccount: '00998877', remitter: user };
    const theirs = new Aba({
      header: { bank: 'CBA', user, userNumber, description, date: '140326' },
    }).generate([
      {
        ...shared,
        transactionCode: code,
        bsb: '062000',
        account: '0012345',
        accountTitle: 'Everyday',
        reference: 'PT01',
      },
      {
        ...shared,
        transactionCode: balancingCode,
        bsb: '063000',
        account: '00998877',
        accountTitle: user,
        reference: 'PT FILE 7',
      },
    ]);
    expect(writeAba({ ...heading, kind }, [entry])).toBe(`${theirs}\r\n`);
  },
);

test.each([
  ['Zoë Ærø', 'Zoe Aero'],
  ['Nguyễn', 'Nguyen'],
  ['李', 'Li'],
  ['ß'.repeat(100), 's'.repeat(32)],
  ['***', 'ACCOUNT HOLDER'],
])('the name %s still gives 120 ASCII bytes', (accountName, written) => {
  const file = writeAba(heading, [{ ...entry, accountName }]);
  expect(file).toMatch(/^([ -~]{120}\r\n){4}$/);
  expect(file.split('\r\n')[1].slice(30, 62).trimEnd()).toBe(written);
});

test('no number is cut to fit', () => {
  expect(() => writeAba(heading, [{ ...entry, amountCents: MAX_FILE_CENTS }, entry])).toThrow('does not fit');
  expect(() => writeAba(heading, [{ ...entry, accountNumber: '1234567890' }])).toThrow('does not fit');
});

test('incomplete or damaged bank settings stop the start', () => {
  expect(() => readSettings('real', { BANK_CODE: 'CBA' })).toThrow('BANK_USER_ID is required');
  expect(() => readSettings('real', { ...BANK_SETTINGS, BANK_ACCOUNT_NUMBER: '1234567890' })).toThrow(
    'BANK_ACCOUNT_NUMBER must be up to 9 digits',
  );
});

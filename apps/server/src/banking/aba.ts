import type { BankDetails } from '@prepaid-tag/contract/banking';
import anyAscii from 'any-ascii';
import type { BankItemKind } from '../database/schema/banking';
import type { Originator } from './originator';

/** Amounts and totals have ten digits. */
export const MAX_FILE_CENTS = 9_999_999_999;

export interface AbaHeading {
  id: number;
  kind: BankItemKind;
  originator: Originator;
  localDay: string;
}

export interface AbaEntry extends BankDetails {
  reference: string;
  amountCents: number;
}

const DEBIT = '13';
const CREDIT = '50';
const KINDS = {
  topup: { description: 'TOP-UPS', code: DEBIT, balancingCode: CREDIT, userId: 'debitUserId' },
  refund: { description: 'REFUNDS', code: CREDIT, balancingCode: DEBIT, userId: 'creditUserId' },
} as const;

/** An Australian Direct Entry file, balanced against the operator's own account. */
export function writeAba({ id, kind, originator, localDay }: AbaHeading, entries: AbaEntry[]): string {
  const { description, code, balancingCode, userId } = KINDS[kind];
  const totalCents = entries.reduce((sum, { amountCents }) => sum + amountCents, 0);
  const balancing = {
    ...originator,
    accountName: originator.userName,
    reference: `PT FILE ${id}`,
    amountCents: totalCents,
  };
  const trace = bankAccount(originator) + name(originator.userName, 16);
  const detail = (entry: AbaEntry, transactionCode: string): string[] => [
    '1',
    bankAccount(entry),
    blank(1),
    transactionCode,
    digits(entry.amountCents, 10),
    name(entry.accountName, 32),
    entry.reference.padEnd(18),
    trace,
    digits(0, 8), // Withholding tax
  ];

  const header = [
    '0',
    blank(17),
    '01', // Reel sequence number
    originator.bankCode,
    blank(7),
    name(originator.userName, 26),
    originator[userId],
    description.padEnd(12),
    localDay.slice(2).split('-').reverse().join(''),
    blank(40),
  ];
  const trailer = [
    '7999-999',
    blank(12),
    digits(0, 10), // Net: credits and debits are equal
    digits(totalCents, 10),
    digits(totalCents, 10),
    blank(24),
    digits(entries.length + 1, 6),
    blank(40),
  ];
  // The Commonwealth Bank asks for this order. The sort is stable, so the bytes stay the same.
  const sorted = entries.toSorted(
    (a, b) => Number(a.bsb) - Number(b.bsb) || Number(a.accountNumber) - Number(b.accountNumber),
  );
  return [header, ...sorted.map((entry) => detail(entry, code)), detail(balancing, balancingCode), trailer]
    .map(toRecord)
    .join('');
}

/** No number is ever cut to fit, so one that is too long shows here. */
function toRecord(fields: string[]): string {
  const record = fields.join('');
  if (record.length !== 120) throw new Error('A value does not fit its field in the bank file');
  return `${record}\r\n`;
}

const blank = (width: number): string => ' '.repeat(width);
const digits = (value: number, width: number): string => String(value).padStart(width, '0');

function bankAccount({ bsb, accountNumber }: Omit<BankDetails, 'accountName'>): string {
  return `${bsb.slice(0, 3)}-${bsb.slice(3)}${accountNumber.padStart(9)}`;
}

/** Banks go by the numbers, so a name may be respelled and cut. It may not be blank. */
function name(text: string, width: number): string {
  const plain = anyAscii(text)
    .replace(/[^A-Za-z0-9&'(),./-]+/g, ' ')
    .trim();
  return (plain || 'ACCOUNT HOLDER').slice(0, width).padEnd(width);
}

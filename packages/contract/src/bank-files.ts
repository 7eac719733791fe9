import * as z from 'zod';
import { bankOutcome } from './banking';
import { id, instant } from './fields';

const kind = z.enum(['topup', 'refund']);

export const bankExport = z.object({ kind });

const FILE_ERROR = 'Must be the number of a bank file';
export const bankFileAddress = z.object({
  id: z
    .string()
    .regex(/^\d{1,9}$/, FILE_ERROR)
    .transform(Number),
});

export const bankFile = z.object({
  id: z.int(),
  kind,
  itemCount: z.int(),
  pendingCount: z.int(),
  totalCents: z.int(),
  localDay: z.string(),
  createdAt: instant,
});
export type BankFile = z.output<typeof bankFile>;

export const bankFileList = z.object({ items: z.array(bankFile) });

export const exportedBankFile = bankFile.extend({
  unsentCount: z.int().describe('Items of this kind that still wait for a file'),
});
export type ExportedBankFile = z.output<typeof exportedBankFile>;

export const fileConfirmation = z.object({ confirmed: z.int() });
export type FileConfirmation = z.output<typeof fileConfirmation>;

export const OPEN_STATES = ['unsent', 'sent', 'short', 'owed'] as const;
export type OpenState = (typeof OPEN_STATES)[number];

export const openItemQuery = z.object({ state: z.enum(OPEN_STATES).optional() });

export const openItem = z.object({
  state: z.enum(OPEN_STATES),
  kind: kind.nullable().describe('Null on what is owed to a deleted account'),
  reference: z.string().nullable(),
  transactionId: id.nullable(),
  accountId: id,
  email: z.string().nullable(),
  fileId: z.int().nullable(),
  amountCents: z.int().describe('Of a short top-up, only the part that could not be taken back'),
  localDay: z.string().nullable(),
});
export type OpenItem = z.output<typeof openItem>;

export const openItemList = z.object({ items: z.array(openItem) });

export const bankReference = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[0-9A-Z]{1,18}$/, 'Must be a reference from the bank list, such as PT3F9A0C51D27E64');

export const referencedOutcome = z.object({ reference: bankReference, outcome: bankOutcome });

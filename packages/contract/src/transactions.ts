import * as z from 'zod';
import { dayRange, id, instant, nextCursor, pageQuery } from './fields';

export const TRANSACTION_TYPES = ['purchase', 'topup', 'refund'] as const;
export const TRANSACTION_STATUSES = ['pending', 'approved', 'declined', 'failed'] as const;

/** In the order that they are checked. */
export const DECLINE_REASONS = [
  'tag_cancelled',
  'tag_blocked',
  'pin_locked',
  'bad_pin',
  'vendor_blocked',
  'daily_limit',
  'insufficient_funds',
] as const;

export type TransactionType = (typeof TRANSACTION_TYPES)[number];
export type TransactionStatus = (typeof TRANSACTION_STATUSES)[number];
export type DeclineReason = (typeof DECLINE_REASONS)[number];

export const DECLINE_WORDS: Record<DeclineReason, string> = {
  tag_cancelled: 'Tag cancelled or not linked',
  tag_blocked: 'Tag blocked',
  pin_locked: 'PIN locked',
  bad_pin: 'Wrong PIN',
  vendor_blocked: 'Vendor blocked',
  daily_limit: 'Over daily limit',
  insufficient_funds: 'Not enough money',
};

export const transaction = z.object({
  id,
  type: z.enum(TRANSACTION_TYPES).describe('A refund with a vendor is money in; one without is money out'),
  status: z.enum(TRANSACTION_STATUSES).describe('A failed purchase is one that its terminal reversed'),
  declineReason: z.enum(DECLINE_REASONS).nullable(),
  amountCents: z.int(),
  pointsEarned: z.int(),
  tagId: id.nullable(),
  tagName: z.string().nullable(),
  vendorId: id.nullable(),
  vendorName: z.string().nullable(),
  originalTransactionId: id.nullable(),
  localDay: z.string().describe('The day in Sydney, as YYYY-MM-DD'),
  createdAt: instant,
  externalRef: z.string().nullable().describe('The reference on the bank statement'),
});
export type Transaction = z.output<typeof transaction>;

export const transactionQuery = dayRange.safeExtend({
  ...pageQuery.shape,
  tagId: id.optional(),
  vendorId: id.optional(),
  type: z.enum(TRANSACTION_TYPES).optional(),
  status: z.enum(TRANSACTION_STATUSES).optional(),
});
export type TransactionQuery = z.output<typeof transactionQuery>;

export const transactionPage = z.object({ items: z.array(transaction), nextCursor });
export type TransactionPage = z.output<typeof transactionPage>;

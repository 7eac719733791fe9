import * as z from 'zod';
import {
  CURSOR_ERROR,
  dayRange,
  id,
  instant,
  localDay,
  nextCursor,
  pageQuery,
  position,
  requestId,
} from './fields';
import { MAX_PURCHASE_CENTS } from './limits';
import { centsBetween } from './money';
import { tagUid } from './tag-identity';
import { pin } from './tags';
import { DECLINE_REASONS, transaction } from './transactions';

export const purchaseCents = centsBetween(1, MAX_PURCHASE_CENTS);

export const purchaseRequest = z.object({ requestId, tagUid, pin, amountCents: purchaseCents });
export type PurchaseRequest = z.output<typeof purchaseRequest>;

export const purchaseAnswer = z.object({
  requestId: z.string(),
  status: z.enum(['approved', 'declined']),
  declineReason: z.enum(DECLINE_REASONS).nullable(),
  transactionId: id.nullable().describe('Null where the tag is unknown or not linked'),
  amountCents: z.int(),
  pointsEarned: z.int(),
});
export type PurchaseAnswer = z.output<typeof purchaseAnswer>;

export const reversalRequest = z.object({ requestId });
export const reversalAnswer = z.object({ requestId: z.string(), status: z.literal('reversed') });

export const vendorRefundRequest = z.object({ requestId, transactionId: id, amountCents: purchaseCents });
export type VendorRefundRequest = z.output<typeof vendorRefundRequest>;

export const vendorRefundAnswer = z.object({
  requestId: z.string(),
  status: z.literal('approved'),
  transactionId: id.describe("The refund's own id"),
  amountCents: z.int(),
  pointsReversed: z.int(),
});
export type VendorRefundAnswer = z.output<typeof vendorRefundAnswer>;

const salesCursor = z
  .string()
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([localDay, position], CURSOR_ERROR));

export const salesQuery = dayRange.safeExtend({ ...pageQuery.shape, cursor: salesCursor.optional() });
export type SalesQuery = z.output<typeof salesQuery>;

export const sale = z.object({
  id,
  type: transaction.shape.type,
  status: transaction.shape.status,
  amountCents: z.int(),
  refundedCents: z.int().describe('How much of a purchase has been refunded so far'),
  originalTransactionId: id.nullable(),
  localDay: z.string(),
  createdAt: instant,
});
export type Sale = z.output<typeof sale>;

export const salesPage = z.object({ items: z.array(sale), nextCursor, netCents: z.int() });
export type SalesPage = z.output<typeof salesPage>;

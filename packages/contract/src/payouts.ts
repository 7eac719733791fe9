import * as z from 'zod';
import { id, instant, lineOfText } from './fields';
import { centsBetween } from './money';

const MAX_PAYOUT_CENTS = 1e12;

export const payoutRequest = z.object({
  reference: lineOfText(80).describe("The payment's own reference, such as the bank's receipt number"),
  amountCents: centsBetween(1, MAX_PAYOUT_CENTS),
});
export type PayoutRequest = z.output<typeof payoutRequest>;

export const payout = z.object({
  vendorId: id,
  reference: z.string(),
  amountCents: z.int(),
  localDay: z.string(),
  createdAt: instant,
});
export type Payout = z.output<typeof payout>;

const statementLine = z.object({
  localDay: z.string(),
  kind: z.enum(['sales', 'refunds', 'payout']),
  count: z.int(),
  reference: z.string().nullable().describe("A payout's"),
  amountCents: z.int(),
  owedCents: z.int().describe('After this line'),
});
export type StatementLine = z.output<typeof statementLine>;

export const statement = z.object({
  vendorId: id,
  vendorName: z.string(),
  from: z.string().nullable(),
  to: z.string().nullable(),
  openingCents: z.int().describe('Owed before the range'),
  salesCents: z.int(),
  refundsCents: z.int(),
  payoutsCents: z.int(),
  owedCents: z.int().describe('At the end of the range. Below zero, the vendor owes the operator'),
  lines: z.array(statementLine).describe("Oldest first: each day's sales, its refunds, and each payout"),
});
export type Statement = z.output<typeof statement>;

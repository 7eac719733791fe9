import * as z from 'zod';
import { id, lineOfText, requestId } from './fields';
import { MAX_TOPUP_CENTS, MIN_TOPUP_CENTS } from './limits';
import { centsBetween } from './money';

function digitsMatching(pattern: RegExp, error: string): z.ZodString {
  return z
    .string(error)
    .overwrite((typed) => typed.replace(/[\s-]/g, ''))
    .regex(pattern, error);
}

export const bsb = digitsMatching(/^\d{6}$/, 'Must be 6 digits, such as 062-000');
export const accountNumber = digitsMatching(/^(?!0+$)\d{1,9}$/, 'Must be up to 9 digits, and not all zeros');
export const accountName = lineOfText(100).regex(/[\p{L}\p{N}]/u, 'Must contain a letter or digit');

export const bankDetails = z.object({ bsb, accountNumber, accountName });
export type BankDetails = z.output<typeof bankDetails>;

export const mandateSetup = bankDetails.extend({
  accepted: z.literal(true, 'The direct debit request must be accepted'),
});
export type MandateSetup = z.output<typeof mandateSetup>;

export const mandate = z.object({ id, accountName: z.string(), last3: z.string() });
export type Mandate = z.output<typeof mandate>;

export const topupCents = centsBetween(MIN_TOPUP_CENTS, MAX_TOPUP_CENTS);
export const topupRequest = z.object({ requestId, amountCents: topupCents });
export type TopupRequest = z.output<typeof topupRequest>;

export const refundRequest = z.object({ requestId });

export const bankOutcome = z.enum(['confirmed', 'failed', 'returned']);
export type BankOutcome = z.output<typeof bankOutcome>;

export const bankEvent = z.object({ transactionId: id, outcome: bankOutcome });

import { accountNumber, bsb } from '@prepaid-tag/contract/banking';
import { z } from 'zod';

/** The operator, as its bank knows it. */
export interface Originator {
  bankCode: string;
  debitUserId: string;
  creditUserId: string;
  userName: string;
  bsb: string;
  accountNumber: string;
}

const required = z.string('is required with the other bank settings');
const userId = required.regex(/^\d{6}$/, 'must be the 6-digit Direct Entry user id');
const accepts = (schema: z.ZodString, error: string): z.ZodType<string> =>
  required.refine((text) => schema.safeParse(text).success, error).pipe(schema);

export const originatorVariables = z
  .object({
    BANK_CODE: required.toUpperCase().regex(/^[A-Z]{3}$/, "must be the bank's 3 letters, such as CBA"),
    BANK_USER_ID: userId,
    BANK_CREDIT_USER_ID: userId.optional(),
    BANK_USER_NAME: required.regex(
      /^[A-Za-z0-9][A-Za-z0-9 &'(),./-]{0,25}$/,
      'must be up to 26 plain letters, digits and spaces',
    ),
    BANK_BSB: accepts(bsb, 'must be 6 digits, such as 062-000'),
    BANK_ACCOUNT_NUMBER: accepts(accountNumber, 'must be up to 9 digits, and not all zeros'),
  })
  .transform((env): Originator => ({
    bankCode: env.BANK_CODE,
    debitUserId: env.BANK_USER_ID,
    creditUserId: env.BANK_CREDIT_USER_ID ?? env.BANK_USER_ID,
    userName: env.BANK_USER_NAME,
    bsb: env.BANK_BSB,
    accountNumber: env.BANK_ACCOUNT_NUMBER,
  }));

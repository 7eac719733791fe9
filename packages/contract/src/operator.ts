import { z } from 'zod';
import { instant } from './fields';

export const audit = z.object({ ok: z.boolean(), problems: z.array(z.string()) });
export type Audit = z.output<typeof audit>;

export const stockImport = z.object({ imported: z.int(), unchanged: z.int() });
export type StockImport = z.output<typeof stockImport>;

const EMAIL_ERROR = 'Must be an email address, such as name@example.com';
export const email = z
  .string(EMAIL_ERROR)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_ERROR)
  .check(z.email(EMAIL_ERROR));

export const holderLookup = z.object({ email });

export const resetLink = z.object({ url: z.string(), expiresAt: instant });
export type ResetLink = z.output<typeof resetLink>;

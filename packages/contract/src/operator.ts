import * as z from 'zod';
import { account } from './accounts';
import { mandate } from './banking';
import { instant, nextCursor } from './fields';
import { tagCode } from './tag-identity';
import { transaction } from './transactions';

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

export const holderFile = account.extend({
  mandate: mandate.nullable(),
  transactions: z.array(transaction).describe('The latest, newest first'),
});
export type HolderFile = z.output<typeof holderFile>;

export const tagBlock = z.object({ code: tagCode });

export const actionPage = z.object({
  items: z.array(z.object({ id: z.int(), action: z.string(), subject: z.string(), createdAt: instant })),
  nextCursor,
});
export type ActionPage = z.output<typeof actionPage>;

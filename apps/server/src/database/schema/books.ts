import { DECLINE_REASONS, TRANSACTION_STATUSES, TRANSACTION_TYPES } from '@prepaid-tag/contract/transactions';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, wholeNumber } from './columns';

// Every purchase writes these tables, so they have few indexes and no foreign keys. The audit checks their links.

export const transactionType = pgEnum('transaction_type', TRANSACTION_TYPES);
export const transactionStatus = pgEnum('transaction_status', TRANSACTION_STATUSES);
export const declineReason = pgEnum('decline_reason', DECLINE_REASONS);

export const transactions = pgTable(
  'transactions',
  {
    id: uuid().primaryKey(),
    /** Drawn under the account's lock, so it orders an account's history even where times are equal. */
    position: wholeNumber().generatedAlwaysAsIdentity(),
    accountId: uuid().notNull(),
    tagId: uuid(),
    vendorId: uuid(),
    originalTransactionId: uuid(),
    amountCents: wholeNumber().notNull(),
    createdAt: instant().notNull(),
    localDay: date().notNull(),
    type: transactionType().notNull(),
    status: transactionStatus().notNull(),
    declineReason: declineReason(),
    pointsEarned: integer().notNull(),
    externalRef: text(),
  },
  (table) => [
    // The trailing columns let one index answer every History filter without visiting the rows that it skips.
    index('transactions_history').on(
      table.accountId,
      table.position,
      table.tagId,
      table.vendorId,
      table.localDay,
      table.type,
      table.status,
    ),
    index('transactions_pending')
      .on(table.accountId, table.position)
      .where(sql`${table.status} = 'pending'`),
    index('transactions_sales')
      .on(table.vendorId, table.localDay, table.position)
      .where(sql`${table.status} = 'approved'`),
    check('transactions_positive', sql`${table.amountCents} > 0`),
  ],
);

export const book = pgEnum('book', ['bank', 'holder', 'vendor', 'refunds_payable', 'shortfall']);
export type Book = (typeof book.enumValues)[number];

/** One row is both entries of a movement, so the books cannot fail to sum to zero. Append-only, by trigger. */
export const ledger = pgTable(
  'ledger',
  {
    fromBook: book().notNull(),
    toBook: book().notNull(),
    amountCents: wholeNumber().notNull(),
    createdAt: instant().notNull(),
    /** Null on a payout, which concerns no holder. */
    accountId: uuid(),
    vendorId: uuid(),
    transactionId: uuid(),
  },
  (table) => [check('ledger_positive', sql`${table.amountCents} > 0`)],
);

export const pointsEntries = pgTable(
  'points_entries',
  {
    id: wholeNumber().generatedAlwaysAsIdentity(),
    accountId: uuid().notNull(),
    vendorId: uuid().notNull(),
    transactionId: uuid().notNull(),
    createdAt: instant().notNull(),
    points: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.id] })],
);

/** The sum of the entries, kept so that Points costs the same at any size of history. */
export const vendorPoints = pgTable(
  'vendor_points',
  { accountId: uuid().notNull(), vendorId: uuid().notNull(), points: wholeNumber().notNull() },
  (table) => [primaryKey({ columns: [table.accountId, table.vendorId] })],
);

/** Status and points are copied, so that a late reader still sees each result in turn. */
export const events = pgTable(
  'events',
  {
    accountId: uuid().notNull(),
    id: wholeNumber().notNull(),
    transactionId: uuid().notNull(),
    status: transactionStatus().notNull(),
    pointsEarned: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.id] })],
);

/** The one answer to each request. A reversal that came first leaves a row with nothing but `reversed`. */
export const purchaseAnswers = pgTable(
  'purchase_answers',
  {
    vendorId: uuid().notNull(),
    requestId: uuid().notNull(),
    transactionId: uuid(),
    amountCents: integer(),
    pointsEarned: integer(),
    declineReason: declineReason(),
    reversed: boolean().notNull().default(false),
    tagUid: text(),
  },
  (table) => [primaryKey({ columns: [table.requestId, table.vendorId] })],
);

export const vendorRefunds = pgTable(
  'vendor_refunds',
  {
    vendorId: uuid().notNull(),
    requestId: uuid().notNull(),
    purchaseId: uuid().notNull(),
    transactionId: uuid().notNull(),
    amountCents: integer().notNull(),
    pointsReversed: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.requestId, table.vendorId] }), index().on(table.purchaseId)],
);

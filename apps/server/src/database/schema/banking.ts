import { bankOutcome as outcomes } from '@prepaid-tag/contract/banking';
import { sql } from 'drizzle-orm';
import { date, index, integer, jsonb, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { accounts } from './accounts';
import { bytes, instant, wholeNumber } from './columns';

export const bankOutcome = pgEnum('bank_outcome', outcomes.enum);
export const bankItemKind = pgEnum('bank_item_kind', ['topup', 'refund']);
export type BankItemKind = (typeof bankItemKind.enumValues)[number];

export const mandates = pgTable('mandates', {
  id: uuid().primaryKey().defaultRandom(),
  accountId: uuid()
    .notNull()
    .unique()
    .references(() => accounts.id),
  sealedDetails: bytes().notNull(),
  acceptedAt: instant().notNull(),
});

export const bankFiles = pgTable('bank_files', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  kind: bankItemKind().notNull(),
  /** The operator's bank settings as they were, so that the file can be written again byte for byte. */
  originator: jsonb().notNull(),
  localDay: date().notNull(),
  createdAt: instant().notNull(),
});

/** What the bank is asked to do for one top-up or refund request. */
export const bankItems = pgTable(
  'bank_items',
  {
    transactionId: uuid().primaryKey(),
    position: wholeNumber().generatedAlwaysAsIdentity(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    kind: bankItemKind().notNull(),
    requestId: uuid().notNull(),
    reference: text().notNull().unique(),
    /** Null once erased with the account. */
    sealedDetails: bytes(),
    fileId: integer().references(() => bankFiles.id),
    /** Null while pending. */
    outcome: bankOutcome(),
    shortfallCents: wholeNumber().notNull().default(0),
    simulatedOutcome: bankOutcome(),
    dueAt: instant(),
  },
  (table) => [
    unique('bank_items_once_per_request').on(table.accountId, table.kind, table.requestId),
    index().on(table.fileId),
    index('bank_items_pending')
      .on(table.dueAt)
      .where(sql`${table.outcome} is null`),
  ],
);

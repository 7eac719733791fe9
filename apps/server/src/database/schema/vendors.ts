import { sql } from 'drizzle-orm';
import { boolean, check, date, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, wholeNumber } from './columns';

export const vendors = pgTable('vendors', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  category: text().notNull(),
  participating: boolean().notNull().default(true),
});

export const ofVendor = {
  vendorId: uuid()
    .notNull()
    .references(() => vendors.id),
};

export const terminals = pgTable(
  'terminals',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ofVendor,
    name: text().notNull(),
    keyHash: text().notNull().unique(),
    createdAt: instant().notNull().defaultNow(),
    revokedAt: instant(),
  },
  (table) => [index().on(table.vendorId)],
);

export const payouts = pgTable(
  'payouts',
  {
    ...ofVendor,
    reference: text().notNull(),
    amountCents: wholeNumber().notNull(),
    localDay: date().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.vendorId, table.reference] }),
    check('payouts_positive', sql`${table.amountCents} > 0`),
  ],
);

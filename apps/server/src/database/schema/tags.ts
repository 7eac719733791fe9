import { MAX_DAILY_LIMIT_CENTS, MAX_LIVE_TAGS, MIN_DAILY_LIMIT_CENTS } from '@prepaid-tag/contract/limits';
import { TAG_STATUSES } from '@prepaid-tag/contract/tags';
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
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { accounts } from './accounts';
import { bytes, instant, wholeNumber } from './columns';
import { ofVendor } from './vendors';

export const stockImports = pgTable(
  'stock_imports',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    finished: boolean().notNull().default(false),
    touchedAt: instant().notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex('stock_imports_one_at_a_time')
      .on(table.finished)
      .where(sql`not ${table.finished}`),
  ],
);

/** A row counts only once its import is finished. */
export const stock = pgTable('stock', {
  uid: text().primaryKey(),
  code: text().notNull().unique(),
  importId: integer().notNull(),
});

export const tagStatus = pgEnum('tag_status', TAG_STATUSES);

export const tags = pgTable(
  'tags',
  {
    id: uuid().primaryKey().defaultRandom(),
    position: wholeNumber().generatedAlwaysAsIdentity(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    /** Unique over cancelled tags too, so a cancelled UID can never be linked again. */
    tagUid: text()
      .notNull()
      .unique('tags_linked_once')
      .references(() => stock.uid),
    /** Which of the account's places it takes. This lets the database itself hold the cap. */
    place: smallint().notNull(),
    name: text().notNull(),
    status: tagStatus().notNull().default('active'),
    version: integer().notNull().default(1),
    dailyLimitCents: integer().notNull(),
    pinHash: bytes().notNull(),
    pinFailCount: smallint().notNull().default(0),
    pinLockedUntil: instant(),
    linkedAt: instant().notNull(),
    statusChangedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.accountId),
    uniqueIndex('tags_one_per_place')
      .on(table.accountId, table.place)
      .where(sql`${table.status} <> 'cancelled'`),
    check('tags_cap', sql`${table.place} between 1 and ${MAX_LIVE_TAGS}`.inlineParams()),
    check(
      'tags_daily_limit',
      sql`${table.dailyLimitCents} between ${MIN_DAILY_LIMIT_CENTS} and ${MAX_DAILY_LIMIT_CENTS}`.inlineParams(),
    ),
  ],
);

export const vendorBlocks = pgTable(
  'vendor_blocks',
  {
    tagId: uuid()
      .notNull()
      .references(() => tags.id),
    ...ofVendor,
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.tagId, table.vendorId] })],
);

/** A counter for each tag and day, so that a purchase costs the same at any size of history. */
export const dailySpending = pgTable(
  'daily_spending',
  { tagId: uuid().notNull(), localDay: date().notNull(), spentCents: integer().notNull() },
  (table) => [primaryKey({ columns: [table.tagId, table.localDay] })],
);

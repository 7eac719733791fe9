import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, wholeNumber } from './columns';
import { users } from './sign-in';

export const accounts = pgTable(
  'accounts',
  {
    /** The same as its owner's user id. The row outlives the user, because the books stay. */
    id: uuid().primaryKey(),
    balanceCents: wholeNumber().notNull().default(0),
    pointsBalance: wholeNumber().notNull().default(0),
    lastEventId: wholeNumber().notNull().default(0),
    createdAt: instant().notNull(),
    deletedAt: instant(),
  },
  (table) => [
    check('accounts_never_negative', sql`${table.balanceCents} >= 0 and ${table.pointsBalance} >= 0`),
  ],
);

export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    pushToken: text().notNull().unique(),
    platform: text().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

import { sql } from 'drizzle-orm';
import { boolean, check, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, wholeNumber } from './columns';

/** What this database was made as. It has one row. */
export const installation = pgTable(
  'installation',
  {
    only: boolean().primaryKey().default(true),
    mode: text().notNull(),
    keyFingerprint: text().notNull(),
  },
  (table) => [check('installation_one_row', sql`${table.only}`)],
);

export const operatorActions = pgTable('operator_actions', {
  id: wholeNumber().primaryKey().generatedAlwaysAsIdentity(),
  action: text().notNull(),
  subject: text().notNull(),
  createdAt: instant().notNull().defaultNow(),
});

import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant } from './columns';

// The first four tables have the fields that better-auth expects.
const managed = {
  id: uuid().primaryKey().defaultRandom(),
  createdAt: instant().notNull(),
  updatedAt: instant().notNull(),
};

export const users = pgTable('users', {
  ...managed,
  name: text().notNull(),
  email: text().notNull().unique(),
  emailVerified: boolean().notNull(),
  image: text(),
});

const ownedByUser = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

export const sessions = pgTable(
  'sessions',
  {
    ...managed,
    ...ownedByUser,
    token: text().notNull().unique(),
    expiresAt: instant().notNull(),
    ipAddress: text(),
    userAgent: text(),
  },
  (table) => [index().on(table.userId)],
);

export const credentials = pgTable(
  'credentials',
  {
    ...managed,
    ...ownedByUser,
    accountId: text().notNull(),
    providerId: text().notNull(),
    password: text(),
    accessToken: text(),
    refreshToken: text(),
    idToken: text(),
    accessTokenExpiresAt: instant(),
    refreshTokenExpiresAt: instant(),
    scope: text(),
  },
  (table) => [index().on(table.userId)],
);

export const verifications = pgTable(
  'verifications',
  { ...managed, identifier: text().notNull(), value: text().notNull(), expiresAt: instant().notNull() },
  (table) => [index().on(table.identifier)],
);

export const signInCodes = pgTable('sign_in_codes', {
  codeHash: text().primaryKey(),
  codeChallenge: text().notNull(),
  sealedToken: bytes().notNull(),
  expiresAt: instant().notNull(),
});

export const failedAttempts = pgTable('failed_attempts', {
  subject: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});

import {
  bigint,
  customType,
  timestamp,
  type PgBigInt53BuilderInitial,
  type PgTimestampBuilderInitial,
} from 'drizzle-orm/pg-core';

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const wholeNumber = (): PgBigInt53BuilderInitial<''> => bigint({ mode: 'number' });

export const instant = (): PgTimestampBuilderInitial<''> => timestamp({ withTimezone: true });

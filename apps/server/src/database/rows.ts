import type { DayRange } from '@prepaid-tag/contract/fields';
import { and, eq, gte, lte, sql, type Column, type SQL } from 'drizzle-orm';
import { validate as isUuid } from 'uuid';

/** For statements that return one row whatever the data. */
export function onlyRow<T>([row]: T[]): T {
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}

/** Ids are opaque to callers, so one of the wrong form is simply a record that doesn't exist. */
export function hasId(column: Column, id: string): SQL {
  return isUuid(id) ? eq(column, id) : sql`false`;
}

/** One array parameter, where a list would be one parameter for each id. */
export function isAnyOf(column: Column, ids: string[]): SQL {
  return sql`${column} = any (${sql.param(ids)}::uuid[])`;
}

export function withinDays(column: Column, { from, to }: DayRange): SQL | undefined {
  return and(from ? gte(column, from) : undefined, to ? lte(column, to) : undefined);
}

export function total(value: Column | SQL): SQL<number> {
  return sql`coalesce(sum(${value}), 0)`.mapWith(Number);
}

export interface Page<Row> {
  rows: Row[];
  nextCursor: string | null;
}

/** Takes up to `limit + 1` rows: the extra one only shows that another page follows. */
export function toPage<Row>(fetched: Row[], limit: number, cursorOf: (row: Row) => unknown): Page<Row> {
  const last = fetched.length > limit ? fetched[limit - 1] : undefined;
  return { rows: fetched.slice(0, limit), nextCursor: last === undefined ? null : String(cursorOf(last)) };
}

import { TIME_ZONE } from '@prepaid-tag/contract/fields';
import type pg from 'pg';
import type { Queries } from './database';
import { onlyRow } from './rows';

/** Records, days and PIN locks follow the database's clock, so that all servers agree. Tests can stop it. */
export interface Clock {
  stoppedAt: Date | null;
}

export interface Moment {
  now: Date;
  localDay: string;
}

/** Selects one Moment. `$1` is the clock's `stoppedAt`. */
export const SELECT_MOMENT = `
  select now, (now at time zone '${TIME_ZONE}')::date::text as "localDay"
  from date_trunc('milliseconds', coalesce($1::timestamptz, clock_timestamp())) as now`;

export function momentQuery(clock: Clock): pg.QueryConfig {
  return { name: 'moment', text: SELECT_MOMENT, values: [clock.stoppedAt] };
}

export async function readMoment(db: Queries, clock: Clock): Promise<Moment> {
  return onlyRow((await db.$client.query<Moment>(momentQuery(clock))).rows);
}

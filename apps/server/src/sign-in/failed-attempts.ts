import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { onlyRow } from '../database/rows';
import { failedAttempts } from '../database/schema/sign-in';
import { Refusal } from '../refusal';

export interface AttemptLimit {
  attempts: number;
  windowMinutes: number;
}

/**
 * Counts an attempt as failed before it is made, so that parallel guesses cannot slip past the limit.
 * The count is in the database, so it holds over all servers.
 */
export async function countAttempt(db: Queries, subject: string, limit: AttemptLimit): Promise<void> {
  const { count, expiresAt } = failedAttempts;
  const windowEnd = sql`now() + make_interval(mins => ${limit.windowMinutes})`;
  const isOver = sql`${expiresAt} <= now() or ${count} = 0`;
  const counted = await db
    .insert(failedAttempts)
    .values({ subject, count: 1, expiresAt: windowEnd })
    .onConflictDoUpdate({
      target: failedAttempts.subject,
      set: {
        count: sql`case when ${isOver} then 1 else ${count} + 1 end`,
        expiresAt: sql`case when ${isOver} then ${windowEnd} else ${expiresAt} end`,
      },
      setWhere: sql`${isOver} or ${lt(count, limit.attempts)}`,
    })
    .returning({ count });
  if (counted.length > 0) return;

  const { seconds } = onlyRow(
    await db
      .select({
        seconds: sql`greatest(1, ceil(extract(epoch from max(${expiresAt}) - now())))`.mapWith(Number),
      })
      .from(failedAttempts)
      .where(eq(failedAttempts.subject, subject)),
  );
  const detail = `Too many failed attempts. Try again in ${Math.ceil(seconds / 60)} min.`;
  throw new Refusal('too_many_attempts', detail, { retryAfterSeconds: seconds });
}

/** Takes back the count for an attempt that turned out right. Earlier failures stay counted. */
export async function forgiveAttempt(db: Queries, subject: string): Promise<void> {
  await db
    .update(failedAttempts)
    .set({ count: sql`${failedAttempts.count} - 1` })
    .where(and(eq(failedAttempts.subject, subject), gt(failedAttempts.count, 0)));
}

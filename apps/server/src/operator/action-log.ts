import type { PageQuery } from '@prepaid-tag/contract/fields';
import type { ActionPage } from '@prepaid-tag/contract/operator';
import { desc, lt } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { toPage } from '../database/rows';
import { operatorActions } from '../database/schema/service';

/** Call it in the write's own database transaction. The subject is an id, never a holder's details. */
export async function recordAction(db: Queries, action: string, subject: string): Promise<void> {
  await db.insert(operatorActions).values({ action, subject });
}

export async function listActions(db: Queries, { cursor, limit }: PageQuery): Promise<ActionPage> {
  const fetched = await db
    .select()
    .from(operatorActions)
    .where(cursor ? lt(operatorActions.id, Number(cursor)) : undefined)
    .orderBy(desc(operatorActions.id))
    .limit(limit + 1);
  const { rows, nextCursor } = toPage(fetched, limit, ({ id }) => id);
  return { items: rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })), nextCursor };
}

import type { Queries } from '../database/database';
import { operatorActions } from '../database/schema/service';

/** Call it in the write's own database transaction. The subject is an id, never a holder's details. */
export async function recordAction(db: Queries, action: string, subject: string): Promise<void> {
  await db.insert(operatorActions).values({ action, subject });
}

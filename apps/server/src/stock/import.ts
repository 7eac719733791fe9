import { setTimeout } from 'node:timers/promises';
import type { StockImport } from '@prepaid-tag/contract/operator';
import { and, eq, inArray, lt, not, sql, type SQL } from 'drizzle-orm';
import type { Database, Queries } from '../database/database';
import { RowSet } from '../database/row-set';
import { stock, stockImports } from '../database/schema/tags';
import { recordAction } from '../operator/action-log';
import { Refusal } from '../refusal';
import { RowProblems } from './row-problems';
import type { StockRow } from './stock-file';

const CHUNK_ROWS = 1000;
const ABANDONED = lt(stockImports.touchedAt, sql`now() - interval '10 seconds'`);
const WAIT_MS = 100;

const ROWS = new RowSet<StockRow>(1, { line: 'int4', uid: 'text', code: 'text' });

const FIND_CONFLICTS = `
  select * from (
    select given.*, (select code from stock where uid = given.uid) as "stockedCode",
      (select uid from stock where code = given.code) as "stockedUid"
    from ${ROWS.table}
  ) as compared where "stockedCode" <> code or "stockedUid" <> uid order by line`;

const INSERT_NEW = `
  insert into stock (uid, code, import_id) select uid, code, $${ROWS.nextParameter} from ${ROWS.table}
  on conflict do nothing`;

/**
 * Adds all the rows or none. They go in by chunks, so that purchases get in between,
 * and become stock together when the import is marked finished.
 */
export async function importStock(database: Database, rows: StockRow[]): Promise<StockImport> {
  const importId = await beginImport(database);
  const problems = new RowProblems();
  let imported = 0;
  try {
    for (let start = 0; start < rows.length; start += CHUNK_ROWS) {
      const chunk = rows.slice(start, start + CHUNK_ROWS);
      imported += await database.transaction((db) => addChunk(db, importId, chunk, problems));
    }
    problems.refuseIfAny();
    await database.transaction(async (db) => {
      await touch(db, importId, true);
      await recordAction(db, 'stock imported', `${imported} tags`);
    });
  } catch (error) {
    await discardUnfinished(database, eq(stockImports.id, importId));
    throw error;
  }
  return { imported, unchanged: rows.length - imported };
}

/** Imports take turns, over all servers. One whose server died is cleared away by the next. */
async function beginImport(database: Database): Promise<number> {
  for (;;) {
    await discardUnfinished(database, ABANDONED);
    const [begun] = await database.queries.insert(stockImports).values({}).onConflictDoNothing().returning();
    if (begun) return begun.id;
    await setTimeout(WAIT_MS);
  }
}

async function addChunk(
  db: Queries,
  importId: number,
  chunk: StockRow[],
  problems: RowProblems,
): Promise<number> {
  await touch(db, importId, false);
  const values = ROWS.values(chunk);
  const inserted = (await db.$client.query(INSERT_NEW, [...values, importId])).rowCount ?? 0;
  if (inserted === chunk.length) return inserted;

  const conflicts = await db.$client.query<StockRow & { stockedCode: string | null }>(FIND_CONFLICTS, values);
  for (const { line, uid, code, stockedCode } of conflicts.rows) {
    const clash = stockedCode
      ? `UID ${uid} is in stock with another code`
      : `code ${code} is in stock with another UID`;
    problems.add(line, clash);
  }
  return inserted;
}

async function touch(db: Queries, importId: number, finished: boolean): Promise<void> {
  const touched = await db
    .update(stockImports)
    .set({ finished, touchedAt: sql`now()` })
    .where(eq(stockImports.id, importId));
  if (touched.rowCount === 0)
    throw new Refusal('unavailable', 'The import stalled and was dropped. Send it again.');
}

async function discardUnfinished(database: Database, which: SQL): Promise<void> {
  await database.transaction(async (db) => {
    const dropped = await db
      .delete(stockImports)
      .where(and(not(stockImports.finished), which))
      .returning();
    const ids = dropped.map(({ id }) => id);
    if (ids.length > 0) await db.delete(stock).where(inArray(stock.importId, ids));
  });
}

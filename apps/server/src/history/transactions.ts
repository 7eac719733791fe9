import type { Transaction, TransactionPage, TransactionQuery } from '@prepaid-tag/contract/transactions';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { hasId, toPage, withinDays } from '../database/rows';
import { transactions } from '../database/schema/books';
import { tags } from '../database/schema/tags';
import { vendors } from '../database/schema/vendors';
import { found } from '../refusal';

/** Names are looked up when read, so that erasing one erases it from the history too. */
export const NAMED_TRANSACTION = {
  row: transactions,
  tagName: sql<string | null>`(select name from ${tags} where id = transactions.tag_id)`,
  vendorName: sql<string | null>`(select name from ${vendors} where id = transactions.vendor_id)`,
};

interface NamedRow {
  row: typeof transactions.$inferSelect;
  tagName: string | null;
  vendorName: string | null;
}

export function toTransaction({ row, tagName, vendorName }: NamedRow): Transaction {
  return {
    id: row.id,
    type: row.type,
    status: row.status,
    declineReason: row.declineReason,
    amountCents: row.amountCents,
    pointsEarned: row.pointsEarned,
    tagId: row.tagId,
    tagName,
    vendorId: row.vendorId,
    vendorName,
    originalTransactionId: row.originalTransactionId,
    localDay: row.localDay,
    createdAt: row.createdAt.toISOString(),
    externalRef: row.externalRef,
  };
}

export async function readTransaction(db: Queries, accountId: string, id: string): Promise<Transaction> {
  const [named] = await db
    .select(NAMED_TRANSACTION)
    .from(transactions)
    .where(and(hasId(transactions.id, id), eq(transactions.accountId, accountId)));
  return toTransaction(found(named, 'transaction'));
}

export async function listTransactions(
  db: Queries,
  accountId: string,
  query: TransactionQuery,
): Promise<TransactionPage> {
  const { tagId, vendorId, type, status, cursor, limit } = query;
  const fetched = await db
    .select(NAMED_TRANSACTION)
    .from(transactions)
    .where(
      and(
        eq(transactions.accountId, accountId),
        tagId ? hasId(transactions.tagId, tagId) : undefined,
        vendorId ? hasId(transactions.vendorId, vendorId) : undefined,
        type && eq(transactions.type, type),
        status && eq(transactions.status, status),
        withinDays(transactions.localDay, query),
        cursor ? lt(transactions.position, Number(cursor)) : undefined,
      ),
    )
    .orderBy(desc(transactions.position))
    .limit(limit + 1);
  const { rows, nextCursor } = toPage(fetched, limit, ({ row }) => row.position);
  return { items: rows.map(toTransaction), nextCursor };
}

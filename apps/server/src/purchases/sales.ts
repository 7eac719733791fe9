import type { SalesPage, SalesQuery } from '@prepaid-tag/contract/terminal';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { readMoment } from '../database/clock';
import { onlyRow, toPage, total, withinDays } from '../database/rows';
import { transactions, vendorRefunds } from '../database/schema/books';

/** A vendor's approved purchases and refunds: no declines, and nothing of the holder or the tag. */
export function listSales(
  { database, clock }: Context,
  vendorId: string,
  query: SalesQuery,
): Promise<SalesPage> {
  return database.snapshot(async (db) => {
    const { localDay: today } = await readMoment(db, clock);
    const days = query.from || query.to ? query : { from: today, to: today };
    const inRange = and(isSaleOf(vendorId), withinDays(transactions.localDay, days));

    const refunded = db
      .select({ cents: total(vendorRefunds.amountCents) })
      .from(vendorRefunds)
      .where(eq(vendorRefunds.purchaseId, transactions.id));
    const rows = await db
      .select({ sale: transactions, refundedCents: sql`${refunded}`.mapWith(Number) })
      .from(transactions)
      .where(and(inRange, query.cursor ? isBefore(query.cursor) : undefined))
      .orderBy(desc(transactions.localDay), desc(transactions.position))
      .limit(query.limit + 1);
    const sums = await db
      .select({ netCents: total(SIGNED_CENTS) })
      .from(transactions)
      .where(inRange);

    const page = toPage(rows, query.limit, ({ sale }) => `${sale.localDay}_${sale.position}`);
    const items = page.rows.map(({ sale, refundedCents }) => ({
      id: sale.id,
      type: sale.type,
      status: sale.status,
      amountCents: sale.amountCents,
      refundedCents,
      originalTransactionId: sale.originalTransactionId,
      localDay: sale.localDay,
      createdAt: sale.createdAt.toISOString(),
    }));
    return { items, nextCursor: page.nextCursor, ...onlyRow(sums) };
  });
}

const SIGNED_CENTS = sql`case ${transactions.type} when 'purchase' then 1 else -1 end * ${transactions.amountCents}`;

export function isSaleOf(vendorId: string): SQL | undefined {
  return and(eq(transactions.vendorId, vendorId), eq(transactions.status, 'approved'));
}

function isBefore([localDay, position]: NonNullable<SalesQuery['cursor']>): SQL {
  return sql`(${transactions.localDay}, ${transactions.position}) < (${localDay}, ${position})`;
}

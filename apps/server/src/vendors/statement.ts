import type { DayRange } from '@prepaid-tag/contract/fields';
import type { Statement, StatementLine } from '@prepaid-tag/contract/payouts';
import { count, eq } from 'drizzle-orm';
import type { Database, Queries } from '../database/database';
import { total } from '../database/rows';
import { transactions } from '../database/schema/books';
import { payouts } from '../database/schema/vendors';
import { isSaleOf } from '../purchases/sales';
import { readVendor } from './vendors';

export function readStatement(
  database: Database,
  vendorId: string,
  { from, to }: DayRange,
): Promise<Statement> {
  return database.snapshot(async (db) => {
    const vendor = await readVendor(db, vendorId);
    const untilEnd = (await allLines(db, vendorId)).filter(({ localDay }) => !to || localDay <= to);
    const lines = untilEnd.filter(({ localDay }) => !from || localDay >= from);
    const sumOf = (kind: StatementLine['kind']): number =>
      lines.reduce((sum, line) => sum + (line.kind === kind ? line.amountCents : 0), 0);
    return {
      vendorId: vendor.id,
      vendorName: vendor.name,
      from: from ?? null,
      to: to ?? null,
      openingCents: owedAfter(untilEnd.slice(0, untilEnd.length - lines.length)),
      salesCents: sumOf('sales'),
      refundsCents: sumOf('refunds'),
      payoutsCents: sumOf('payout'),
      owedCents: owedAfter(untilEnd),
      lines,
    };
  }, 'reports');
}

export async function owedToVendor(db: Queries, vendorId: string): Promise<number> {
  return owedAfter(await allLines(db, vendorId));
}

const owedAfter = (lines: StatementLine[]): number => lines.at(-1)?.owedCents ?? 0;

/** A reversed purchase is no sale, so it leaves its own day, also where that day was already paid for. */
async function allLines(db: Queries, vendorId: string): Promise<StatementLine[]> {
  const { localDay, type, amountCents } = transactions;
  const takings = await db
    .select({ localDay, type, count: count(), amountCents: total(amountCents) })
    .from(transactions)
    .where(isSaleOf(vendorId))
    .groupBy(localDay, type)
    .orderBy(localDay, type);
  const paid = await db
    .select({ localDay: payouts.localDay, reference: payouts.reference, amountCents: payouts.amountCents })
    .from(payouts)
    .where(eq(payouts.vendorId, vendorId))
    .orderBy(payouts.createdAt, payouts.reference);

  const lines: Omit<StatementLine, 'owedCents'>[] = [
    ...takings.map(
      ({ type, ...day }) =>
        ({ ...day, kind: type === 'purchase' ? 'sales' : 'refunds', reference: null }) as const,
    ),
    ...paid.map((payout) => ({ ...payout, kind: 'payout', count: 1 }) as const),
  ];
  let owedCents = 0;
  return lines
    .sort((first, second) => first.localDay.localeCompare(second.localDay))
    .map((line) => {
      owedCents += line.kind === 'sales' ? line.amountCents : -line.amountCents;
      return { ...line, owedCents };
    });
}

import type { PageQuery } from '@prepaid-tag/contract/fields';
import type { PointsPage } from '@prepaid-tag/contract/points';
import { and, desc, eq, gt, lt, sql } from 'drizzle-orm';
import type { Database } from '../database/database';
import { toPage, total } from '../database/rows';
import { pointsEntries } from '../database/schema/books';
import { vendors } from '../database/schema/vendors';

const vendorName = sql<string>`(select name from ${vendors} where id = points_entries.vendor_id)`;

export function readPoints(
  database: Database,
  accountId: string,
  { cursor, limit }: PageQuery,
): Promise<PointsPage> {
  const isOwn = eq(pointsEntries.accountId, accountId);
  const points = total(pointsEntries.points);
  return database.snapshot(async (db) => {
    const byVendor = await db
      .select({ vendorId: pointsEntries.vendorId, vendorName, points })
      .from(pointsEntries)
      .where(isOwn)
      .groupBy(pointsEntries.vendorId)
      .having(gt(points, 0))
      .orderBy(desc(points), vendorName);
    const fetched = await db
      .select({ entry: pointsEntries, vendorName })
      .from(pointsEntries)
      .where(and(isOwn, cursor ? lt(pointsEntries.id, Number(cursor)) : undefined))
      .orderBy(desc(pointsEntries.id))
      .limit(limit + 1);

    const { rows, nextCursor } = toPage(fetched, limit, ({ entry }) => entry.id);
    return {
      pointsBalance: byVendor.reduce((sum, vendor) => sum + vendor.points, 0),
      byVendor,
      items: rows.map(({ entry, ...named }) => ({
        ...entry,
        ...named,
        id: String(entry.id),
        createdAt: entry.createdAt.toISOString(),
      })),
      nextCursor,
    };
  });
}

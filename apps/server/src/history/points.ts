import type { PageQuery } from '@prepaid-tag/contract/fields';
import type { PointsPage } from '@prepaid-tag/contract/points';
import { and, desc, eq, gt, lt } from 'drizzle-orm';
import type { Database } from '../database/database';
import { toPage } from '../database/rows';
import { pointsEntries, vendorPoints } from '../database/schema/books';
import { vendors } from '../database/schema/vendors';

export function readPoints(
  database: Database,
  accountId: string,
  { cursor, limit }: PageQuery,
): Promise<PointsPage> {
  const vendorName = vendors.name;
  return database.snapshot(async (db) => {
    const byVendor = await db
      .select({ vendorId: vendors.id, vendorName, points: vendorPoints.points })
      .from(vendorPoints)
      .innerJoin(vendors, eq(vendors.id, vendorPoints.vendorId))
      .where(and(eq(vendorPoints.accountId, accountId), gt(vendorPoints.points, 0)))
      .orderBy(desc(vendorPoints.points), vendorName);
    const fetched = await db
      .select({ entry: pointsEntries, vendorName })
      .from(pointsEntries)
      .innerJoin(vendors, eq(vendors.id, pointsEntries.vendorId))
      .where(
        and(
          eq(pointsEntries.accountId, accountId),
          cursor ? lt(pointsEntries.id, Number(cursor)) : undefined,
        ),
      )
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

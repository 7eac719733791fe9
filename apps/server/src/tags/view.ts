import type { Tag } from '@prepaid-tag/contract/tags';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Moment } from '../database/clock';
import type { Queries } from '../database/database';
import { onlyRow } from '../database/rows';
import { dailySpending, stock, tags, vendorBlocks } from '../database/schema/tags';
import { isPinLocked } from '../purchases/decide';

export async function readTags(db: Queries, { now, localDay }: Moment, which: SQL): Promise<Tag[]> {
  const blockedVendors = db
    .select({ id: vendorBlocks.vendorId })
    .from(vendorBlocks)
    .where(eq(vendorBlocks.tagId, tags.id))
    .orderBy(vendorBlocks.createdAt, vendorBlocks.vendorId);
  const rows = await db
    .select({
      tag: tags,
      code: stock.code,
      spentCents: dailySpending.spentCents,
      blockedVendorIds: sql<string[]>`array ${blockedVendors}`,
    })
    .from(tags)
    .innerJoin(stock, eq(stock.uid, tags.tagUid))
    .leftJoin(dailySpending, and(eq(dailySpending.tagId, tags.id), eq(dailySpending.localDay, localDay)))
    .where(which)
    .orderBy(tags.position);

  return rows.map(({ tag, code, spentCents, blockedVendorIds }) => ({
    id: tag.id,
    tagUid: tag.tagUid,
    code,
    name: tag.name,
    status: tag.status,
    version: tag.version,
    dailyLimitCents: tag.dailyLimitCents,
    spentTodayCents: spentCents ?? 0,
    remainingTodayCents: Math.max(0, tag.dailyLimitCents - (spentCents ?? 0)),
    pinLockedUntil: (isPinLocked(tag, now) && tag.pinLockedUntil?.toISOString()) || null,
    blockedVendorIds,
    linkedAt: tag.linkedAt.toISOString(),
    statusChangedAt: tag.statusChangedAt.toISOString(),
  }));
}

export async function readTag(db: Queries, moment: Moment, tagId: string): Promise<Tag> {
  return onlyRow(await readTags(db, moment, eq(tags.id, tagId)));
}

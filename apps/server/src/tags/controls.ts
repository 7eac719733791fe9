import type { StatusChange, Tag, TagEdit } from '@prepaid-tag/contract/tags';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { hasId } from '../database/rows';
import { tags, vendorBlocks } from '../database/schema/tags';
import { vendors } from '../database/schema/vendors';
import { withOpenAccount, type AccountScope } from '../ledger/account-lock';
import { found, Refusal } from '../refusal';
import { hashPin } from './pin';
import { readTag } from './view';

export interface TagAddress {
  accountId: string;
  tagId: string;
}

type TagRow = typeof tags.$inferSelect;
type Change = (scope: AccountScope, tag: TagRow) => Promise<unknown>;

export function setTagStatus(context: Context, address: TagAddress, change: StatusChange): Promise<Tag> {
  return changeTag(context, address, (scope, tag) => applyStatus(scope, tag, change));
}

/** The caller holds the account's lock, so the next purchase is judged by the new status. */
export async function applyStatus(
  { db, moment }: AccountScope,
  tag: TagRow,
  { status, ifVersion }: StatusChange,
): Promise<void> {
  if (tag.status === 'cancelled' && status !== 'cancelled') throw new Refusal('tag_cancelled');
  // Only an unblock can do harm by arriving late, so nothing else is ever refused for its version.
  const unblocks = tag.status === 'blocked' && status === 'active';
  if (unblocks && ifVersion !== undefined && ifVersion !== tag.version) throw new Refusal('tag_changed');

  const statusChangedAt = status === tag.status ? tag.statusChangedAt : moment.now;
  await db
    .update(tags)
    .set({ status, statusChangedAt, version: tag.version + 1 })
    .where(eq(tags.id, tag.id));
}

export function editTag(context: Context, address: TagAddress, edit: TagEdit): Promise<Tag> {
  return changeLiveTag(context, address, ({ db }, tag) =>
    db
      .update(tags)
      .set({ name: edit.name ?? tag.name, dailyLimitCents: edit.dailyLimitCents ?? tag.dailyLimitCents })
      .where(eq(tags.id, tag.id)),
  );
}

export function changePin(context: Context, address: TagAddress, pin: string): Promise<Tag> {
  return changeLiveTag(context, address, ({ db }, tag) =>
    db
      .update(tags)
      .set({ pinHash: hashPin(context.keyring, pin), pinFailCount: 0, pinLockedUntil: null })
      .where(eq(tags.id, tag.id)),
  );
}

export function setVendorBlock(
  context: Context,
  address: TagAddress,
  vendorId: string,
  blocked: boolean,
): Promise<Tag> {
  return changeLiveTag(context, address, async ({ db, moment }, { id: tagId }) => {
    const [vendor] = await db.select({ id: vendors.id }).from(vendors).where(hasId(vendors.id, vendorId));
    found(vendor, 'vendor');
    return blocked
      ? db.insert(vendorBlocks).values({ tagId, vendorId, createdAt: moment.now }).onConflictDoNothing()
      : db
          .delete(vendorBlocks)
          .where(and(eq(vendorBlocks.tagId, tagId), eq(vendorBlocks.vendorId, vendorId)));
  });
}

function changeLiveTag(context: Context, address: TagAddress, change: Change): Promise<Tag> {
  return changeTag(context, address, (scope, tag) => {
    if (tag.status === 'cancelled') throw new Refusal('tag_cancelled');
    return change(scope, tag);
  });
}

function changeTag(context: Context, { accountId, tagId }: TagAddress, change: Change): Promise<Tag> {
  return withOpenAccount(context, accountId, async (scope) => {
    const [tag] = await scope.db
      .select()
      .from(tags)
      .where(and(hasId(tags.id, tagId), eq(tags.accountId, accountId)));
    await change(scope, found(tag, 'tag'));
    return readTag(scope.db, scope.moment, tagId);
  });
}

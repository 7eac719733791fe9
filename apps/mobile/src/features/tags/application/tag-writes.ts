import type { Tag, TagEdit, TagLink } from '@prepaid-tag/contract/tags';
import { ExplainedError, isRefusal, isUncertain } from '@/core/api/failure';
import { useRooted } from '@/core/device/rooted';
import { acceptTag, heldAccount, refreshAccount } from '@/features/account/application/account-store';
import { confirmHolder } from '@/features/account/application/signing-in';
import { isLive } from '../domain/tag-rules';
import { patchTag, postPin, postTag, putVendorBlock } from '../infrastructure/tag-calls';

const ROOTED_WORDS = 'PIN changes are disabled on a rooted or jailbroken device.';

/** A failed write reloads too: it may have happened, or have been refused over something that we don't know yet. */
async function write(answer: Promise<Tag>): Promise<Tag> {
  try {
    const tag = await answer;
    acceptTag(tag);
    return tag;
  } catch (error) {
    void refreshAccount();
    throw error;
  }
}

interface Linked {
  tag: Tag;
  /** An earlier try linked it, so its name, limit and PIN are the ones given then. */
  byEarlierTry: boolean;
}

/** `knownTags` are the account's tags from before the first try, so that one linked by a lost reply stands out. */
export async function linkTag(link: TagLink, knownTags: Tag[]): Promise<Linked> {
  const isThisTag = (tag: Tag): boolean => tag.code === link.code || tag.tagUid === link.tagUid;
  try {
    return { tag: await write(postTag(link)), byEarlierTry: false };
  } catch (error) {
    const byEarlierTry = isRefusal(error, 'tag_already_linked', 'tag_cap');
    if (knownTags.some(isThisTag) || !(byEarlierTry || isUncertain(error))) throw error;
    await refreshAccount();
    const tag = heldAccount()?.tags.filter(isLive).find(isThisTag);
    if (!tag) throw error;
    return { tag, byEarlierTry };
  }
}

export async function editTag(tagId: string, edit: TagEdit): Promise<void> {
  await write(patchTag(tagId, edit));
}

export async function changePin(tag: Tag, pin: string): Promise<void> {
  if (useRooted.getState()) throw new ExplainedError(ROOTED_WORDS);
  await confirmHolder(`Change the PIN of ${tag.name}`);
  try {
    await write(postPin(tag.id, pin));
  } catch (error) {
    if (!isUncertain(error)) throw error;
    throw new ExplainedError('The new PIN was not confirmed, so the old one may still apply. Try again.');
  }
}

export async function setVendorBlock(tagId: string, vendorId: string, blocked: boolean): Promise<void> {
  await write(putVendorBlock(tagId, vendorId, blocked));
}

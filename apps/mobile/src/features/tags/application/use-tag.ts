import type { Tag } from '@prepaid-tag/contract/tags';
import { useSnapshot } from '@/features/account/application/snapshot-context';

/** Tags are never removed from an account, so one that a screen was opened for is always there. */
export function useTag(tagId: string): Tag {
  const tag = useSnapshot().account.tags.find(({ id }) => id === tagId);
  if (!tag) throw new Error('The account has no such tag');
  return tag;
}

import { type Account, account } from '@prepaid-tag/contract/accounts';
import { instant } from '@prepaid-tag/contract/fields';
import type { Tag } from '@prepaid-tag/contract/tags';
import { transaction } from '@prepaid-tag/contract/transactions';
import { z } from 'zod';

const activity = z.object({ recent: z.array(transaction), pending: z.array(transaction) });
export type Activity = z.output<typeof activity>;

/** What the server last said about the account. It is what Home shows, and what is stored for offline use. */
export const snapshot = z.object({ account, activity: activity.nullable(), readAt: instant });
export type Snapshot = z.output<typeof snapshot>;

/** Answers can arrive out of order. The version tells which of two is the server's later word on the status. */
function laterOf(held: Tag | undefined, arrived: Tag): Tag {
  return held && held.version > arrived.version ? held : arrived;
}

export function withTag(held: Account, arrived: Tag): Account {
  const tags = held.tags.some(({ id }) => id === arrived.id)
    ? held.tags.map((tag) => (tag.id === arrived.id ? laterOf(tag, arrived) : tag))
    : [...held.tags, arrived];
  return { ...held, tags };
}

export function keepingLaterTags(held: Account | undefined, arrived: Account): Account {
  const heldTags = new Map(held?.tags.map((tag) => [tag.id, tag]));
  return { ...arrived, tags: arrived.tags.map((tag) => laterOf(heldTags.get(tag.id), tag)) };
}

import { MAX_LIVE_TAGS } from '@prepaid-tag/contract/limits';
import type { Tag } from '@prepaid-tag/contract/tags';

export function isLive(tag: Tag): boolean {
  return tag.status !== 'cancelled';
}

export function isAtCap(tags: Tag[]): boolean {
  return tags.filter(isLive).length >= MAX_LIVE_TAGS;
}

// Phone keyboards swap quotes and dashes for typographic ones, and that must not stop a cancel.
function comparable(name: string): string {
  return name
    .normalize('NFKC')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—]/g, '-')
    .replace(/\uFE0F/g, '')
    .trim()
    .toLowerCase();
}

export function isNameOf(tag: Tag, typed: string): boolean {
  return comparable(typed) === comparable(tag.name);
}

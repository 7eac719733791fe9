import type { TagStatus } from '@prepaid-tag/contract/tags';

/** Keyed by the status that is asked for. */
export const STATUS_WORDS = {
  active: { name: 'Active', verb: 'unblock', done: 'unblocked', noun: 'Unblock' },
  blocked: { name: 'Blocked', verb: 'block', done: 'blocked', noun: 'Block' },
  cancelled: { name: 'Cancelled', verb: 'cancel', done: 'cancelled', noun: 'Cancellation' },
} satisfies Record<TagStatus, unknown>;

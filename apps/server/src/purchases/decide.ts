import { PIN_LOCK_MINUTES, PIN_TRIES } from '@prepaid-tag/contract/limits';
import type { TagStatus } from '@prepaid-tag/contract/tags';
import type { DeclineReason } from '@prepaid-tag/contract/transactions';

export interface PinState {
  pinFailCount: number;
  pinLockedUntil: Date | null;
}

export interface TagState extends PinState {
  status: TagStatus;
  dailyLimitCents: number;
  spentTodayCents: number;
}

export interface Attempt {
  amountCents: number;
  pinMatches: boolean;
  vendorBlocked: boolean;
}

export function isPinLocked({ pinLockedUntil }: Pick<PinState, 'pinLockedUntil'>, now: Date): boolean {
  return pinLockedUntil !== null && now < pinLockedUntil;
}

/** The seven checks, in order. Null approves. */
export function decide(
  attempt: Attempt,
  tag: TagState,
  balanceCents: number,
  now: Date,
): DeclineReason | null {
  if (tag.status === 'cancelled') return 'tag_cancelled';
  if (tag.status === 'blocked') return 'tag_blocked';
  if (isPinLocked(tag, now)) return 'pin_locked';
  if (!attempt.pinMatches) return 'bad_pin';
  if (attempt.vendorBlocked) return 'vendor_blocked';
  if (tag.spentTodayCents + attempt.amountCents > tag.dailyLimitCents) return 'daily_limit';
  if (balanceCents < attempt.amountCents) return 'insufficient_funds';
  return null;
}

/** What a decision does to the count of wrong PINs, or null where it leaves it alone. */
export function pinStateAfter(decision: DeclineReason | null, tag: PinState, now: Date): PinState | null {
  switch (decision) {
    case 'tag_cancelled':
    case 'tag_blocked':
    case 'pin_locked':
      return null;
    case 'bad_pin':
      // The count starts again with the lock, so that the tag has all its tries once the lock ends.
      return tag.pinFailCount + 1 < PIN_TRIES
        ? { pinFailCount: tag.pinFailCount + 1, pinLockedUntil: null }
        : { pinFailCount: 0, pinLockedUntil: new Date(now.getTime() + PIN_LOCK_MINUTES * 60_000) };
    default:
      return tag.pinFailCount === 0 ? null : { pinFailCount: 0, pinLockedUntil: null };
  }
}

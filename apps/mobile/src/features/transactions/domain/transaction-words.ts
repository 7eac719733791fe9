import { formatAud, formatCents } from '@prepaid-tag/contract/money';
import { DECLINE_WORDS, type DeclineReason, type Transaction } from '@prepaid-tag/contract/transactions';
import { countPoints } from '@/features/points/domain/points-words';

/** The API's `refund` is two things: a vendor paying back, and the balance going back to the bank. */
export type MovementKind = 'purchase' | 'topup' | 'vendorRefund' | 'bankRefund';

export const KIND_NAMES: Record<MovementKind, string> = {
  purchase: 'Purchase',
  topup: 'Top-up',
  vendorRefund: 'Refund',
  bankRefund: 'Refund to your bank',
};

export function kindOf({ type, vendorId }: Transaction): MovementKind {
  if (type !== 'refund') return type;
  return vendorId === null ? 'bankRefund' : 'vendorRefund';
}

export function titleOf(transaction: Transaction): string {
  const { type, vendorName } = transaction;
  if (vendorName === null) return KIND_NAMES[kindOf(transaction)];
  return type === 'refund' ? `Refund from ${vendorName}` : vendorName;
}

export function resultOf({ type, status }: Transaction): string {
  const failed = type === 'purchase' ? 'Reversed' : 'Failed';
  return { pending: 'Pending', approved: 'Approved', declined: 'Declined', failed }[status];
}

export function movedNoMoney({ status }: Transaction): boolean {
  return status === 'declined' || status === 'failed';
}

export function signedAmountOf(transaction: Transaction): string {
  const amount = formatCents(transaction.amountCents);
  if (movedNoMoney(transaction)) return amount;
  return `${['topup', 'vendorRefund'].includes(kindOf(transaction)) ? '+' : '−'}${amount}`;
}

const DECLINE_STORIES: Record<DeclineReason, string> = {
  tag_cancelled: 'The tag had been cancelled.',
  tag_blocked: 'The tag was temporarily blocked.',
  pin_locked: 'The PIN was locked after too many wrong tries.',
  bad_pin: 'The wrong PIN was entered at the terminal.',
  vendor_blocked: 'This vendor was blocked for the tag.',
  daily_limit: 'It would have taken the tag over its daily limit.',
  insufficient_funds: 'The balance was too low.',
};

const FAILURE_STORIES: Record<MovementKind, string | null> = {
  purchase: 'The terminal reversed this purchase. The money is back in your balance.',
  topup: 'The bank did not pay this top-up, so it is not in your balance. Check your bank details.',
  vendorRefund: null,
  bankRefund: 'The bank did not take this refund. The money is back in your balance.',
};

/** What happened, for anything that was not simply approved. */
export function storyOf(transaction: Transaction): string | null {
  if (transaction.declineReason) return `${DECLINE_STORIES[transaction.declineReason]} Nothing was charged.`;
  if (transaction.status === 'pending') return 'Waiting for the bank.';
  return transaction.status === 'failed' ? FAILURE_STORIES[kindOf(transaction)] : null;
}

/** A notification: the amount, vendor, tag name and result. */
export function announcementOf(transaction: Transaction): { title: string; body: string } {
  const { amountCents, vendorName, tagName, declineReason, pointsEarned } = transaction;
  const subjects = {
    purchase: `at ${vendorName}`,
    topup: 'top-up',
    vendorRefund: `refund from ${vendorName}`,
    bankRefund: 'refund to your bank',
  };
  const outcome = declineReason ? DECLINE_WORDS[declineReason] : storyOf(transaction);
  return {
    title: `${resultOf(transaction)}: ${formatAud(amountCents)} ${subjects[kindOf(transaction)]}`,
    body: [tagName, outcome, pointsEarned > 0 && countPoints(pointsEarned)].filter(Boolean).join(' · '),
  };
}

import type { TransactionType } from '@prepaid-tag/contract/transactions';
import type { Activity } from '@/features/account/domain/snapshot';

export const BANK_DELAY = 'up to 3 business days';

export function pendingCents(activity: Activity | null, type: TransactionType): number {
  return (activity?.pending ?? []).reduce((sum, one) => sum + (one.type === type ? one.amountCents : 0), 0);
}

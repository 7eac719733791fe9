import type { ReactNode } from 'react';
import { useSnapshot } from '@/features/account/application/snapshot-context';
import { useRecentOfTag } from '@/features/transactions/application/transaction-queries';
import { LoadState } from '../feedback/LoadState';
import { RecentTransactions } from '../transactions/RecentTransactions';

export function TagTransactions({ tagId, onSeeAll }: { tagId: string; onSeeAll: () => void }): ReactNode {
  const load = useRecentOfTag(tagId);
  const stored = useSnapshot().activity?.recent.filter((one) => one.tagId === tagId);
  // The stored copy holds only the account's latest, so finding none there does not mean that there are none.
  const transactions = load.data ?? (stored?.length ? stored : undefined);
  return (
    <RecentTransactions
      withoutTag
      transactions={transactions}
      standIn={<LoadState subject="its transactions" load={load} />}
      onSeeAll={onSeeAll}
    />
  );
}

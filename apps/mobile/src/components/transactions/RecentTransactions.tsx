import type { Transaction } from '@prepaid-tag/contract/transactions';
import type { ReactNode } from 'react';
import { RECENT_ROWS } from '@/features/transactions/application/transaction-queries';
import { AppText } from '../base/AppText';
import { Button } from '../base/Button';
import { Section } from '../base/Section';
import { TransactionRow } from './TransactionRow';

interface RecentTransactionsProps {
  transactions: Transaction[] | undefined;
  /** Shown while there is no list. */
  standIn: ReactNode;
  withoutTag?: boolean;
  onSeeAll: () => void;
}

export function RecentTransactions({
  transactions,
  standIn,
  withoutTag,
  onSeeAll,
}: RecentTransactionsProps): ReactNode {
  const rows = transactions
    ?.slice(0, RECENT_ROWS)
    .map((one) => <TransactionRow key={one.id} transaction={one} withoutTag={withoutTag} />);

  return (
    <Section
      title="Recent"
      aside={!!rows?.length && <Button kind="link" label="See all" onPress={onSeeAll} />}
    >
      {rows ?? standIn}
      {rows?.length === 0 && <AppText ink="quiet">No transactions yet</AppText>}
    </Section>
  );
}

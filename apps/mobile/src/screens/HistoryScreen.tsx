import { type ReactNode, useState } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { FilterBar } from '@/components/history/FilterBar';
import { ListPage } from '@/components/page/ListPage';
import { TransactionRow } from '@/components/transactions/TransactionRow';
import { useOffline } from '@/features/account/application/account-store';
import { useSnapshot } from '@/features/account/application/snapshot-context';
import { useHistory } from '@/features/transactions/application/transaction-queries';
import { type HistoryFilter, isFiltering } from '@/features/transactions/domain/history-filter';
import type { ScreenProps } from '@/navigation/routes';

export function HistoryScreen({ route }: ScreenProps<'History'>): ReactNode {
  const [filter, setFilter] = useState<HistoryFilter>({ ...route.params });
  const load = useHistory(filter);
  const offline = useOffline();
  const stored = useSnapshot().activity?.recent;
  const filtering = isFiltering(filter);
  const items = load.data ?? (offline && !filtering ? stored : null) ?? [];

  return (
    <ListPage
      title="History"
      subject={items.length > 0 ? 'older transactions' : 'your transactions'}
      load={load}
      items={items}
      toolbar={<FilterBar filter={filter} onChange={setFilter} />}
      renderRow={(transaction) => <TransactionRow transaction={transaction} />}
      empty={
        filtering ? (
          <EmptyState
            icon="filter-outline"
            title="No transactions match"
            hint="Try other dates or fewer filters."
            action={{ label: 'Clear filters', onPress: () => setFilter({}) }}
          />
        ) : (
          <EmptyState
            icon="receipt-outline"
            title="No transactions yet"
            hint="Top-ups and purchases will appear here."
          />
        )
      }
    />
  );
}

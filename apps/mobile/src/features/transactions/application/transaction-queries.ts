import type { Transaction } from '@prepaid-tag/contract/transactions';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { BY_CURSOR } from '@/core/api/query-client';
import type { HistoryFilter } from '../domain/history-filter';
import { getTransaction, getTransactions } from '../infrastructure/transaction-calls';

export const RECENT_ROWS = 5;

export function useHistory(filter: HistoryFilter): UseInfiniteQueryResult<Transaction[]> {
  return useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: ['history', filter],
    queryFn: ({ pageParam, signal }) => getTransactions({ ...filter, cursor: pageParam }, signal),
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}

export function useRecentOfTag(tagId: string): UseQueryResult<Transaction[]> {
  return useQuery({
    queryKey: ['recent', tagId],
    queryFn: async () => (await getTransactions({ tagId, limit: RECENT_ROWS })).items,
  });
}

export function useTransaction(id: string, known?: Transaction): UseQueryResult<Transaction> {
  return useQuery({ queryKey: ['transaction', id], queryFn: () => getTransaction(id), initialData: known });
}

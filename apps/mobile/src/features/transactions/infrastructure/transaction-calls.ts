import {
  type Transaction,
  transaction,
  type TransactionPage,
  transactionPage,
  type TransactionQuery,
} from '@prepaid-tag/contract/transactions';
import { callServer } from '@/core/api/client';

export function getTransactions(
  params: Partial<TransactionQuery>,
  signal?: AbortSignal,
): Promise<TransactionPage> {
  return callServer(transactionPage, { url: '/transactions', params, signal });
}

export function getTransaction(id: string): Promise<Transaction> {
  return callServer(transaction, { url: `/transactions/${id}` });
}

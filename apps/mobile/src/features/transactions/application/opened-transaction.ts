import type { Transaction } from '@prepaid-tag/contract/transactions';
import { create } from 'zustand';
import { onSessionEnd } from '@/core/auth/session-store';

export interface OpenedTransaction {
  id: string;
  /** What the row that was tapped already knew, shown until the server answers. */
  known?: Transaction;
}

/** The transaction whose detail lies over the current screen. */
export const useOpenedTransaction = create<OpenedTransaction | null>(() => null);

export function openTransaction(id: string, known?: Transaction): void {
  useOpenedTransaction.setState({ id, known }, true);
}

export function closeTransaction(): void {
  useOpenedTransaction.setState(null, true);
}

onSessionEnd(closeTransaction);

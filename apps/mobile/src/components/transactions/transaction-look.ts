import type { Transaction, TransactionStatus } from '@prepaid-tag/contract/transactions';
import { kindOf, movedNoMoney, type MovementKind } from '@/features/transactions/domain/transaction-words';
import type { Tone } from '@/theme/palette';
import type { IconName } from '../base/Icon';

export const RESULT_TONES: Record<TransactionStatus, Tone> = {
  approved: 'good',
  pending: 'warning',
  declined: 'bad',
  failed: 'bad',
};

const ICONS: Record<MovementKind, IconName> = {
  purchase: 'bag-handle-outline',
  topup: 'arrow-down',
  vendorRefund: 'arrow-undo-outline',
  bankRefund: 'arrow-up',
};

export function iconOf(transaction: Transaction): IconName {
  if (transaction.status === 'pending') return 'time-outline';
  return movedNoMoney(transaction) ? 'close' : ICONS[kindOf(transaction)];
}

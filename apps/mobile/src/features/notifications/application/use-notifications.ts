import { useEffect } from 'react';
import { onSessionEnd } from '@/core/auth/session-store';
import { onResume } from '@/core/device/foreground';
import { showToast } from '@/core/toasts';
import { heldAccount, refreshAccount } from '@/features/account/application/account-store';
import { openTransaction } from '@/features/transactions/application/opened-transaction';
import { announcementOf, movedNoMoney } from '@/features/transactions/domain/transaction-words';
import type { TransactionMessage } from '../domain/notifier';
import { installationId } from '../infrastructure/installation-id';
import { streamNotifier } from '../infrastructure/stream-notifier';
import { tray } from '../infrastructure/tray';
import { usePermission } from './permission-store';

// Catching up can bring many events at once, and they need only one reload.
const RELOAD_AFTER_MS = 50;

async function announce({ eventId, transaction }: TransactionMessage): Promise<void> {
  const words = announcementOf(transaction);
  const key = `${transaction.id}:${eventId}`;
  if (await tray.show({ ...words, key, transactionId: transaction.id }).catch(() => false)) return;
  showToast({
    ...words,
    type: movedNoMoney(transaction) ? 'error' : 'success',
    onPress: () => openTransaction(transaction.id, transaction),
  });
}

/** Announces every transaction of the signed-in account, and reloads what it changed. */
export function useNotifications(accountId: string): void {
  useEffect(() => {
    const notifier = streamNotifier(accountId, heldAccount()?.lastEventId ?? 0);
    let reload: ReturnType<typeof setTimeout> | undefined;

    function checkIn(): void {
      void notifier.permissionStatus().then((status) => usePermission.setState(status, true));
      // Messages don't depend on it, and the next resume tries again.
      installationId()
        .then((id) => notifier.register(id))
        .catch(() => undefined);
    }

    checkIn();
    const stops = [
      onResume(checkIn),
      tray.onTap(openTransaction),
      notifier.onMessage((message) => {
        void announce(message);
        reload ??= setTimeout(() => {
          reload = undefined;
          void refreshAccount();
        }, RELOAD_AFTER_MS);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [accountId]);
}

onSessionEnd(() => tray.clear());

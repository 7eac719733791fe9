import type { Transaction } from '@prepaid-tag/contract/transactions';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface TransactionMessage {
  /** Counts 1, 2, 3 within the account. */
  eventId: number;
  transaction: Transaction;
}

/** Where word of each transaction comes from. A push service could stand here in place of the event stream. */
export interface Notifier {
  register(token: string): Promise<void>;
  /** Gives each message once, until the returned function is called. */
  onMessage(handler: (message: TransactionMessage) => void): () => void;
  permissionStatus(): Promise<NotificationPermission>;
}

interface TrayNotification {
  key: string;
  title: string;
  body: string;
  transactionId: string;
}

/** The system's own place for notifications. */
export interface Tray {
  permission(): Promise<NotificationPermission>;
  askPermission(): Promise<void>;
  /** Null where the system's settings cannot be opened from an app. */
  openSettings: (() => void) | null;
  /** False where the holder will not see it now, so that the app shows it itself. */
  show(notification: TrayNotification): Promise<boolean>;
  onTap(handler: (transactionId: string) => void): () => void;
  clear(): void;
}

import { Platform } from 'react-native';
import { create } from 'zustand';
import type { NotificationPermission } from '../domain/notifier';
import { tray } from '../infrastructure/tray';

export const usePermission = create<NotificationPermission>(() => 'undetermined');

export const openNotificationSettings = tray.openSettings;

export async function askPermission(): Promise<void> {
  await tray.askPermission();
  usePermission.setState(await tray.permission(), true);
}

/** A browser only asks in answer to a click, which is the button in Settings. */
export async function askPermissionAtSignIn(): Promise<void> {
  if (Platform.OS !== 'web') await askPermission();
}

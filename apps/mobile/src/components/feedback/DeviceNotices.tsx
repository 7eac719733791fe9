import type { ReactNode } from 'react';
import { useRooted } from '@/core/device/rooted';
import {
  openNotificationSettings,
  usePermission,
} from '@/features/notifications/application/permission-store';
import { Notice } from './Notice';

export function RootedNotice(): ReactNode {
  return (
    useRooted() && (
      <Notice
        tone="warning"
        icon="warning-outline"
        title="This device is rooted or jailbroken"
        body="Other apps may be able to read what you type, so PIN changes are disabled."
      />
    )
  );
}

export function NotificationsOffNotice(): ReactNode {
  const openSettings = openNotificationSettings && {
    label: 'Open system settings',
    onPress: openNotificationSettings,
  };
  return (
    usePermission() === 'denied' && (
      <Notice
        tone="warning"
        icon="notifications-off-outline"
        title="Notifications are off"
        body="History still has every transaction."
        actions={openSettings ? [openSettings] : undefined}
      />
    )
  );
}

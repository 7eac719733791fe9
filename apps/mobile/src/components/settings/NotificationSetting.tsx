import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  askPermission,
  openNotificationSettings,
  usePermission,
} from '@/features/notifications/application/permission-store';
import { layout } from '@/theme/layout';
import { useSurfaces } from '@/theme/surfaces';
import { Button } from '../base/Button';
import { IconTile } from '../base/Icon';
import { Summary } from '../base/Summary';

const WORDS = {
  granted: {
    title: 'Allowed',
    detail: 'One for every transaction, while the app is open or when you next open it.',
  },
  undetermined: { title: 'Not turned on', detail: 'Get a notification for every transaction.' },
  denied: {
    title: 'Denied',
    detail: `Allow them in ${openNotificationSettings ? 'the system’s settings' : 'your browser’s settings for this site'}.`,
  },
};

export function NotificationSetting(): ReactNode {
  const permission = usePermission();
  const granted = permission === 'granted';
  return (
    <View style={[useSurfaces().row, layout.stack]}>
      <View accessible style={layout.row}>
        <IconTile
          name={granted ? 'notifications-outline' : 'notifications-off-outline'}
          tone={granted ? 'good' : 'warning'}
        />
        <Summary {...WORDS[permission]} />
      </View>
      {permission === 'undetermined' && (
        <Button kind="secondary" compact label="Turn on notifications" onPress={() => void askPermission()} />
      )}
      {permission === 'denied' && openNotificationSettings && (
        <Button kind="secondary" compact label="Open system settings" onPress={openNotificationSettings} />
      )}
    </View>
  );
}

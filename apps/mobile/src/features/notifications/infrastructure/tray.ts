import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { Tray } from '../domain/notifier';

const CHANNEL_ID = 'transactions';

// Without a handler, a notification that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Transactions',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const tray: Tray = {
  // `granted` stays true on Android where notifications are switched off in the settings. `status` does not.
  permission: async () => (await Notifications.getPermissionsAsync()).status,

  async askPermission() {
    await ensureChannel();
    await Notifications.requestPermissionsAsync();
  },

  openSettings: () => void Linking.openSettings(),

  async show({ key, title, body, transactionId }) {
    if ((await tray.permission()) !== 'granted') return false;
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: key,
      content: { title, body, data: { transactionId } },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
    return true;
  },

  onTap(handler) {
    const take = (response: Notifications.NotificationResponse | null): void => {
      const transactionId: unknown = response?.notification.request.content.data?.transactionId;
      if (typeof transactionId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      handler(transactionId);
    };
    // The tap that started the app came before any listener.
    take(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    return () => subscription.remove();
  },

  clear: () => void Notifications.dismissAllNotificationsAsync(),
};

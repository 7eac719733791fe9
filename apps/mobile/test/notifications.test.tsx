import { act, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import { launchSignedIn, settle, tap } from './holder';
import { setNotificationPermission } from './phone';
import { PURCHASE } from './samples';
import { eventText, type ScriptedServer, scriptServer } from './scripted-server';

const TAPPED = { notification: { request: { content: { data: { transactionId: PURCHASE.id } } } } } as any;

let server: ScriptedServer;
beforeEach(() => void (server = scriptServer()));

async function resume(): Promise<void> {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.filter(([event]) => event === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener('active')));
  await settle();
}

test('each event becomes one local notification, with amount, vendor, tag and result', async () => {
  await launchSignedIn();
  server.streams[0].write(eventText(5) + eventText(5));
  await settle();

  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.calls).toEqual([
    [
      {
        identifier: `${PURCHASE.id}:5`,
        content: {
          title: 'Approved: AUD 12.50 at Canteen A',
          body: 'Blue band · 12 points',
          data: { transactionId: PURCHASE.id },
        },
        trigger: Platform.OS === 'android' ? { channelId: 'transactions' } : null,
      },
    ],
  ]);
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('resuming catches up from the last event, and registers the same installation', async () => {
  await launchSignedIn();
  server.streams[0].write(eventText(5));
  await settle();
  await resume();

  expect(server.streams.map(({ lastEventId, signal }) => [lastEventId, signal.aborted])).toEqual([
    ['4', true],
    ['5', false],
  ]);
  const [first, second] = server.bodies('PUT /devices');
  expect(first).toEqual({ pushToken: expect.any(String), platform: Platform.OS });
  expect(second).toEqual(first);
});

test('a tap on a notification opens its transaction', async () => {
  await launchSignedIn();
  const [[listener]] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.calls;
  await act(async () => listener(TAPPED));
  await settle();

  expect(screen.getByRole('heading', { name: 'Purchase' })).toBeOnTheScreen();
});

test('so does the tap that started the app, once', async () => {
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValue(TAPPED);
  await launchSignedIn();

  expect(await screen.findByRole('heading', { name: 'Purchase' })).toBeOnTheScreen();
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a denied permission shows a banner and leads to the system’s settings, until it is granted', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  setNotificationPermission('denied');
  await launchSignedIn();
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();

  await tap('Settings');
  await tap('Open system settings');
  expect(openSettings).toHaveBeenCalledTimes(1);

  setNotificationPermission('granted');
  await resume();
  expect(screen.getByText('Allowed')).toBeOnTheScreen();
});

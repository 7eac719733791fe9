import { Platform } from 'react-native';
import { z } from 'zod';
import { callServer } from '@/core/api/client';
import { onResume } from '@/core/device/foreground';
import { watchNetwork } from '@/core/device/network';
import type { Notifier } from '../domain/notifier';
import { type EventStream, followEvents } from './event-stream';
import { streamPlace } from './stream-place';
import { tray } from './tray';

/** Follows the server's event stream from where this device left off, or else from `firstEventId`. */
export function streamNotifier(accountId: string, firstEventId: number): Notifier {
  const place = streamPlace(accountId);
  const remember = (eventId: number): void => void place.write(eventId).catch(() => undefined);

  return {
    async register(pushToken) {
      const data = { pushToken, platform: Platform.OS };
      await callServer(z.unknown(), { method: 'PUT', url: '/devices', data });
    },

    onMessage(handler) {
      let stream: EventStream | undefined;
      let stopped = false;
      void place.read().then((stored) => {
        if (stopped) return;
        if (stored === null) remember(firstEventId);
        stream = followEvents(stored ?? firstEventId, (message) => {
          remember(message.eventId);
          handler(message);
        });
      });
      const stopResume = onResume(() => stream?.reconnect());
      const stopNetwork = watchNetwork((hasNetwork) => hasNetwork && stream?.reconnect());
      return () => {
        stopped = true;
        stopResume();
        stopNetwork();
        stream?.close();
      };
    },

    permissionStatus: () => tray.permission(),
  };
}

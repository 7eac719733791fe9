import type { Tray } from '../domain/notifier';

const supported = typeof Notification !== 'undefined';
const shown = new Set<Notification>();
let tapHandler: ((transactionId: string) => void) | null = null;

export const tray: Tray = {
  async permission() {
    if (!supported) return 'denied';
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  },

  async askPermission() {
    if (supported) await Notification.requestPermission();
  },

  openSettings: null,

  async show({ key, title, body, transactionId }) {
    if ((await tray.permission()) !== 'granted') return false;
    const notification = new Notification(title, { body, tag: key });
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      tapHandler?.(transactionId);
    };
    // A desktop may mute a browser's notifications, so a tab that is in view shows a toast too.
    return document.hidden;
  },

  onTap(handler) {
    tapHandler = handler;
    return () => {
      tapHandler = null;
    };
  },

  clear: () => shown.forEach((notification) => notification.close()),
};

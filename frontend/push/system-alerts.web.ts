import type { SystemAlerts, Tap } from './system-alerts';

// Safari on a phone has none in a tab, and no browser has them on plain http.
const available = 'Notification' in window && window.isSecureContext;
const shown = new Set<Notification>();
let hearTap: ((tap: Tap) => void) | undefined;

export const systemAlerts: SystemAlerts = {
  async permission() {
    if (!available) return 'unavailable';
    return Notification.permission === 'default' ? 'undecided' : Notification.permission;
  },

  ask: async () => available && (await Notification.requestPermission()) === 'granted',

  // A hidden tab waits longer, so that one in view is the one that tells.
  gather: () => new Promise((resolve) => setTimeout(resolve, document.hidden ? 600 : 200)),

  async show({ title, body, link, seq, tag }) {
    const notification = new Notification(title, { body, tag: tag ?? String(seq) });
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      hearTap?.({ link, seq });
    };
  },

  setBadge: async () => undefined,

  onTap(handler) {
    hearTap = handler;
    return () => (hearTap = undefined);
  },

  clear: async () => shown.forEach((notification) => notification.close()),
};

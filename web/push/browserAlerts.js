import { onTap, reportTap } from '../../src/store/alertTaps.js';

const PERMISSIONS = { granted: 'granted', default: 'denied', denied: 'blocked' };
// Given any longer delay, a timer fires at once.
const LONGEST_TIMER = 2 ** 31 - 1;

const timers = new Map();

// See public/notification-taps.js.
navigator.serviceWorker?.addEventListener('message', ({ data: message }) => {
  if (message.type === 'notification-tap') reportTap(message.data);
});

const activeWorker = async () => {
  const registration = await navigator.serviceWorker?.getRegistration();
  return registration?.active ? registration : null;
};

// Browsers on phones show notifications only through a service worker. A private window has none.
const showLocal = async ({ id, title, body, data }) => {
  // The tag makes one notification out of those that several tabs show.
  const options = { tag: id, body, data, icon: '/app/icon.svg' };
  const worker = await activeWorker();
  if (worker) {
    await worker.showNotification(title, options);
  } else {
    new Notification(title, options).onclick = () => {
      focus();
      reportTap(data);
    };
  }
};

const cancelLocal = async id => {
  clearTimeout(timers.get(id));
  timers.delete(id);
};

// Safari on an iPhone has notifications only once the app is on the home screen.
const permission = async () => PERMISSIONS[globalThis.Notification?.permission] ?? 'unavailable';

/** The part of PushGateway that the browser provides. Its schedule lasts as long as the page. */
export const browserAlerts = {
  scheduleLocal: async (alert, at) => {
    await cancelLocal(alert.id);
    const ring = () => {
      timers.delete(alert.id);
      showLocal(alert);
    };
    timers.set(alert.id, setTimeout(ring, Math.min(at - Date.now(), LONGEST_TIMER)));
  },
  pendingLocal: async () => [...timers.keys()],
  cancelLocal,
  showLocal,
  clearLocal: async () => {
    await Promise.all([...timers.keys()].map(cancelLocal));
    if ((await permission()) !== 'granted') return;
    const onShow = await (await activeWorker())?.getNotifications();
    onShow?.forEach(notification => notification.close());
  },
  onTap,
  permission,
  requestPermission: async () => PERMISSIONS[await Notification.requestPermission()],
};

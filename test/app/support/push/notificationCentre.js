// The native halves of notifee and react-native-permissions, in memory. Imported before
// native/push, it lets both libraries' own JavaScript run, checks of their arguments included.
import { DeviceEventEmitter, NativeModules } from 'react-native';
import WebSocket from 'ws';

const PRESS = 1;

const newPhone = () => ({ permission: 'granted', scheduled: new Map(), shown: [] });

export const centre = {
  ...newPhone(),
  reset: () => Object.assign(centre, newPhone()),
  /** What the system does when a trigger's time comes. */
  ring: id => {
    centre.shown.push(centre.scheduled.get(id).notification);
    centre.scheduled.delete(id);
  },
  tap: notification =>
    DeviceEventEmitter.emit('app.notifee.notification-event', {
      type: PRESS,
      detail: { notification },
    }),
};

Object.assign(NativeModules, {
  NotifeeApiModule: {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn(async () => {}),
    isChannelBlocked: async () => false,
    getInitialNotification: async () => null,
    createTriggerNotification: async (notification, trigger) =>
      centre.scheduled.set(notification.id, { notification, trigger }),
    getTriggerNotificationIds: async () => [...centre.scheduled.keys()],
    displayNotification: async notification => centre.shown.push(notification),
    cancelTriggerNotification: async id => centre.scheduled.delete(id),
    cancelAllNotificationsWithIds: async ids => ids.forEach(id => centre.scheduled.delete(id)),
    cancelAllNotifications: async () => Object.assign(centre, { scheduled: new Map(), shown: [] }),
  },
  RNPermissions: {
    checkNotifications: async () => ({ status: centre.permission }),
    check: async () => centre.permission,
    requestNotifications: async () => ({ status: (centre.permission = 'granted') }),
    request: async () => (centre.permission = 'granted'),
  },
});

// A phone has WebSocket; Node 20 does not. A phone's also reports a failure by closing, where ws
// would throw unless somebody listens for errors.
globalThis.WebSocket = class extends WebSocket {
  constructor(address) {
    super(address);
    this.on('error', () => this.terminate());
  }
};

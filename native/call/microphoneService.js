import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
} from '@notifee/react-native';
import pLimit from 'p-limit';

const CHANNEL = 'call';

// The service has no work of its own, and runs until it is stopped.
notifee.registerForegroundService(() => new Promise(() => {}));

const start = async notice => {
  await notifee.createChannel({ id: CHANNEL, name: notice, importance: AndroidImportance.LOW });
  await notifee.displayNotification({
    id: CHANNEL,
    title: notice,
    android: {
      channelId: CHANNEL,
      smallIcon: 'ic_notification',
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE],
      ongoing: true,
      autoCancel: false,
      visibility: AndroidVisibility.SECRET,
      pressAction: { id: 'default' },
    },
  });
};

// In order, so that a quick Leave cannot stop the service before it has started.
const queue = pLimit(1);
const inTurn = step => {
  queue(step).catch(error => console.warn('The call service failed.', error));
};

/** Android cuts the microphone of an app in the background unless such a service is running. */
export const runMicrophoneService = notice => {
  inTurn(() => start(notice));
  return () => inTurn(() => notifee.stopForegroundService());
};

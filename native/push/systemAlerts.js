import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidVisibility,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { checkNotifications, openSettings, requestNotifications } from 'react-native-permissions';
import { i18n } from '../../src/config/i18n.js';
import { onTap, reportTap } from '../../src/store/alertTaps.js';
import { LIGHT } from '../../src/theme/colors.js';

const CHANNEL = 'reminders';

const notificationOf = async ({ id, title, body, data }) => {
  // Making the channel again only renames it, which keeps it in the reader's language.
  await notifee.createChannel({
    id: CHANNEL,
    name: i18n.t('notifications.channel'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  const android = {
    channelId: CHANNEL,
    smallIcon: 'ic_notification',
    color: LIGHT.brand,
    visibility: AndroidVisibility.PRIVATE,
    pressAction: { id: 'default' },
  };
  return { id, title, body, data, android, ios: { sound: 'default' } };
};

// The notification of a call in progress is notifee's too, and carries no data.
const followPress = ({ notification }) => notification.data?.kind && reportTap(notification.data);

const followEvent = async ({ type, detail }) => {
  if (type === EventType.PRESS) followPress(detail);
};

notifee.onBackgroundEvent(followEvent);
notifee.onForegroundEvent(followEvent);
// iOS reports the tap that started the app as an event. Android repeats it to whoever asks, the
// next person to sign in included, so it is asked once.
if (Platform.OS === 'android')
  notifee.getInitialNotification().then(opening => opening && followPress(opening));

// Android admits that it will not ask again only in answer to a request, never to a check.
let lastAnswer = null;

const permission = async () => {
  const { status } = await checkNotifications();
  if (status === 'granted') return (await notifee.isChannelBlocked(CHANNEL)) ? 'blocked' : status;
  return lastAnswer === 'blocked' ? lastAnswer : status;
};

/** The part of PushGateway that the phone's own system provides. */
export const systemAlerts = {
  scheduleLocal: async (alert, at) => {
    await notifee.createTriggerNotification(await notificationOf(alert), {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      // An exact alarm needs a permission that Android 14 withholds, and then silently never rings.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  },
  pendingLocal: () => notifee.getTriggerNotificationIds(),
  cancelLocal: id => notifee.cancelTriggerNotification(id),
  showLocal: async alert => {
    await notifee.displayNotification(await notificationOf(alert));
  },
  clearLocal: () => notifee.cancelAllNotifications(),
  onTap,
  permission,
  requestPermission: async () => {
    ({ status: lastAnswer } = await requestNotifications(['alert', 'sound']));
    return permission();
  },
  openSettings: () => openSettings('notifications'),
};

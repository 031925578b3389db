import { useDeviceToken } from '../../api/services/push.js';
import {
  useLiveNotices,
  useLocalReminders,
  useNoAlerts,
} from '../../hooks/notifications/useNoticeDelivery.js';
import { useUser } from '../../store/account.js';

const Listening = () => {
  useDeviceToken();
  useLocalReminders();
  useLiveNotices();
  return null;
};

const Silent = () => {
  useNoAlerts();
  return null;
};

const NoticeDelivery = () => (useUser() ? <Listening /> : <Silent />);

export default NoticeDelivery;

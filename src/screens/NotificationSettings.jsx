import { useTranslation } from 'react-i18next';
import { useCalendarFeed } from '../api/services/calendar.js';
import { useNotificationSettings } from '../api/services/notificationSettings.js';
import Loaded from '../components/layout/Loaded.jsx';
import Screen from '../components/layout/Screen.jsx';
import CalendarFeed from '../components/notifications/CalendarFeed.jsx';
import DevicePermission from '../components/notifications/DevicePermission.jsx';
import NoticeSwitches from '../components/notifications/NoticeSwitches.jsx';
import { Skeleton } from '../components/ui/index.js';

const NotificationSettings = () => {
  const { t } = useTranslation();
  const settings = useNotificationSettings();
  const feed = useCalendarFeed();
  return (
    <Screen title={t('notifications.settings')} width="form">
      <DevicePermission />
      <Loaded query={settings}>
        {saved => (
          <>
            <NoticeSwitches saved={saved} />
            <Loaded query={feed} skeleton={<Skeleton rows={1} />}>
              {({ url }) => <CalendarFeed url={url} />}
            </Loaded>
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default NotificationSettings;

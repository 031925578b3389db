import { useTranslation } from 'react-i18next';
import { useNotices } from '../api/services/notices.js';
import List from '../components/layout/List.jsx';
import Screen from '../components/layout/Screen.jsx';
import NoticeCard from '../components/notifications/NoticeCard.jsx';
import { IconButton, Placeholder } from '../components/ui/index.js';
import { useToday } from '../hooks/useFormat.js';
import { useNewNotices } from '../hooks/notifications/useNewNotices.js';

const Inbox = ({ navigation }) => {
  const { t } = useTranslation();
  const today = useToday();
  const notices = useNotices();
  const isNew = useNewNotices(notices.data);
  const settingsButton = (
    <IconButton
      icon="options-outline"
      label={t('notifications.settings')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
  return (
    <Screen title={t('notifications.inbox')} actions={settingsButton} scroll={false}>
      <List
        query={notices}
        renderItem={notice => <NoticeCard notice={notice} isNew={isNew(notice)} today={today} />}
        empty={
          <Placeholder
            icon="notifications-outline"
            title={t('notifications.emptyTitle')}
            hint={t('notifications.emptyHint')}
          />
        }
      />
    </Screen>
  );
};

export default Inbox;

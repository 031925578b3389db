import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useNotices } from '../../api/services/notices.js';
import { IconButton } from '../ui/index.js';

const MOST_COUNTED = 9;

const InboxBell = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useNotices().data?.filter(notice => !notice.read).length ?? 0;
  const unread = count > MOST_COUNTED ? `${MOST_COUNTED}+` : count;
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? t('notifications.bellUnread', { unread }) : t('notifications.inbox')}
      badge={count > 0 && unread}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
};

export default InboxBell;

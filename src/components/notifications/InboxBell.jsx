import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNotices } from '../../api/services/notices.js';
import { radius, space, themedStyles } from '../../theme/index.js';
import { IconButton, Text } from '../ui/index.js';

const MOST_COUNTED = 9;

const InboxBell = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const count = useNotices().data?.filter(notice => !notice.read).length ?? 0;
  const unread = count > MOST_COUNTED ? `${MOST_COUNTED}+` : count;
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? t('notifications.bellUnread', { unread }) : t('notifications.inbox')}
      onPress={() => navigation.navigate('Inbox')}
    >
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="tab" color="onPrimary" maxFontSizeMultiplier={1.3}>
            {unread}
          </Text>
        </View>
      )}
    </IconButton>
  );
};

const useStyles = themedStyles(colors => ({
  badge: {
    position: 'absolute',
    top: -space.xs,
    right: -space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
}));

export default InboxBell;

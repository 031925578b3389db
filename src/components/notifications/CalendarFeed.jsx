import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ApiError, showError } from '../../api/errors.js';
import { useMakeCalendarFeed, useRevokeCalendarFeed } from '../../api/services/calendar.js';
import { ports } from '../../ports/index.js';
import { showToast } from '../../store/toast.js';
import { radius, space, themedStyles } from '../../theme/index.js';
import ConfirmSheet from '../layout/ConfirmSheet.jsx';
import { Menu, MenuRow, Stack, Text } from '../ui/index.js';

const failWith = code => () => showError(new ApiError({ code }));

const NoFeed = () => {
  const { t } = useTranslation();
  const make = useMakeCalendarFeed();
  return (
    <Menu title={t('notifications.feed.title')}>
      <MenuRow
        icon="calendar-outline"
        label={t('notifications.feed.make')}
        hint={t('notifications.feed.makeHint')}
        busy={make.isPending}
        onPress={make.mutate}
      />
    </Menu>
  );
};

const Feed = ({ url }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const revoke = useRevokeCalendarFeed();
  const [confirming, setConfirming] = useState(false);

  const subscribe = () =>
    Linking.openURL(url.replace(/^https?/, 'webcal')).catch(failWith('no_calendar_app'));
  const copy = () =>
    ports
      .shareLink(url)
      .then(({ copied }) => copied && showToast(t('notifications.feed.copied')))
      .catch(failWith('not_copied'));

  return (
    <>
      <Menu title={t('notifications.feed.title')}>
        <Stack gap="sm" style={styles.about}>
          <Text variant="small" color="secondary">
            {t('notifications.feed.keepPrivate')}
          </Text>
          <Text selectable variant="small" style={styles.address}>
            {url}
          </Text>
        </Stack>
        <MenuRow icon="calendar-outline" label={t('notifications.feed.open')} onPress={subscribe} />
        <MenuRow icon="copy-outline" label={t('notifications.feed.copy')} onPress={copy} />
        <MenuRow
          danger
          icon="unlink-outline"
          label={t('notifications.feed.revoke')}
          onPress={() => setConfirming(true)}
        />
      </Menu>
      {confirming && (
        <ConfirmSheet
          destructive
          title={t('notifications.feed.revokeTitle')}
          message={t('notifications.feed.revokeMessage')}
          confirmLabel={t('notifications.feed.revoke')}
          mutation={revoke}
          onConfirm={revoke.mutate}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
};

const CalendarFeed = ({ url }) => (url ? <Feed url={url} /> : <NoFeed />);

const useStyles = themedStyles(colors => ({
  about: { padding: space.lg },
  address: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.muted },
}));

export default CalendarFeed;

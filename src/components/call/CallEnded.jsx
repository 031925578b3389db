import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useGoBack } from '../../hooks/useRoutes.js';
import { space } from '../../theme/index.js';
import Screen from '../layout/Screen.jsx';
import { Button, Placeholder, Stack } from '../ui/index.js';

const ENDINGS = {
  left: { icon: 'leaf-outline', mayRejoin: true },
  replaced: { icon: 'phone-portrait-outline', mayRejoin: true },
  outside_join_window: { icon: 'time-outline' },
  room_expired: { icon: 'time-outline' },
  room_closed: { icon: 'calendar-clear-outline' },
  signed_out: { icon: 'log-out-outline' },
  token_refused: { icon: 'key-outline' },
};

export const isEnding = reason => reason in ENDINGS;

/** Says why one is not, or no longer, in the room. */
const CallEnded = ({ reason, onRejoin }) => {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { icon, mayRejoin } = ENDINGS[reason];
  const title = t(`call.ended.${reason}.title`);
  useAnnouncement(title);
  return (
    <Screen title={t('call.room')} width="form">
      <Placeholder role="alert" icon={icon} title={title} hint={t(`call.ended.${reason}.hint`)}>
        <Stack gap="sm" style={styles.actions}>
          <Button label={t('common.done')} onPress={goBack} />
          {mayRejoin && <Button variant="outline" label={t('call.rejoin')} onPress={onRejoin} />}
        </Stack>
      </Placeholder>
    </Screen>
  );
};

const styles = StyleSheet.create({ actions: { alignSelf: 'stretch', marginTop: space.md } });

export default CallEnded;

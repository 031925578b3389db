import { mayJoin } from '@alento/domain/policy.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showError } from '../../api/errors.js';
import { useByClock } from '../../hooks/useNow.js';
import { useOffline } from '../../store/connection.js';
import { Button } from '../ui/index.js';

/** Turns on by itself as the session's join window opens, and off as it closes. */
const JoinButton = ({ session, ...button }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offline = useOffline();
  const open = useByClock(now => mayJoin(session, now));
  return (
    <Button
      icon="videocam"
      label={t('booking.sessions.join')}
      disabled={!open}
      onPress={() =>
        offline
          ? showError({ code: 'offline' })
          : navigation.navigate('VideoRoom', { id: session.id })
      }
      {...button}
    />
  );
};

export default JoinButton;

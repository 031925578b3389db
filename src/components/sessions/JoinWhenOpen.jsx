import { JOIN_EARLY, mayJoin } from '@alento/domain/policy.js';
import { MINUTE } from '@alento/domain/time.js';
import { useTranslation } from 'react-i18next';
import { useByClock } from '../../hooks/useNow.js';
import JoinButton from '../call/JoinButton.jsx';
import { Stack, Text } from '../ui/index.js';

/** The Join button, and while it is off, when it turns on. */
const JoinWhenOpen = ({ session }) => {
  const { t } = useTranslation();
  const open = useByClock(now => mayJoin(session, now));
  return (
    <Stack gap="xs">
      <JoinButton session={session} />
      {!open && (
        <Text variant="caption" color="secondary" center>
          {t('booking.roomOpens', { minutes: JOIN_EARLY / MINUTE })}
        </Text>
      )}
    </Stack>
  );
};

export default JoinWhenOpen;

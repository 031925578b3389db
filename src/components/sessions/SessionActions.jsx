import { clientMayChange } from '@alento/domain/policy.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useByClock } from '../../hooks/useNow.js';
import { useUser } from '../../store/account.js';
import { Button, Row, Stack } from '../ui/index.js';
import CancelButton from './CancelButton.jsx';
import JoinWhenOpen from './JoinWhenOpen.jsx';

/** What can be done with an upcoming session. What cannot be done now is disabled, not hidden. */
const SessionActions = ({ session }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isClient = useUser().role === 'client';
  const locked = useByClock(now => isClient && !clientMayChange(session, now));
  return (
    <Stack>
      <JoinWhenOpen session={session} />
      <Row gap="sm" wrap>
        {isClient && (
          <Button
            small
            grow
            variant="outline"
            label={t('booking.move.title')}
            disabled={locked}
            onPress={() => navigation.navigate('Reschedule', { id: session.id })}
          />
        )}
        <CancelButton session={session} disabled={locked} />
      </Row>
    </Stack>
  );
};

export default SessionActions;

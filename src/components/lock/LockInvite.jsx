import { PIN_TRIES } from '@alento/domain/pin.js';
import { useTranslation } from 'react-i18next';
import Intro from '../layout/Intro.jsx';
import Point from '../layout/Point.jsx';
import { Button, Card } from '../ui/index.js';

const LockInvite = ({ onAccept }) => {
  const { t } = useTranslation();
  return (
    <>
      <Intro
        icon="lock-closed-outline"
        title={t('privacy.lock.inviteTitle')}
        message={t('privacy.lock.inviteHint')}
      />
      <Card gap="lg">
        <Point icon="videocam-outline" text={t('privacy.lock.neverInCall')} />
        <Point icon="help-buoy-outline" text={t('privacy.lock.helpStays')} />
        <Point icon="keypad-outline" text={t('privacy.lock.triesLimit', { tries: PIN_TRIES })} />
      </Card>
      <Button label={t('privacy.lock.turnOn')} onPress={onAccept} />
    </>
  );
};

export default LockInvite;

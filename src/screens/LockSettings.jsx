import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reportStorageFailure } from '../api/errors.js';
import Screen from '../components/layout/Screen.jsx';
import LockInvite from '../components/lock/LockInvite.jsx';
import LockOptions from '../components/lock/LockOptions.jsx';
import NewPin from '../components/lock/NewPin.jsx';
import PinCheck from '../components/lock/PinCheck.jsx';
import { useLock } from '../store/lock.js';
import { choosePin, turnLockOff } from '../store/pin.js';
import { showToast } from '../store/toast.js';

const LockSettings = () => {
  const { t } = useTranslation();
  const settings = useLock(lock => lock.settings);
  const [step, setStep] = useState('overview');
  const goTo = next => () => setStep(next);

  const finish = (saving, message) =>
    saving.then(() => showToast(message), reportStorageFailure).then(goTo('overview'));
  const askPin = onPassed => <PinCheck title={t('privacy.lock.presentPin')} onPassed={onPassed} />;

  const steps = {
    overview: settings ? (
      <LockOptions settings={settings} onChangePin={goTo('change')} onTurnOff={goTo('turnOff')} />
    ) : (
      <LockInvite onAccept={goTo('choose')} />
    ),
    choose: <NewPin onChosen={pin => finish(choosePin(pin), t('privacy.lock.pinSaved'))} />,
    change: askPin(goTo('choose')),
    turnOff: askPin(() => finish(turnLockOff(), t('privacy.lock.turnedOff'))),
  };

  return (
    <Screen
      width="form"
      title={t('privacy.lock.title')}
      onBack={step === 'overview' ? undefined : goTo('overview')}
    >
      {steps[step]}
    </Screen>
  );
};

export default LockSettings;

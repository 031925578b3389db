import { isObviousPin, PIN_LENGTH } from '@alento/domain/pin.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PinPad from './PinPad.jsx';

/** Calls `onChosen(pin)` once the same PIN has been typed twice. */
const NewPin = ({ onChosen }) => {
  const { t } = useTranslation();
  const [{ first, problem }, setProgress] = useState({});

  const propose = pin =>
    setProgress(isObviousPin(pin) ? { problem: t('privacy.lock.obviousPin') } : { first: pin });
  const repeat = pin =>
    pin === first ? onChosen(pin) : setProgress({ problem: t('privacy.lock.pinsDiffer') });

  return first ? (
    <PinPad title={t('privacy.lock.repeatPin')} onEntered={repeat} />
  ) : (
    <PinPad
      title={t('privacy.lock.choosePin')}
      hint={t('privacy.lock.choosePinHint', { length: PIN_LENGTH })}
      problem={problem}
      onEntered={propose}
    />
  );
};

export default NewPin;

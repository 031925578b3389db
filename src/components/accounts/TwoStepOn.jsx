import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRenewRecoveryCodes, useTurnOffTwoStep } from '../../api/services/security.js';
import { showToast } from '../../store/toast.js';
import Intro from '../layout/Intro.jsx';
import { Menu, MenuRow } from '../ui/index.js';
import ProofSheet from './ProofSheet.jsx';

const TwoStepOn = ({ security, onRecoveryCodes }) => {
  const { t } = useTranslation();
  const renew = useRenewRecoveryCodes();
  const turnOff = useTurnOffTwoStep();
  const [request, setRequest] = useState(null);

  const askToRenew = () =>
    setRequest({
      label: t('accounts.recovery.renew'),
      message: t('accounts.recovery.renewMessage'),
      action: proof => renew.mutateAsync(proof).then(onRecoveryCodes),
    });

  const askToTurnOff = () =>
    setRequest({
      label: t('accounts.twoStep.turnOff'),
      message: t('accounts.twoStep.turnOffMessage'),
      action: proof =>
        turnOff.mutateAsync(proof).then(() => showToast(t('accounts.twoStep.turnedOff'))),
    });

  return (
    <>
      <Intro
        icon="shield-checkmark"
        tone="success"
        title={t('accounts.twoStep.onTitle')}
        message={t('accounts.twoStep.onMessage')}
      />
      <Menu>
        <MenuRow
          icon="key-outline"
          label={t('accounts.recovery.renew')}
          hint={t('accounts.recovery.left', { left: security.recoveryCodesLeft })}
          onPress={askToRenew}
        />
        <MenuRow
          danger
          icon="shield-outline"
          label={t('accounts.twoStep.turnOff')}
          onPress={askToTurnOff}
        />
      </Menu>
      {request && <ProofSheet security={security} {...request} onClose={() => setRequest(null)} />}
    </>
  );
};

export default TwoStepOn;

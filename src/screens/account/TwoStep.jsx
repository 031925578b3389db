import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSecurity } from '../../api/services/security.js';
import AuthenticatorSetup from '../../components/accounts/AuthenticatorSetup.jsx';
import RecoveryCodes from '../../components/accounts/RecoveryCodes.jsx';
import TwoStepOff from '../../components/accounts/TwoStepOff.jsx';
import TwoStepOn from '../../components/accounts/TwoStepOn.jsx';
import Loaded from '../../components/layout/Loaded.jsx';
import Screen from '../../components/layout/Screen.jsx';

const TwoStep = () => {
  const { t } = useTranslation();
  // The server gives these secrets once, and they are held no longer than they are shown.
  const [{ authenticator, recoveryCodes }, show] = useState({});

  const stageOf = security => {
    if (recoveryCodes) return <RecoveryCodes codes={recoveryCodes} onDone={() => show({})} />;
    if (security.twoStepOn) return <TwoStepOn security={security} onRecoveryCodes={show} />;
    if (authenticator)
      return <AuthenticatorSetup authenticator={authenticator} onTurnedOn={show} />;
    return (
      <TwoStepOff security={security} onAuthenticator={given => show({ authenticator: given })} />
    );
  };

  return (
    <Screen width="form" title={t('accounts.rows.TwoStep')}>
      <Loaded query={useSecurity()}>{stageOf}</Loaded>
    </Screen>
  );
};

export default TwoStep;

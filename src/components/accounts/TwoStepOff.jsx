import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetUpTwoStep } from '../../api/services/security.js';
import Intro from '../layout/Intro.jsx';
import { Button, Callout } from '../ui/index.js';
import ProofSheet from './ProofSheet.jsx';

const TwoStepOff = ({ security, onAuthenticator }) => {
  const { t } = useTranslation();
  const setUp = useSetUpTwoStep();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Intro
        icon="shield-outline"
        title={t('accounts.twoStep.offTitle')}
        message={t('accounts.twoStep.offMessage')}
      />
      <Callout message={t('accounts.twoStep.needs')} />
      <Button label={t('accounts.twoStep.setUp')} onPress={() => setAsking(true)} />
      {asking && (
        <ProofSheet
          security={security}
          message={t('accounts.proof.message')}
          label={t('common.continue')}
          action={proof => setUp.mutateAsync(proof).then(onAuthenticator)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};

export default TwoStepOff;

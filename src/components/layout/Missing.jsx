import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../hooks/useRoutes.js';
import { Button, Placeholder } from '../ui/index.js';

/** Stands in for something that is not there, which trying again would not mend. */
const Missing = () => {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Placeholder
      icon="compass-outline"
      title={t('common.missingTitle')}
      hint={t('common.missingHint')}
    >
      <Button variant="outline" label={t('common.goBack')} onPress={goBack} />
    </Placeholder>
  );
};

export default Missing;

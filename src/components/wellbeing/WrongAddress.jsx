import { useTranslation } from 'react-i18next';
import Screen from '../layout/Screen.jsx';
import { Placeholder } from '../ui/index.js';

/** Stands in for a screen whose address names no real date or questionnaire. */
const WrongAddress = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.Wellbeing')} width="form">
      <Placeholder
        icon="compass-outline"
        title={t('wellbeing.wrongAddress')}
        hint={t('wellbeing.wrongAddressHint')}
      />
    </Screen>
  );
};

export default WrongAddress;

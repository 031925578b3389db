import { useTranslation } from 'react-i18next';
import Missing from '../layout/Missing.jsx';
import Screen from '../layout/Screen.jsx';

/** Stands in for a screen whose address names no real date or questionnaire. */
const WrongAddress = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.Wellbeing')} width="form">
      <Missing />
    </Screen>
  );
};

export default WrongAddress;

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../ui/index.js';

const SafetyPlanRow = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MenuRow
      icon="shield-checkmark-outline"
      label={t('wellbeing.plan.title')}
      hint={t('wellbeing.plan.rowHint')}
      onPress={() => navigation.navigate('SafetyPlan')}
    />
  );
};

export default SafetyPlanRow;

import { useTranslation } from 'react-i18next';
import { useAvailability } from '../../api/services/availability.js';
import Loaded from '../../components/layout/Loaded.jsx';
import Screen from '../../components/layout/Screen.jsx';
import AvailabilityEditor from '../../components/practice/AvailabilityEditor.jsx';
import { Button, Placeholder } from '../../components/ui/index.js';

const Availability = ({ navigation }) => {
  const { t } = useTranslation();
  const availability = useAvailability();
  if (availability.data) return <AvailabilityEditor availability={availability.data} />;
  return (
    <Screen width="wide" title={t('common.tabs.Availability')}>
      {availability.error?.code === 'apply_first' ? (
        <Placeholder
          icon="time-outline"
          title={t('practice.applyFirst.title')}
          hint={t('errors.apply_first')}
        >
          <Button
            label={t('practice.applyFirst.action')}
            onPress={() => navigation.navigate('Application')}
          />
        </Placeholder>
      ) : (
        <Loaded query={availability} />
      )}
    </Screen>
  );
};

export default Availability;

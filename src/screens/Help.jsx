import { useTranslation } from 'react-i18next';
import CrisisLines from '../components/crisis/CrisisLines.jsx';
import SafetyPlanRow from '../components/crisis/SafetyPlanRow.jsx';
import Intro from '../components/layout/Intro.jsx';
import Screen from '../components/layout/Screen.jsx';
import { Callout, Card, Menu, Text } from '../components/ui/index.js';
import { useUser } from '../store/account.js';

const Help = () => {
  const { t } = useTranslation();
  const isClient = useUser()?.role === 'client';
  return (
    <Screen title={t('wellbeing.help.title')} width="form">
      <Intro title={t('wellbeing.help.headline')} message={t('wellbeing.help.lead')} />
      <Card>
        <CrisisLines />
      </Card>
      {isClient && (
        <Menu>
          <SafetyPlanRow />
        </Menu>
      )}
      <Callout
        icon="leaf"
        title={t('wellbeing.help.meanwhileTitle')}
        message={t('wellbeing.help.meanwhile')}
      />
      <Text variant="small" color="secondary" center>
        {t('wellbeing.help.notEmergencyService')}
      </Text>
    </Screen>
  );
};

export default Help;

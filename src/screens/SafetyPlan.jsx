import { useTranslation } from 'react-i18next';
import { useSafetyPlan } from '../api/services/safetyPlan.js';
import CrisisLines from '../components/crisis/CrisisLines.jsx';
import Helpline from '../components/crisis/Helpline.jsx';
import PlanStep from '../components/crisis/PlanStep.jsx';
import Loaded from '../components/layout/Loaded.jsx';
import Screen from '../components/layout/Screen.jsx';
import { Button, Card, Placeholder, Text } from '../components/ui/index.js';
import PrivateNote from '../components/wellbeing/PrivateNote.jsx';

const OwnSteps = ({ plan: { warningSigns, whatHelps, contacts } }) => {
  const { t } = useTranslation();
  return (
    <>
      {warningSigns !== '' && (
        <PlanStep icon="eye-outline" tone="warning" title={t('wellbeing.plan.warningSigns')}>
          <Text>{warningSigns}</Text>
        </PlanStep>
      )}
      {whatHelps !== '' && (
        <PlanStep icon="leaf-outline" tone="success" title={t('wellbeing.plan.whatHelps')}>
          <Text>{whatHelps}</Text>
        </PlanStep>
      )}
      {contacts.length > 0 && (
        <PlanStep icon="people-outline" title={t('wellbeing.plan.contacts')}>
          {contacts.map((contact, place) => (
            <Helpline key={place} variant="outline" {...contact} />
          ))}
        </PlanStep>
      )}
    </>
  );
};

const SafetyPlan = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useSafetyPlan();
  const edit = () => navigation.navigate('EditSafetyPlan');

  const invitation = (
    <Card>
      <Placeholder
        icon="shield-checkmark-outline"
        title={t('wellbeing.plan.emptyTitle')}
        hint={t('wellbeing.plan.emptyHint')}
      >
        <Button label={t('wellbeing.plan.write')} onPress={edit} />
      </Placeholder>
    </Card>
  );
  const editButton = <Button small variant="tinted" label={t('common.edit')} onPress={edit} />;

  return (
    <Screen
      title={t('wellbeing.plan.title')}
      width="form"
      actions={query.data?.updatedAt && editButton}
    >
      <Loaded query={query}>
        {plan => (plan.updatedAt ? <OwnSteps plan={plan} /> : invitation)}
      </Loaded>
      <PlanStep icon="help-buoy-outline" tone="danger" title={t('wellbeing.help.title')}>
        <CrisisLines />
      </PlanStep>
      <PrivateNote />
    </Screen>
  );
};

export default SafetyPlan;

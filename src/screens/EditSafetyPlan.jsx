import { MAX_PLAN_TEXT_LENGTH, safetyPlanDraftSchema } from '@alento/domain/schemas/safetyPlan.js';
import { useTranslation } from 'react-i18next';
import { useSafetyPlan, useSaveSafetyPlan } from '../api/services/safetyPlan.js';
import ContactFields from '../components/crisis/ContactFields.jsx';
import DiscardGuard from '../components/forms/DiscardGuard.jsx';
import SubmitButton from '../components/forms/SubmitButton.jsx';
import TextField from '../components/forms/TextField.jsx';
import Loaded from '../components/layout/Loaded.jsx';
import Screen from '../components/layout/Screen.jsx';
import { Card } from '../components/ui/index.js';
import PrivateNote from '../components/wellbeing/PrivateNote.jsx';
import { useForm } from '../hooks/useForm.js';
import { useGoBack } from '../hooks/useRoutes.js';
import { showToast } from '../store/toast.js';

const PlanForm = ({ plan: { updatedAt, ...draft } }) => {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const save = useSaveSafetyPlan();
  const form = useForm({
    schema: safetyPlanDraftSchema,
    initialValues: draft,
    onSubmit: async plan => {
      await save.mutateAsync(plan);
      showToast(t('wellbeing.plan.saved'));
      goBack();
    },
  });
  return (
    <>
      <Card compact gap="lg">
        <TextField
          multiline
          label={t('wellbeing.plan.warningSigns')}
          placeholder={t('wellbeing.plan.warningSignsHint')}
          limit={MAX_PLAN_TEXT_LENGTH}
          {...form.field('warningSigns')}
        />
        <TextField
          multiline
          label={t('wellbeing.plan.whatHelps')}
          placeholder={t('wellbeing.plan.whatHelpsHint')}
          limit={MAX_PLAN_TEXT_LENGTH}
          {...form.field('whatHelps')}
        />
      </Card>
      <ContactFields form={form} />
      <SubmitButton form={form} label={t('wellbeing.plan.save')} />
      <PrivateNote />
      <DiscardGuard form={form} />
    </>
  );
};

const EditSafetyPlan = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('wellbeing.plan.editTitle')} width="form">
      <Loaded query={useSafetyPlan()}>{plan => <PlanForm plan={plan} />}</Loaded>
    </Screen>
  );
};

export default EditSafetyPlan;

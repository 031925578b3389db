import { DECISION_SCHEMAS, MAX_REASON_LENGTH } from '@alento/domain/schemas/applications.js';
import { useTranslation } from 'react-i18next';
import { useDecision } from '../../api/services/applications.js';
import { useForm } from '../../hooks/useForm.js';
import { useGoBack } from '../../hooks/useRoutes.js';
import { showToast } from '../../store/toast.js';
import TextField from '../forms/TextField.jsx';
import ConfirmSheet from '../layout/ConfirmSheet.jsx';

const DecisionSheet = ({ application, decision, onOutdated, onClose }) => {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { id, version, displayName: name } = application;
  const decide = useDecision(id, decision);
  const schema = DECISION_SCHEMAS[decision];
  const needsReason = 'reason' in schema.shape;

  const form = useForm({
    schema,
    initialValues: { version, reason: '' },
    onSubmit: async details => {
      await decide.mutateAsync(details, {
        onError: error => error.status === 409 && onOutdated(error),
      });
      showToast(t(`psychologists.decisions.${decision}.done`, { name }));
      onClose();
      goBack();
    },
  });

  return (
    <ConfirmSheet
      title={t(`psychologists.decisions.${decision}.title`, { name })}
      message={t(`psychologists.decisions.${decision}.message`, {
        context: application.revision ? 'revision' : undefined,
      })}
      confirmLabel={t(`psychologists.decisions.${decision}.action`)}
      destructive={needsReason}
      mutation={decide}
      onConfirm={form.submitForm}
      onClose={onClose}
    >
      {needsReason && (
        <TextField
          multiline
          label={t('psychologists.review.reason')}
          hint={t('psychologists.review.reasonHint')}
          limit={MAX_REASON_LENGTH}
          {...form.field('reason')}
        />
      )}
    </ConfirmSheet>
  );
};

export default DecisionSheet;

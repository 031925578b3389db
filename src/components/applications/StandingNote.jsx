import { useTranslation } from 'react-i18next';
import { Callout, Text } from '../ui/index.js';

const LOOKS = {
  pending: { tone: 'info', icon: 'hourglass-outline' },
  rejected: { tone: 'warning', reasonField: 'rejectionReason' },
  suspended: { tone: 'warning', icon: 'pause-circle', reasonField: 'suspensionReason' },
  revisionPending: { tone: 'info', icon: 'hourglass-outline' },
  revisionRejected: { tone: 'warning', reasonField: 'rejectionReason' },
};

/** What a psychologist should be told about their application. Nothing, when all is well. */
export const standingsOf = ({ status, revision, rejectionReason }) =>
  [
    status !== 'approved' && status,
    revision && 'revisionPending',
    status !== 'rejected' && rejectionReason && 'revisionRejected',
  ].filter(Boolean);

const StandingNote = ({ application, standing, action }) => {
  const { t } = useTranslation();
  const { reasonField, ...look } = LOOKS[standing];
  const reason = application[reasonField];
  return (
    <Callout
      {...look}
      action={action}
      title={t(`psychologists.standing.${standing}.title`)}
      message={t(`psychologists.standing.${standing}.message`)}
    >
      {reason && (
        <Text variant="smallStrong" selectable>
          {t('psychologists.application.reasonGiven', { reason })}
        </Text>
      )}
    </Callout>
  );
};

export default StandingNote;

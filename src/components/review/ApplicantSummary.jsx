import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { Avatar, Callout, Card, Fact, Row, Stack, Text } from '../ui/index.js';
import ApplicationTags from './ApplicationTags.jsx';

const REASONS = ['suspensionReason', 'rejectionReason'];

/** What a reviewer holds against the credential. */
const ApplicantSummary = ({ application }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { displayName, photoUrl, email, status, revision, registrationNumber, submittedAt } =
    application;

  return (
    <Card gap="lg">
      <Row gap="lg">
        <Avatar portrait size={80} name={displayName} photoUrl={photoUrl} />
        <Stack gap="sm" grow>
          <Text variant="subheading" heading={2} selectable>
            {displayName}
          </Text>
          <ApplicationTags status={status} hasRevision={Boolean(revision)} />
          <Text variant="small" color="secondary">
            {t('psychologists.review.sentOn', { date: format.dayOf(submittedAt, 'withYear') })}
          </Text>
        </Stack>
      </Row>
      <Fact
        icon="ribbon-outline"
        label={t('psychologists.fields.registrationNumber')}
        value={revision?.registrationNumber ?? registrationNumber}
        hint={revision && t('psychologists.review.approvedNumber', { registrationNumber })}
      />
      <Fact icon="mail-outline" label={t('psychologists.fields.email')} value={email} />
      {REASONS.filter(reason => application[reason]).map(reason => (
        <Callout
          key={reason}
          tone="neutral"
          title={t(`psychologists.fields.${reason}`)}
          message={application[reason]}
        />
      ))}
    </Card>
  );
};

export default ApplicantSummary;

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApplicationUnderReview } from '../../api/services/applications.js';
import Loaded from '../../components/layout/Loaded.jsx';
import Screen from '../../components/layout/Screen.jsx';
import ApplicantProfile from '../../components/review/ApplicantProfile.jsx';
import ApplicantSummary from '../../components/review/ApplicantSummary.jsx';
import Credentials from '../../components/review/Credentials.jsx';
import Decisions from '../../components/review/Decisions.jsx';
import { IconButton, Row, Stack } from '../../components/ui/index.js';
import { useWideWindow } from '../../hooks/useWideWindow.js';

const ApplicationReview = ({ route }) => {
  const { t } = useTranslation();
  const wide = useWideWindow();
  const review = useApplicationUnderReview(route.params.id);
  const { data: application } = review;
  const reload = () => review.refetch();
  const decisions = <Decisions application={application} onOutdated={reload} />;

  const sideBySide = () => (
    <Row gap="xl" align="flex-start">
      <Stack gap="xl" grow>
        <Credentials application={application} />
        <ApplicantProfile application={application} />
      </Stack>
      <Stack gap="xl" style={styles.side}>
        <ApplicantSummary application={application} />
        {decisions}
      </Stack>
    </Row>
  );

  const stacked = () => (
    <>
      <ApplicantSummary application={application} />
      <Credentials application={application} />
      <ApplicantProfile application={application} />
      {decisions}
    </>
  );

  return (
    <Screen
      title={t('psychologists.review.title')}
      width="wide"
      actions={
        <IconButton icon="refresh" label={t('psychologists.review.reload')} onPress={reload} />
      }
    >
      <Loaded query={review}>{wide ? sideBySide : stacked}</Loaded>
    </Screen>
  );
};

const styles = StyleSheet.create({ side: { width: '38%', minWidth: 280 } });

export default ApplicationReview;

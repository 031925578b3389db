import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMyApplication } from '../../api/services/applications.js';
import Offer from '../layout/Offer.jsx';
import { Button } from '../ui/index.js';
import StandingNote from './StandingNote.jsx';

/** Invites a psychologist to apply, or says why clients cannot find them yet. */
const ApplicationStatus = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: application } = useMyApplication();
  const open = () => navigation.navigate('Application');

  if (application === undefined || application?.status === 'approved') return null;
  if (application === null) {
    return (
      <Offer
        icon="ribbon-outline"
        tone="lavender"
        title={t('psychologists.application.inviteTitle')}
        message={t('psychologists.application.inviteMessage')}
      >
        <Button grow label={t('psychologists.application.start')} onPress={open} />
      </Offer>
    );
  }
  return (
    <StandingNote
      application={application}
      standing={application.status}
      action={{ label: t(`psychologists.standing.${application.status}.action`), onPress: open }}
    />
  );
};

export default ApplicationStatus;

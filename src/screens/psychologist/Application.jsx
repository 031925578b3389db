import { useTranslation } from 'react-i18next';
import { useMyApplication } from '../../api/services/applications.js';
import ApplicationForm from '../../components/applications/ApplicationForm.jsx';
import StandingNote, { standingsOf } from '../../components/applications/StandingNote.jsx';
import Loaded from '../../components/layout/Loaded.jsx';
import Screen from '../../components/layout/Screen.jsx';

const Application = () => {
  const { t } = useTranslation();
  const mine = useMyApplication();
  const title = mine.data?.approvedAt
    ? t('psychologists.application.profileTitle')
    : t('psychologists.application.title');

  return (
    <Screen title={title}>
      <Loaded query={mine}>
        {application => (
          <>
            {application &&
              standingsOf(application).map(standing => (
                <StandingNote key={standing} application={application} standing={standing} />
              ))}
            <ApplicationForm application={application} />
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default Application;

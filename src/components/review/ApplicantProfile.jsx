import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import PsychologistAbout from '../booking/PsychologistAbout.jsx';
import { Fact } from '../ui/index.js';

const ApplicantProfile = ({ application }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <PsychologistAbout psychologist={application} title={t('psychologists.review.profile')}>
      <Fact
        icon="wallet-outline"
        label={t('psychologists.fields.price')}
        value={format.price(application)}
      />
    </PsychologistAbout>
  );
};

export default ApplicantProfile;

import { useTranslation } from 'react-i18next';
import ProgressBar from '../layout/ProgressBar.jsx';

const SendingBar = ({ progress }) => {
  const { t } = useTranslation();
  const percent = Math.round(progress * 100);
  return (
    <ProgressBar label={t('psychologists.form.sending', { percent })} value={percent} max={100} />
  );
};

export default SendingBar;

import { useTranslation } from 'react-i18next';
import CodeRequestForm from '../../components/accounts/CodeRequestForm.jsx';
import Intro from '../../components/layout/Intro.jsx';
import Screen from '../../components/layout/Screen.jsx';
import { Card } from '../../components/ui/index.js';

const ForgotPassword = () => {
  const { t } = useTranslation();
  return (
    <Screen width="form" title={t('accounts.forgot.title')}>
      <Intro
        icon="key-outline"
        title={t('accounts.forgot.heading')}
        message={t('accounts.forgot.message')}
      />
      <Card gap="lg">
        <CodeRequestForm purpose="reset" />
      </Card>
    </Screen>
  );
};

export default ForgotPassword;

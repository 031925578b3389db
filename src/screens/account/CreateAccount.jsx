import { useTranslation } from 'react-i18next';
import CodeRequestForm from '../../components/accounts/CodeRequestForm.jsx';
import Intro from '../../components/layout/Intro.jsx';
import Screen from '../../components/layout/Screen.jsx';
import { Button, Callout, Card } from '../../components/ui/index.js';

const CreateAccount = ({ navigation }) => {
  const { t } = useTranslation();
  return (
    <Screen width="form" title={t('accounts.create.title')}>
      <Intro
        icon="leaf-outline"
        title={t('accounts.create.heading')}
        message={t('accounts.create.message')}
      />
      <Card gap="lg">
        <CodeRequestForm purpose="create" />
      </Card>
      <Callout icon="eye-off-outline" message={t('accounts.create.discreet')} />
      <Button
        small
        variant="plain"
        label={t('accounts.create.haveAccount')}
        onPress={() => navigation.replace('SignIn')}
      />
    </Screen>
  );
};

export default CreateAccount;

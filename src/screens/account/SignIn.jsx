import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CodeRequestForm from '../../components/accounts/CodeRequestForm.jsx';
import PasswordForm from '../../components/accounts/PasswordForm.jsx';
import Intro from '../../components/layout/Intro.jsx';
import Screen from '../../components/layout/Screen.jsx';
import { Button, Card, Segments } from '../../components/ui/index.js';

const METHODS = ['password', 'code'];

const SignIn = ({ navigation }) => {
  const { t } = useTranslation();
  const [method, setMethod] = useState('password');
  return (
    <Screen width="form" title={t('accounts.signIn.title')}>
      <Intro
        icon="sunny-outline"
        title={t('accounts.signIn.heading')}
        message={t('accounts.signIn.message')}
      />
      <Card gap="lg">
        <Segments
          label={t('accounts.signIn.method')}
          options={METHODS.map(value => ({ value, label: t(`accounts.signIn.methods.${value}`) }))}
          value={method}
          onChange={setMethod}
        />
        {method === 'password' ? <PasswordForm /> : <CodeRequestForm purpose="sign-in" />}
      </Card>
      <Button
        small
        variant="plain"
        label={t('accounts.signIn.newHere')}
        onPress={() => navigation.replace('CreateAccount')}
      />
    </Screen>
  );
};

export default SignIn;

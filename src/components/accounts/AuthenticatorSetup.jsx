import { codeSchema } from '@alento/domain/schemas/credentials.js';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useTurnOnTwoStep } from '../../api/services/security.js';
import { useForm } from '../../hooks/useForm.js';
import { useWideWindow } from '../../hooks/useWideWindow.js';
import { showToast } from '../../store/toast.js';
import SubmitButton from '../forms/SubmitButton.jsx';
import { Button, Card, Fact, Section, Stack } from '../ui/index.js';
import CodeField from './CodeField.jsx';
import QrCode from './QrCode.jsx';

const AuthenticatorSetup = ({ authenticator: { secret, uri }, onTurnedOn }) => {
  const { t } = useTranslation();
  const turnOn = useTurnOnTwoStep();
  const form = useForm({
    schema: codeSchema,
    initialValues: { code: '' },
    onSubmit: ({ code }) => turnOn.mutateAsync(code).then(onTurnedOn),
  });
  // A phone cannot scan its own screen.
  const onPhone = !useWideWindow();
  const openAuthenticator = () =>
    Linking.openURL(uri).catch(() => showToast(t('accounts.twoStep.noApp'), { tone: 'info' }));

  return (
    <>
      <Card>
        <Section title={t('accounts.twoStep.addTitle')} hint={t('accounts.twoStep.addHint')}>
          <Stack align="center">
            <QrCode text={uri} label={t('accounts.twoStep.qrCode')} />
          </Stack>
          {onPhone && (
            <Button
              small
              variant="tinted"
              icon="open-outline"
              label={t('accounts.twoStep.openApp')}
              onPress={openAuthenticator}
            />
          )}
          <Fact
            icon="key-outline"
            label={t('accounts.twoStep.key')}
            value={secret.match(/.{1,4}/g).join(' ')}
          />
        </Section>
      </Card>
      <Card>
        <Section
          title={t('accounts.twoStep.confirmTitle')}
          hint={t('accounts.twoStep.confirmHint')}
        >
          <CodeField
            {...form.field('code')}
            label={t('accounts.fields.twoStepCode')}
            onSubmitEditing={form.submitForm}
          />
          <SubmitButton form={form} label={t('accounts.twoStep.turnOn')} />
        </Section>
      </Card>
    </>
  );
};

export default AuthenticatorSetup;

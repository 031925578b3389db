import { ADULT_AGE } from '@alento/domain/policy.js';
import { newProfileSchema } from '@alento/domain/schemas/users.js';
import { listedDeviceZone } from '@alento/domain/zones.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateProfile } from '../../api/services/profile.js';
import ProfileFields from '../../components/accounts/ProfileFields.jsx';
import HelpLink from '../../components/crisis/HelpLink.jsx';
import CheckField from '../../components/forms/CheckField.jsx';
import DiscardGuard from '../../components/forms/DiscardGuard.jsx';
import SubmitButton from '../../components/forms/SubmitButton.jsx';
import Screen from '../../components/layout/Screen.jsx';
import { Callout, Card } from '../../components/ui/index.js';
import { useForm } from '../../hooks/useForm.js';

const ProfileSetup = ({ route }) => {
  const { t, i18n } = useTranslation();
  const role = route.params.role === 'psychologist' ? 'psychologist' : 'client';
  const createProfile = useCreateProfile();
  const [timeZone] = useState(listedDeviceZone);
  const form = useForm({
    schema: newProfileSchema,
    initialValues: {
      role,
      displayName: '',
      birthDate: '',
      timeZone,
      language: i18n.language,
      consent: false,
    },
    onSubmit: details => createProfile.mutateAsync(details),
  });

  return (
    <Screen width="form" overline={t(`common.roles.${role}`)} title={t('accounts.setup.title')}>
      <Card gap="lg">
        <ProfileFields form={form} role={role} />
      </Card>
      <Card compact>
        <CheckField
          {...form.field('consent')}
          label={t(`accounts.setup.consent.${role}`)}
          hint={t('accounts.setup.consentHint')}
        />
      </Card>
      {form.errors.birthDate === 'underage' ? (
        <>
          <Callout
            tone="warning"
            title={t('accounts.setup.underageTitle', { age: ADULT_AGE })}
            message={t('accounts.setup.underageMessage')}
          />
          <HelpLink />
        </>
      ) : (
        <SubmitButton form={form} label={t('accounts.setup.finish')} />
      )}
      <DiscardGuard form={form} />
    </Screen>
  );
};

export default ProfileSetup;

import { profileChangesSchema } from '@alento/domain/schemas/users.js';
import { useTranslation } from 'react-i18next';
import { useSaveProfile } from '../../api/services/profile.js';
import ProfileFields from '../../components/accounts/ProfileFields.jsx';
import DiscardGuard from '../../components/forms/DiscardGuard.jsx';
import SubmitButton from '../../components/forms/SubmitButton.jsx';
import Screen from '../../components/layout/Screen.jsx';
import ZoneChangeWarning from '../../components/practice/ZoneChangeWarning.jsx';
import { Card } from '../../components/ui/index.js';
import { useForm } from '../../hooks/useForm.js';
import { useGoBack } from '../../hooks/useRoutes.js';
import { useUser } from '../../store/account.js';
import { chooseLanguage } from '../../store/language.js';
import { showToast } from '../../store/toast.js';

const EditProfile = () => {
  const { t, i18n } = useTranslation();
  const { role, displayName, birthDate, timeZone, language } = useUser();
  const goBack = useGoBack();
  const save = useSaveProfile();
  const form = useForm({
    schema: profileChangesSchema,
    initialValues: { displayName, birthDate: birthDate ?? undefined, timeZone, language },
    onSubmit: async changes => {
      await save.mutateAsync(changes);
      // The confirmation is worded in the language just chosen.
      await chooseLanguage(changes.language);
      showToast(i18n.t('accounts.edit.saved'));
      goBack();
    },
  });

  return (
    <Screen width="form" title={t('accounts.edit.title')}>
      <Card gap="lg">
        <ProfileFields form={form} role={role} />
      </Card>
      {role === 'psychologist' && form.values.timeZone !== timeZone && (
        <ZoneChangeWarning timeZone={form.values.timeZone} />
      )}
      <SubmitButton form={form} label={t('common.save')} />
      <DiscardGuard form={form} />
    </Screen>
  );
};

export default EditProfile;

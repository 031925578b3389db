import {
  CREDENTIAL_TYPES,
  MAX_BIO_LENGTH,
  MAX_FILE_MEGABYTES,
} from '@alento/domain/schemas/applications.js';
import { useTranslation } from 'react-i18next';
import { serverAddress } from '../../api/transport.js';
import { useApplicationForm } from '../../hooks/psychologists/useApplicationForm.js';
import { useProfileOptions } from '../../hooks/psychologists/useProfileOptions.js';
import { ports } from '../../ports/index.js';
import ChipsField from '../forms/ChipsField.jsx';
import DiscardGuard from '../forms/DiscardGuard.jsx';
import PriceField from '../forms/PriceField.jsx';
import SendingBar from '../forms/SendingBar.jsx';
import SubmitButton from '../forms/SubmitButton.jsx';
import TextField from '../forms/TextField.jsx';
import { Card, Section } from '../ui/index.js';
import FileField from './FileField.jsx';

const Part = props => (
  <Card>
    <Section gap="xl" {...props} />
  </Card>
);

const ApplicationForm = ({ application }) => {
  const { t } = useTranslation();
  const options = useProfileOptions();
  const { form, uploading, progress } = useApplicationForm(application);
  const {
    status = 'unsent',
    approvedAt,
    credentialFileUrl,
    photoUrl,
    revision,
  } = application ?? {};

  return (
    <>
      <Part
        title={t('psychologists.form.registration')}
        hint={t(approvedAt ? 'psychologists.form.revisionHint' : 'psychologists.form.vettingHint')}
      >
        <TextField
          label={t('psychologists.fields.registrationNumber')}
          hint={t('psychologists.form.registrationNumberHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.field('registrationNumber')}
        />
        <FileField
          label={t('psychologists.fields.credential')}
          hint={t('psychologists.form.credentialHint', { limit: MAX_FILE_MEGABYTES })}
          icon="document-text-outline"
          pick={() => ports.pickers.document(CREDENTIAL_TYPES)}
          saved={
            (revision?.credentialFileUrl ?? credentialFileUrl) && {
              name: t('psychologists.form.savedCredential'),
            }
          }
          {...form.field('credential')}
        />
      </Part>

      <Part title={t('psychologists.form.about')} hint={t('psychologists.form.aboutHint')}>
        <FileField
          label={t('psychologists.fields.photo')}
          hint={t('psychologists.form.photoHint', { limit: MAX_FILE_MEGABYTES })}
          icon="person-outline"
          pick={ports.pickers.photo}
          saved={
            photoUrl && {
              name: t('psychologists.form.savedPhoto'),
              previewUri: serverAddress(photoUrl),
            }
          }
          {...form.field('photo')}
        />
        <TextField
          multiline
          rows={8}
          label={t('psychologists.fields.bio')}
          placeholder={t('psychologists.form.bioHint')}
          limit={MAX_BIO_LENGTH}
          {...form.field('bio')}
        />
      </Part>

      <Part title={t('psychologists.form.practice')} hint={t('psychologists.form.practiceHint')}>
        <ChipsField
          label={t('psychologists.fields.specialties')}
          options={options.specialty}
          {...form.field('specialties')}
        />
        <ChipsField
          label={t('psychologists.fields.approach')}
          options={options.approach}
          {...form.field('approach')}
        />
        <ChipsField
          label={t('psychologists.fields.languages')}
          options={options.language}
          {...form.field('languages')}
        />
        <PriceField
          label={t('psychologists.fields.price')}
          hint={t('psychologists.form.priceHint')}
          {...form.field('priceCents')}
        />
      </Part>

      {uploading && <SendingBar progress={progress} />}
      <SubmitButton form={form} label={t(`psychologists.submit.${status}`)} />
      <DiscardGuard form={form} />
    </>
  );
};

export default ApplicationForm;

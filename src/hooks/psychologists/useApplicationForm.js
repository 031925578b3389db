import { priceAsTyped } from '@alento/domain/money.js';
import {
  firstApplicationFormSchema,
  laterApplicationFormSchema,
} from '@alento/domain/schemas/applications.js';
import { useTranslation } from 'react-i18next';
import { useSubmitApplication } from '../../api/services/applications.js';
import { showToast } from '../../store/toast.js';
import { useForm } from '../useForm.js';
import { useGoBack } from '../useRoutes.js';

const BLANK = {
  registrationNumber: '',
  bio: '',
  specialties: [],
  approach: '',
  priceCents: '',
  credential: null,
  photo: null,
};

const valuesOf = (application, language) => {
  if (!application) return { ...BLANK, languages: [language] };
  const { bio, specialties, approach, languages, priceCents, revision } = application;
  return {
    ...BLANK,
    registrationNumber: (revision ?? application).registrationNumber,
    bio,
    specialties,
    approach,
    languages,
    priceCents: priceAsTyped(priceCents, language),
  };
};

/** The form for an `application`, which is null for a first one, and its upload's `progress`. */
export const useApplicationForm = application => {
  const { t, i18n } = useTranslation();
  const goBack = useGoBack();
  const { mutateAsync: submit, isPending, progress } = useSubmitApplication();
  const form = useForm({
    schema: application ? laterApplicationFormSchema : firstApplicationFormSchema,
    initialValues: valuesOf(application, i18n.language),
    // The form may open on the device's older copy, which must not be saved over a newer one.
    enableReinitialize: true,
    onSubmit: async values => {
      const { status, revision } = await submit(values);
      const awaitsReview = status === 'pending' || revision;
      showToast(t(awaitsReview ? 'psychologists.form.sent' : 'psychologists.form.saved'));
      goBack();
    },
  });
  const uploading = isPending && Boolean(form.values.credential ?? form.values.photo);
  return { form, uploading, progress };
};

import { APPROACHES, SPECIALTIES, SPOKEN_LANGUAGES } from '@alento/domain/vocabulary.js';
import { useTranslation } from 'react-i18next';

/** What a profile can hold and Find can ask for, as lists of `{ value, label }`. */
export const useProfileOptions = () => {
  const { t } = useTranslation();
  return {
    specialty: SPECIALTIES.map(value => ({ value, label: t(`common.specialties.${value}`) })),
    approach: APPROACHES.map(value => ({ value, label: t(`common.approaches.${value}`) })),
    language: SPOKEN_LANGUAGES.map(value => ({ value, label: t(`common.languages.${value}`) })),
  };
};

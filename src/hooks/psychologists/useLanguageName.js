import { SPOKEN_LANGUAGES } from '@alento/domain/vocabulary.js';
import { useTranslation } from 'react-i18next';

/** Gives `nameOf(tag)`. A language that the app has no name for is shown by its tag. */
export const useLanguageName = () => {
  const { t } = useTranslation();
  return tag => (SPOKEN_LANGUAGES.includes(tag) ? t(`common.languages.${tag}`) : tag.toUpperCase());
};

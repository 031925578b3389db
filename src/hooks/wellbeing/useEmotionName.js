import { EMOTIONS } from '@alento/domain/mood.js';
import { useTranslation } from 'react-i18next';

/** Gives `nameOf(tag)`. A tag that the app does not offer is shown as it was written. */
export const useEmotionName = () => {
  const { t } = useTranslation();
  return tag => (EMOTIONS.includes(tag) ? t(`wellbeing.emotions.${tag}`) : tag);
};

import { APP_LANGUAGES, TOPICS } from '@alento/domain/vocabulary.js';

export const topicOptions = t =>
  TOPICS.map(topic => ({ value: topic, label: t(`common.specialties.${topic}`) }));

export const languageOptions = t =>
  APP_LANGUAGES.map(language => ({ value: language, label: t(`common.languages.${language}`) }));

import { APP_LANGUAGES } from '@alento/domain/vocabulary.js';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import common from '../assets/locale/en/common.json';

const DICTIONARIES = {
  en: () => import('../assets/locale/en/index.js'),
  'pt-BR': () => import('../assets/locale/pt-BR/index.js'),
  es: () => import('../assets/locale/es/index.js'),
};

/** Each language under its own name, so that anyone can find theirs. */
export const LANGUAGE_NAMES = { en: 'English', 'pt-BR': 'Português', es: 'Español' };

const gather = (topics, section) =>
  Object.assign({}, ...Object.values(topics).map(topic => topic[section]));

// Each topic words its own error and problem codes; the app looks them all up in one place.
const dictionaryOf = topics => ({
  ...topics,
  errors: gather(topics, 'errors'),
  problems: gather(topics, 'problems'),
});

export const i18n = createInstance();
i18n.use(initReactI18next).init({
  // Enough words to say that a dictionary could not be fetched.
  lng: 'en',
  resources: { en: { translation: dictionaryOf({ common }) } },
  fallbackLng: false,
  initAsync: false,
  // React escapes what it shows.
  interpolation: { escapeValue: false },
});

export const closestLanguage = tags =>
  tags
    .map(tag => APP_LANGUAGES.find(language => language.slice(0, 2) === tag.slice(0, 2)))
    .find(Boolean) ?? 'en';

export const showLanguage = async language => {
  const { default: topics } = await DICTIONARIES[language]();
  i18n.addResourceBundle(language, 'translation', dictionaryOf(topics));
  if (i18n.language !== language) await i18n.changeLanguage(language);
};

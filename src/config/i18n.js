import { APP_LANGUAGES } from '@alento/domain/vocabulary.js';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

const DICTIONARIES = {
  en: () => import('../assets/locale/en/index.js'),
  'pt-BR': () => import('../assets/locale/pt-BR/index.js'),
  es: () => import('../assets/locale/es/index.js'),
};

/** Each language under its own name, so that anyone can find theirs. */
export const LANGUAGE_NAMES = { en: 'English', 'pt-BR': 'Português', es: 'Español' };

export const i18n = createInstance();
i18n.use(initReactI18next).init({
  resources: {},
  fallbackLng: false,
  initAsync: false,
  // React escapes what it shows.
  interpolation: { escapeValue: false },
});

export const closestLanguage = tags =>
  tags
    .map(tag => APP_LANGUAGES.find(language => language.slice(0, 2) === tag.slice(0, 2)))
    .find(Boolean) ?? 'en';

// Each topic words its own error and problem codes; the app looks them all up in one place.
const gather = (topics, section) =>
  Object.assign({}, ...Object.values(topics).map(topic => topic[section]));

export const showLanguage = async language => {
  if (!i18n.hasResourceBundle(language, 'translation')) {
    const { default: topics } = await DICTIONARIES[language]();
    i18n.addResourceBundle(language, 'translation', {
      ...topics,
      errors: gather(topics, 'errors'),
      problems: gather(topics, 'problems'),
    });
  }
  if (i18n.language !== language) await i18n.changeLanguage(language);
};

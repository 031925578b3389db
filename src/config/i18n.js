import { APP_LANGUAGES } from '@alento/domain/vocabulary.js';
import { createInstance } from 'i18next';
import pLimit from 'p-limit';
import { initReactI18next } from 'react-i18next';
import common from '../assets/locale/en/common.json';

// `start` holds the topics that Home needs. `rest` comes with the first screen loaded on demand.
const DICTIONARIES = {
  en: {
    start: () => import('../assets/locale/en/start.js'),
    rest: () => import('../assets/locale/en/rest.js'),
  },
  'pt-BR': {
    start: () => import('../assets/locale/pt-BR/start.js'),
    rest: () => import('../assets/locale/pt-BR/rest.js'),
  },
  es: {
    start: () => import('../assets/locale/es/start.js'),
    rest: () => import('../assets/locale/es/rest.js'),
  },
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

const partsInUse = new Set(['start']);
// One at a time, so that a screen that opens during a change of language gets the new one's words.
const inTurn = pLimit(1);

const loadWords = async language => {
  const parts = await Promise.all([...partsInUse].map(part => DICTIONARIES[language][part]()));
  const topics = Object.assign({}, ...parts.map(part => part.default));
  i18n.addResourceBundle(language, 'translation', dictionaryOf(topics));
};

export const showLanguage = language =>
  inTurn(async () => {
    await loadWords(language);
    if (i18n.language !== language) await i18n.changeLanguage(language);
  });

export const loadRestOfDictionary = () => {
  partsInUse.add('rest');
  return inTurn(() => loadWords(i18n.language));
};

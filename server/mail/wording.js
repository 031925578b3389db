import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { APP_LANGUAGES } from '@alento/domain/vocabulary.js';
import i18next from 'i18next';

const dictionaryOf = language => {
  const folder = new URL(`locale/${language}/`, import.meta.url);
  return Object.fromEntries(
    readdirSync(folder)
      .filter(file => file.endsWith('.json'))
      .map(file => [basename(file, '.json'), JSON.parse(readFileSync(new URL(file, folder)))]),
  );
};

const translatorFor = language =>
  i18next.createInstance().init({
    lng: language,
    resources: { [language]: { translation: dictionaryOf(language) } },
    // Mail is plain text, so there is nothing to escape.
    interpolation: { escapeValue: false },
  });

const translators = {};
for (const language of APP_LANGUAGES) translators[language] = await translatorFor(language);

/** A key starts with the name of its file under locale/. */
export const wording = (language, key, values) => translators[language](key, { replace: values });

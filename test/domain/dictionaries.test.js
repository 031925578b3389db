import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { test } from 'node:test';
import {
  APP_LANGUAGES,
  APPROACHES,
  SPECIALTIES,
  SPOKEN_LANGUAGES,
} from '@alento/domain/vocabulary.js';

const APP = 'src/assets/locale';
const MAIL = 'server/mail/locale';

const filesIn = (folder, ending) =>
  readdirSync(folder, { recursive: true })
    .filter(name => ending.test(name) && !name.includes('node_modules'))
    .map(name => join(folder, name));

const flatten = (value, key) =>
  typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, inner]) => flatten(inner, `${key}.${name}`));

const dictionary = (folder, language) =>
  Object.fromEntries(
    filesIn(join(folder, language), /\.json$/).flatMap(file =>
      flatten(JSON.parse(readFileSync(file)), basename(file, '.json')),
    ),
  );

const sourceOf = (...folders) =>
  folders
    .flatMap(folder => filesIn(folder, /\.jsx?$/))
    .map(file => readFileSync(file, 'utf8'))
    .join('\n');

const found = (source, pattern) => [...source.matchAll(pattern)].map(([, text]) => text);

const blanksOf = entries =>
  Object.fromEntries(
    Object.entries(entries).map(([key, text]) => [
      key,
      [...new Set(found(text, /\{\{(\w+)/g))].sort(),
    ]),
  );

for (const folder of [APP, MAIL]) {
  for (const language of APP_LANGUAGES.slice(1)) {
    test(`${folder}: ${language} has the keys and blanks that English has`, () => {
      assert.deepEqual(blanksOf(dictionary(folder, language)), blanksOf(dictionary(folder, 'en')));
    });
  }
}

// As the app looks them up: every topic's errors and problems are gathered in one place.
const gathered = key => key.replace(/^\w+\.(?=(errors|problems)\.)/, '');
const appKeys = Object.keys(dictionary(APP, 'en')).map(gathered);
const withoutVariant = key => key.replace(/_[a-z]+$/, '');

const unusedKeys = (keys, source) => {
  const literals = new Set(
    found(source, /['"`]([\w.-]+)['"`:]/g).concat(found(source, /(\w+_\w+):/g)),
  );
  const templates = found(source, /`(\w+\.[^`]*\$\{[^`]*)`/g).map(
    text => new RegExp(`^${text.replace(/\$\{[^}]+\}/g, '[^.]+')}$`),
  );
  const isUsed = key => literals.has(key) || templates.some(template => template.test(key));
  return keys.filter(key => {
    const code = /^(?:errors|problems)\.(.+)/.exec(key)?.[1];
    return code
      ? !literals.has(code) && !literals.has(key)
      : !isUsed(key) && !isUsed(withoutVariant(key));
  });
};

test('every key that the app asks for exists', () => {
  const known = new Set([...appKeys, ...appKeys.map(withoutVariant)]);
  const topics = [...new Set(appKeys.map(key => key.split('.')[0]))].join('|');
  const asked = [
    ...found(
      sourceOf('src', 'native', 'web'),
      new RegExp(`['"]((?:${topics})\\.[\\w.-]+)['"]`, 'g'),
    ),
    ...SPECIALTIES.map(id => `common.specialties.${id}`),
    ...APPROACHES.map(id => `common.approaches.${id}`),
    ...SPOKEN_LANGUAGES.map(id => `common.languages.${id}`),
  ];
  assert.deepEqual(
    asked.filter(key => !known.has(key)),
    [],
  );
});

test('every key of the app is used, and no code is worded twice', () => {
  assert.deepEqual(unusedKeys(appKeys, sourceOf('src', 'native', 'web', 'domain', 'server')), []);
  assert.deepEqual(
    appKeys.filter((key, index) => appKeys.indexOf(key) !== index),
    [],
  );
});

const withStaticImports = (file, files = new Set()) => {
  if (files.has(file)) return files;
  files.add(file);
  for (const path of found(readFileSync(file, 'utf8'), /from '(\.[^']+)'/g))
    withStaticImports(join(dirname(file), path), files);
  return files;
};

test('what loads at the start needs no words from the rest of the dictionary', () => {
  const later = found(readFileSync(join(APP, 'en/rest.js'), 'utf8'), /import (\w+)/g);
  const keyOfLater = new RegExp(`['"\`]((?:${later.join('|')})\\.[\\w.]+)`, 'g');
  const files = [...withStaticImports('src/App.jsx')];
  assert.deepEqual(
    files.flatMap(file => found(readFileSync(file, 'utf8'), keyOfLater)),
    [],
  );
});

test('every mail is used', () => {
  const templates = Object.keys(dictionary(MAIL, 'en')).map(key =>
    key.replace(/\.(subject|text)(_\w+)?$/, ''),
  );
  assert.deepEqual(unusedKeys(templates, sourceOf('server')), []);
});

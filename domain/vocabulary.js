export const APP_LANGUAGES = ['en', 'pt-BR', 'es'];
export const SPOKEN_LANGUAGES = [
  ...APP_LANGUAGES,
  'fr',
  'de',
  'it',
  'ar',
  'hi',
  'zh',
  'ja',
  'ru',
  'uk',
];

export const ROLES = ['client', 'psychologist', 'reviewer'];

export const TOPICS = ['depression', 'anxiety', 'stress', 'relationships', 'self-esteem'];
export const SPECIALTIES = [
  ...TOPICS,
  'grief',
  'trauma',
  'sleep',
  'addiction',
  'eating',
  'parenting',
  'identity',
];
export const APPROACHES = [
  'cbt',
  'psychodynamic',
  'humanistic',
  'systemic',
  'act',
  'dbt',
  'gestalt',
  'integrative',
];

import { lazy } from 'react';
import { loadRestOfDictionary } from '../../config/i18n.js';

/** React's `lazy`, which also waits for the words that the start does without. */
export const onDemand = load =>
  lazy(async () => {
    const [module] = await Promise.all([load(), loadRestOfDictionary()]);
    return module;
  });

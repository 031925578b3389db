import { closestLanguage, showLanguage } from '../config/i18n.js';
import { ports } from '../ports/index.js';
import { useAccount } from './account.js';

const LANGUAGE = 'language';

/** Shows the language, and keeps it for when nobody is signed in. */
export const chooseLanguage = async language => {
  await showLanguage(language);
  await ports.storage.setItem(LANGUAGE, language);
};

export const restoreLanguage = async () =>
  showLanguage(
    useAccount.getState().user?.language ??
      (await ports.storage.getItem(LANGUAGE)) ??
      closestLanguage(ports.deviceLanguages),
  );

export const followProfileLanguage = () =>
  useAccount.subscribe(({ user }, before) => {
    if (user && user.language !== before.user?.language) chooseLanguage(user.language);
  });

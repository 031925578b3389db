import { closestLanguage, showLanguage } from '../config/i18n.js';
import { ports } from '../ports/index.js';
import { useAccount } from './account.js';

const LANGUAGE = 'language';

/** Shows the language, and keeps it for when nobody is signed in. */
export const chooseLanguage = async language => {
  await showLanguage(language);
  await ports.storage.setItem(LANGUAGE, language);
};

export const lastChosenLanguage = () => ports.storage.getItem(LANGUAGE);

export const showFirstLanguage = lastChosen => {
  const wishes = [useAccount.getState().user?.language, lastChosen, ...ports.deviceLanguages];
  return showLanguage(closestLanguage(wishes.filter(Boolean)));
};

export const onProfileLanguage = listener =>
  useAccount.subscribe(({ user }, before) => {
    if (user && user.language !== before.user?.language) listener(user.language);
  });

import { useAccount } from './account.js';

const holderId = () => useAccount.getState().user?.id;

/**
 * Gives a check that whoever is signed in now still is. On a shared phone, slow work can end after
 * the next person has signed in, and must then touch nothing.
 */
export const watchHolder = () => {
  const first = holderId();
  return () => first !== undefined && holderId() === first;
};

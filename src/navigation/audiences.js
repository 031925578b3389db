import { ROLES } from '@alento/domain/vocabulary.js';
import { useAccount } from '../store/account.js';

/** A visitor is signed out; a newcomer is signed in and has no profile yet. */
export const EVERYONE = ['visitor', 'newcomer', ...ROLES];

export const useAudience = () =>
  useAccount(({ tokens, user }) => (tokens ? (user?.role ?? 'newcomer') : 'visitor'));

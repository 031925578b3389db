import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { invalidInput } from '../http/errors.js';
import { limitFailures, WRONG_PASSWORDS } from './limits.js';
import { findAccount } from './queries.js';

// OWASP's figures for argon2id, which is the library's default variant.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
const COMMON = new Set(dictionary['passwords-common']);
const FEWEST_DISTINCT_CHARACTERS = 3;

export const hashPassword = password => hash(password, COST);

export const refuseCommonPassword = password => {
  const folded = password.toLowerCase().replace(/\s/g, '');
  if (COMMON.has(folded) || new Set(folded).size < FEWEST_DISTINCT_CHARACTERS) {
    throw invalidInput({ password: 'common_password' });
  }
};

/** The account that this address and password open, or null. */
export const accountWithPassword = (services, email, password) =>
  limitFailures(services, WRONG_PASSWORDS, email, async () => {
    const account = await findAccount(services.db, email);
    if (account?.passwordHash)
      return (await verify(account.passwordHash, password)) ? account : null;
    // The same work as a real check, so that the time taken does not tell who has an account.
    await hashPassword(password);
    return null;
  });

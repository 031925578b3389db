import { againstRule } from '../http/errors.js';
import { codeMatches, spendCode } from './mailedCodes.js';
import { accountWithPassword } from './passwords.js';
import { secondStepProblem } from './secondStep.js';

/** Not a 401, which would tell the app that its own sign-in has ended. */
export const notConfirmed = fields =>
  againstRule('not_confirmed', 'The password or code is missing or wrong.', fields);

/** Whoever picks up a signed-in phone must not be able to take the account with them. */
export const confirmOwner = async (services, { id, email }, proof) => {
  const { currentPassword, mailedCode, twoStepCode } = proof;
  if (mailedCode) {
    if (!(await codeMatches(services, { email }, mailedCode))) {
      throw notConfirmed({ mailedCode: 'wrong_code' });
    }
  } else if (!(await accountWithPassword(services, email, currentPassword))) {
    throw notConfirmed({ currentPassword: 'wrong_password' });
  }

  const problem = await secondStepProblem(services, id, twoStepCode);
  if (problem) throw notConfirmed({ twoStepCode: problem });
  // Spent last, so that a slip in the second step does not cost the mailed code.
  if (mailedCode && !(await spendCode(services, services.db, { email }, mailedCode))) {
    throw notConfirmed({ mailedCode: 'wrong_code' });
  }
};

import { unauthorized } from '../http/errors.js';
import { FAILURES_PER_NETWORK, limitFailures } from './limits.js';
import { codeMatches, spendCode } from './mailedCodes.js';
import { accountWithPassword, hashPassword, refuseCommonPassword } from './passwords.js';
import { ensureAccount, findAccount, holdPassword } from './queries.js';
import { replacePassword } from './replacePassword.js';
import { secondStepProblem } from './secondStep.js';
import { signInDevice } from './signInDevice.js';

const wrongPassword = () => unauthorized('wrong_credentials', 'The address or password is wrong.');
const wrongCode = () => unauthorized('wrong_code', 'The code is wrong or no longer works.');

const requireSecondStep = async (services, account, twoStepCode) => {
  const problem = await secondStepProblem(services, account.id, twoStepCode);
  if (problem) {
    throw unauthorized(problem, 'Send a new authenticator or recovery code as twoStepCode.');
  }
};

export const signInWithPassword = (services, { email, password, twoStepCode }, visitor) =>
  limitFailures(services, FAILURES_PER_NETWORK, visitor.network, async () => {
    const account = await accountWithPassword(services, email, password);
    if (!account) throw wrongPassword();
    await requireSecondStep(services, account, twoStepCode);

    return services.db.transaction(async tx => {
      // A reset may have signed everyone out while the old password was being checked.
      if (!(await holdPassword(tx, account))) throw wrongPassword();
      return signInDevice(services, tx, account.id, visitor.userAgent);
    });
  });

/** Makes the account if there is none. A `password` replaces the old one and its sign-ins. */
export const signInWithCode = (services, { email, code, password, twoStepCode }, visitor) =>
  limitFailures(services, FAILURES_PER_NETWORK, visitor.network, async () => {
    if (password) refuseCommonPassword(password);
    if (!(await codeMatches(services, { email }, code))) throw wrongCode();
    const account = await findAccount(services.db, email);
    if (account) await requireSecondStep(services, account, twoStepCode);
    const passwordHash = password && (await hashPassword(password));

    return services.db.transaction(async tx => {
      if (!(await spendCode(services, tx, { email }, code))) throw wrongCode();
      const accountId = await ensureAccount(tx, email);
      if (passwordHash) await replacePassword(services, tx, { id: accountId }, passwordHash);
      return signInDevice(services, tx, accountId, visitor.userAgent);
    });
  });

import { conflict, invalidInput } from '../http/errors.js';
import { confirmOwner, notConfirmed } from './confirmOwner.js';
import { codeMatches, mailCode, spendCode } from './mailedCodes.js';
import { findUser, updateEmail } from './queries.js';
import { alertOwner } from './securityAlerts.js';

const wrongCode = () => notConfirmed({ code: 'wrong_code' });

// Only someone who has just proved the address can get this far and learn that it is in use.
const explainTakenAddress = error => {
  throw error.constraint === 'accounts_email_key'
    ? conflict('address_taken', 'That address already has an account.')
    : error;
};

export const requestAddressChange = async (services, account, { email, ...proof }, visitor) => {
  if (email === account.email) throw invalidInput({ email: 'same_address' });
  await confirmOwner(services, account, proof);
  await mailCode(services, { email, deviceId: account.deviceId }, visitor);
};

export const changeAddress = async (services, account, { email, code }) => {
  const claim = { email, deviceId: account.deviceId };
  if (!(await codeMatches(services, claim, code))) throw wrongCode();
  return services.db.transaction(async tx => {
    if (!(await spendCode(services, tx, claim, code))) throw wrongCode();
    await updateEmail(tx, account.id, email).catch(explainTakenAddress);
    await alertOwner(services, tx, account, 'addressChanged');
    return findUser(tx, account.id);
  });
};

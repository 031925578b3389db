import { confirmOwner } from './confirmOwner.js';
import { hashPassword, refuseCommonPassword } from './passwords.js';
import { replacePassword } from './replacePassword.js';
import { alertOwner } from './securityAlerts.js';

export const changePassword = async (services, account, { password, ...proof }) => {
  refuseCommonPassword(password);
  await confirmOwner(services, account, proof);
  const passwordHash = await hashPassword(password);
  await services.db.transaction(async tx => {
    await replacePassword(services, tx, account, passwordHash);
    await alertOwner(services, tx, account, 'passwordChanged');
  });
};

import { confirmOwner } from './confirmOwner.js';
import { hashPassword, refuseCommonPassword } from './passwords.js';
import { updatePassword } from './queries.js';
import { alertOwner } from './securityAlerts.js';
import { signOutDevices } from './signOutDevices.js';

export const changePassword = async (services, account, { password, ...proof }) => {
  refuseCommonPassword(password);
  await confirmOwner(services, account, proof);
  const passwordHash = await hashPassword(password);
  await services.db.transaction(async tx => {
    await updatePassword(tx, account.id, passwordHash);
    await signOutDevices(services, tx, account.id, { except: account.deviceId });
    await alertOwner(services, tx, account, 'passwordChanged');
  });
};

import { deleteFeed } from '../notifications/queries/calendar.js';
import { updatePassword } from './queries.js';
import { signOutDevices } from './signOutDevices.js';

/** Whoever knew the old password loses what it gave them: their sign-ins, and the calendar feed. */
export const replacePassword = async (services, tx, account, passwordHash) => {
  await updatePassword(tx, account.id, passwordHash);
  await signOutDevices(services, tx, account.id, { except: account.deviceId });
  await deleteFeed(tx, account.id);
};

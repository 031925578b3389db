import { notFound } from '../http/errors.js';
import {
  deleteDevice,
  deleteDevices,
  deleteLapsedDevices,
  findListedDevice,
  lockDevice,
} from './deviceQueries.js';

/** Published whenever the device is signed out, so that its open sockets can close. */
export const signedOutTopic = deviceId => `signed-out:${deviceId}`;

const announceSignOut = async ({ bus }, tx, devices) => {
  for (const { id } of devices) await bus.publish(tx, signedOutTopic(id));
};

export const signOutDevice = async (services, tx, { accountId, deviceId }) => {
  if (!(await deleteDevice(tx, accountId, deviceId))) throw notFound();
  await announceSignOut(services, tx, [{ id: deviceId }]);
};

/** Signs out every device of the account, or all `except` one. */
export const signOutDevices = async (services, tx, accountId, { except = null } = {}) =>
  announceSignOut(services, tx, await deleteDevices(tx, accountId, except));

export const signOutListedDevice = (services, accountId, listedId) =>
  services.db.transaction(async tx => {
    const device = await findListedDevice(tx, accountId, listedId);
    if (!device) throw notFound();
    await signOutDevice(services, tx, device);
  });

/**
 * Needs no token, because a device that signs out offline destroys its tokens and tells us later.
 * Only the device itself knows its id. Repeating it is harmless.
 */
export const acceptSignOut = (services, deviceId) =>
  services.db.transaction(async tx => {
    const device = await lockDevice(tx, deviceId);
    if (device) await signOutDevice(services, tx, device);
  });

export const signOutLapsedDevices = services =>
  services.db.transaction(async tx => announceSignOut(services, tx, await deleteLapsedDevices(tx)));

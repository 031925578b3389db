import { deleteDevices } from './deviceQueries.js';

/** Published whenever the device is signed out, so that its open sockets can close. */
export const signedOutTopic = deviceId => `signed-out:${deviceId}`;

/** Signs out every device of the account, or all `except` one. */
export const signOutDevices = async ({ bus }, tx, accountId, { except = null } = {}) => {
  for (const { id } of await deleteDevices(tx, accountId, except)) {
    await bus.publish(tx, signedOutTopic(id));
  }
};

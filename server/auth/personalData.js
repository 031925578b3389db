import { listDevices } from './deviceQueries.js';

export const personalData = async ({ db }, user) => ({
  profile: user,
  devices: await listDevices(db, user.id),
});

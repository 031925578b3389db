import { listDevices } from './deviceQueries.js';
import { findSecurity } from './queries.js';

export const personalData = async ({ db }, user) => ({
  profile: user,
  security: await findSecurity(db, user.id),
  devices: (await listDevices(db, user.id)).map(({ id, current, ...device }) => device),
});

import { deleteExpiredCodes } from './codeQueries.js';
import { deleteExpiredTokens } from './deviceQueries.js';
import { deviceRoutes } from './routes/devices.js';
import { profileRoutes } from './routes/profile.js';
import { securityRoutes } from './routes/security.js';
import { signInRoutes } from './routes/signIn.js';
import { sendSecurityAlert } from './securityAlerts.js';
import { signOutLapsedDevices } from './signOutDevices.js';

const routes = (router, services) => {
  signInRoutes(router, services);
  profileRoutes(router, services);
  securityRoutes(router, services);
  deviceRoutes(router, services);
};

const dropExpiredSecrets = async ({ db }) => {
  await deleteExpiredCodes(db);
  await deleteExpiredTokens(db);
};

export default {
  routes,
  tasks: { sendSecurityAlert },
  sweeps: [signOutLapsedDevices, dropExpiredSecrets],
};

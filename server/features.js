import appointments from './appointments/index.js';
import auth from './auth/index.js';
import availability from './availability/index.js';
import content from './content/index.js';
import infrastructure from './infrastructure/index.js';
import notifications from './notifications/index.js';
import phoneLinks from './phoneLinks/index.js';
import privacy from './privacy/index.js';
import psychologists from './psychologists/index.js';
import rooms from './rooms/index.js';
import series from './series/index.js';
import wellbeing from './wellbeing/index.js';

/**
 * A feature may offer:
 * - `prepare(services)`: runs when a server starts
 * - `routes(router, services)`
 * - `sockets`: see http/sockets.js
 * - `tasks`: queued jobs, as `{ name: (services, payload, helpers) }`
 * - `sweeps`: functions of `services` that run each minute, in the order of this list
 */
export const features = [
  infrastructure,
  phoneLinks,
  auth,
  psychologists,
  appointments,
  series,
  availability,
  rooms,
  wellbeing,
  content,
  privacy,
  notifications,
];

export const prepareFeatures = async services => {
  for (const feature of features) await feature.prepare?.(services);
};

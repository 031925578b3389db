import { once } from 'node:events';
import { createServer } from 'node:http';
import { HOUR } from '@alento/domain/time.js';
import { features } from './features.js';
import { acceptSockets } from './http/sockets.js';

/** Serves the app and the features' sockets. `close` lets requests in progress finish. */
export const listen = async (app, services) => {
  // Node's default of five minutes would cut off a long video on a slow line.
  const server = createServer({ requestTimeout: HOUR }, app);
  const closeSockets = acceptSockets(
    server,
    services,
    features.flatMap(feature => feature.sockets ?? []),
  );
  await once(server.listen(services.settings.port, services.settings.host), 'listening');
  return {
    port: server.address().port,
    close: async () => {
      closeSockets();
      await once(server.close(), 'close');
    },
  };
};

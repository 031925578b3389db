import { once } from 'node:events';
import { createServer } from 'node:http';
import { features } from './features.js';
import { acceptSockets } from './http/sockets.js';

/** Serves the app and the features' sockets. `close` lets requests in progress finish. */
export const listen = async (app, services) => {
  const server = createServer(app);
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

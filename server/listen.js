import { once } from 'node:events';
import { createServer } from 'node:http';
import { HOUR, SECOND } from '@alento/domain/time.js';
import { features } from './features.js';
import { acceptSockets } from './http/sockets.js';

const TIMEOUTS = {
  // Node's default of five minutes would cut off a long video on a slow line.
  requestTimeout: HOUR,
  // Longer than a proxy's usual minute, so that it never sends on a connection as we close it.
  keepAliveTimeout: 65 * SECOND,
};
const FINISH_WITHIN = 15 * SECOND;

const drain = async server => {
  // Closing ends only the connections that are idle now. The others must not stay for more.
  server.keepAliveTimeout = 1;
  server.prependListener('request', (req, res) => res.setHeader('Connection', 'close'));
  const deadline = setTimeout(() => server.closeAllConnections(), FINISH_WITHIN);
  await once(server.close(), 'close');
  clearTimeout(deadline);
};

/** Serves the app and the features' sockets. `close` lets requests in progress finish. */
export const listen = async (app, services) => {
  const server = createServer(TIMEOUTS, app);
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
      await drain(server);
    },
  };
};

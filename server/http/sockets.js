import { WebSocketServer } from 'ws';

const HEARTBEAT_MS = 15_000;
const GOING_AWAY = 1001;

/**
 * An endpoint is `{ path, maxPayload, connect(services, socket, pathGroups) }`, where `path` is a
 * regular expression. Gives a function that closes every socket.
 */
export const acceptSockets = (server, services, endpoints) => {
  const hosts = endpoints.map(endpoint => ({
    ...endpoint,
    sockets: new WebSocketServer({
      noServer: true,
      maxPayload: endpoint.maxPayload,
      closeTimeout: 2000,
    }),
  }));
  const everySocket = () => hosts.flatMap(host => [...host.sockets.clients]);
  const silent = new WeakSet();

  server.on('upgrade', (req, stream, head) => {
    const reportFault = err => services.log.debug({ err }, 'socket failed');
    const [pathname] = req.url.split('?');
    const host = hosts.find(({ path }) => path.test(pathname));
    if (!host) {
      stream.on('error', reportFault).end('HTTP/1.1 404 Not Found\r\n\r\n', () => stream.destroy());
      return;
    }
    host.sockets.handleUpgrade(req, stream, head, socket => {
      socket.on('error', reportFault);
      socket.on('pong', () => silent.delete(socket));
      host.connect(services, socket, host.path.exec(pathname).groups);
    });
  });

  // A phone that loses its signal never closes its socket.
  const heartbeat = setInterval(() => {
    for (const socket of everySocket()) {
      if (silent.has(socket)) {
        socket.terminate();
      } else {
        silent.add(socket);
        socket.ping();
      }
    }
  }, HEARTBEAT_MS).unref();

  return () => {
    clearInterval(heartbeat);
    for (const socket of everySocket()) socket.close(GOING_AWAY);
  };
};

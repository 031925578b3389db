import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const HOST = '127.0.0.1';

/**
 * One person's network: passes each TCP connection to the first of the loopback `urls` that accepts
 * it, as a load balancer would.
 */
export const startProxy = async (...urls) => {
  const sockets = new Set();
  let down = false;

  const track = socket => {
    sockets.add(socket);
    // Broken connections are what this is for, and each is followed by 'close'.
    return socket.on('error', () => {}).on('close', () => sockets.delete(socket));
  };

  const forward = (caller, [url, ...others]) => {
    if (down || !url) {
      caller.destroy();
      return;
    }
    const target = track(connect({ host: HOST, port: new URL(url).port, noDelay: true }));
    const tryOthers = () => forward(caller, others);
    target.once('close', tryOthers).once('connect', () => {
      target.off('close', tryOthers).on('close', () => caller.destroy());
      caller.on('close', () => target.destroy());
      caller.pipe(target).pipe(caller);
    });
  };

  const server = createServer({ noDelay: true }, caller => forward(track(caller), urls));
  await once(server.listen(0, HOST), 'listening');
  const { port } = server.address();
  const resetConnections = () => sockets.forEach(socket => socket.destroy());

  return {
    port,
    url: `http://localhost:${port}`,
    /** The network goes, and both ends are told. */
    cut: () => {
      down = true;
      resetConnections();
    },
    /** The network goes and nobody is told, as when a phone loses its signal. */
    silence: () => {
      down = true;
      sockets.forEach(socket => socket.unpipe());
    },
    /** A network comes back, on which no earlier connection is known. */
    restore: () => {
      resetConnections();
      down = false;
    },
    close: async () => {
      down = true;
      resetConnections();
      await once(server.close(), 'close');
    },
  };
};

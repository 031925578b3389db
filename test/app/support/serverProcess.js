// Jest's React Native environment cannot host the server, so it runs here and takes orders.
import { prepareTour } from '../../../dev/tour.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
server.prepareTour = () => prepareTour(server.services);

process.on('message', async ({ id, method, args }) => {
  try {
    process.send({ id, result: await server[method](...args) });
  } catch (error) {
    process.send({ id, error: error.stack });
  }
});
process.on('disconnect', () => process.exit());
process.send({ url: server.url });

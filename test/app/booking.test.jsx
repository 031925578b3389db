import { createDevice } from './support/device.js';
import { openApp, sees } from './support/openApp.jsx';
import { withRealServer } from './support/realServer.js';

const server = withRealServer();

test('a new client is invited to find a psychologist', async () => {
  await openApp(createDevice(server.url), { as: await server.addClient() });
  expect(await sees("Start when you're ready")).toHaveLength(1);
});

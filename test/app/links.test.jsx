import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createDevice } from './support/device.js';
import { openApp } from './support/openApp.jsx';
import { withRealServer } from './support/realServer.js';

const server = withRealServer();

const openTab = name => screen.findByRole('tab', { name, selected: true });

test('an alento:// link starts the app on its screen, and the server’s address moves it on', async () => {
  Linking.getInitialURL.mockResolvedValue('alento://app/sessions');
  await openApp(createDevice(server.url), { as: await server.addClient() });
  expect(await openTab('Sessions')).toBeOnTheScreen();

  const [, follow] = Linking.addEventListener.mock.lastCall;
  await act(async () => follow({ url: `${server.url}/app/find` }));
  expect(await openTab('Find')).toBeOnTheScreen();
});

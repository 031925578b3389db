import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { v4 as uuid } from 'uuid';
import { createDevice } from './support/device.js';
import { openApp, sees, tap } from './support/openApp.jsx';
import { withRealServer } from './support/realServer.js';

const server = withRealServer();

test.each([null, false])(
  'one tap on Home syncs, and Join works, while netinfo reports reachability %s',
  async isInternetReachable => {
    const client = await server.addClient();
    const psychologist = await server.addPsychologist();
    await server.addSession({ client, psychologist, startsAt: '2027-02-01T08:05:00Z' });
    const device = createDevice(server.url);
    await openApp(device, { as: client });
    await sees('How are you today?');
    await act(async () => device.network.report({ isConnected: true, isInternetReachable }));

    await tap('Good, 4 of 5', 'radio');
    await sees('Your check-in is saved.');
    await waitFor(async () =>
      expect((await client.get('/mood')).body.items).toMatchObject([
        { date: '2027-02-01', score: 4 },
      ]),
    );
    expect(screen.queryByText("You're offline")).toBeNull();

    await tap('Join');
    await sees('Join now');
  },
);

test('after a flight west, Progress shows the entry that is now dated tomorrow', async () => {
  const client = await server.addClient({ timeZone: 'Pacific/Honolulu' });
  await client.put('/mood', {
    id: uuid(),
    date: '2027-02-01',
    score: 4,
    timeZone: 'Pacific/Auckland',
  });
  await openApp(createDevice(server.url), { as: client });
  await tap('Well-being', 'tab');
  await sees('1 check-in, at 4.0 of 5.');
  expect(screen.getByText('Monday, 1 February')).toBeOnTheScreen();
});

test('help opens the dialler and messages, and gives the number when the phone refuses', async () => {
  await openApp(createDevice(server.url));
  const chooseCountry = async name => {
    await tap('Change country');
    await tap(name, 'radio');
  };
  await tap('Get help now');

  Linking.openURL.mockResolvedValue(true);
  await chooseCountry('Ireland');
  await tap('Call 116 123');
  await tap('Text HELP to 51444');
  expect(Linking.openURL.mock.calls).toEqual([['tel:116123'], ['sms:51444&body=HELP']]);

  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  await chooseCountry('Chile');
  await tap('Call *4141');
  await sees(/Enter \*4141 yourself/);
});

import { once } from 'node:events';
import { createServer } from 'node:net';
import { screen } from '@testing-library/react-native';
import { createFixedAccounts } from '../../dev/standIns/fixedAccounts.js';
import { february, startsOf, upcomingOf } from '../support/scheduling.js';
import { createDevice } from './support/device.js';
import { openApp, sees, tap, type } from './support/openApp.jsx';
import { withRealServer } from './support/realServer.js';

const server = withRealServer();

const signIn = async (email, password) => {
  await tap('Sign in');
  await type('E-mail', email);
  await type('Password', password);
  await tap('Sign in');
};

test('a client signs in, finds a psychologist, books, reschedules and cancels', async () => {
  const password = 'a quiet morning walk';
  const client = await server.addClient({ timeZone: 'Asia/Kolkata', password });
  await server.addPsychologist();
  await openApp(createDevice(server.url));
  await signIn(client.email, password);

  await tap('Find a psychologist');
  await tap(/Helena Prado/);
  await tap(/^Thursday, 4 February/, 'radio');
  await tap('15:30');
  await type('Note for the psychologist', 'Hello');
  await sees('15:30 – 16:20');
  await tap('Confirm booking');
  await sees('Thursday, 4 February, 15:30');
  expect(await upcomingOf(client)).toMatchObject([
    { startsAt: february(4, '10:00'), clientNote: 'Hello' },
  ]);

  await tap('Reschedule');
  await tap(/^Friday, 5 February/, 'radio');
  await tap('14:30');
  await tap('Move session');
  await sees('Your session was moved.');
  await sees('Friday, 5 February, 14:30');
  expect(startsOf(await upcomingOf(client))).toEqual([february(5, '09:00')]);

  await tap('Cancel');
  await tap('Cancel session');
  await sees("Start when you're ready");
  expect(await upcomingOf(client)).toEqual([]);
});

test('with no server in reach, Home says so and offers a retry', async () => {
  const deadLine = createServer(socket => socket.destroy())
    .listen(0, '127.0.0.1')
    .unref();
  await once(deadLine, 'listening');
  const unreachable = `http://127.0.0.1:${deadLine.address().port}`;
  await openApp(createDevice(unreachable, { accounts: createFixedAccounts() }));
  await signIn('anyone@example.test', 'any password at all');
  await sees('This needs a connection');
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Try again' })).not.toHaveLength(0);
});

import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { endSignIn, unloadSignIn } from '../../src/store/account.js';
import { choosePin } from '../../src/store/pin.js';
import { queueMoodEdit } from '../../src/store/unsentMood.js';
import { vault } from '../../src/store/vault.js';
import { ok } from '../support/httpClient.js';
import { createDevice } from './support/device.js';
import { openApp, restart, sees, signIn, tap, type } from './support/openApp.jsx';
import { withRealServer } from './support/realServer.js';

const server = withRealServer();

const PASSWORD = 'quiet harbour at dawn';
const HOME = "Start when you're ready";
const WELCOME = /Room to breathe/;

const fails = () => Promise.reject(new Error('The disk is full.'));

let client;
let device;
beforeEach(async () => {
  [client, device] = [await server.addClient({ password: PASSWORD }), createDevice(server.url)];
  await signIn(device, client);
  // Each fault below is logged, as it should be.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

const damage = name => device.storage.entries.set(`${client.id}/${name}`, 'damaged');

const queueScore = score =>
  queueMoodEdit({
    id: randomUUID(),
    date: '2027-01-31',
    editedAt: '2027-01-31T20:00:00.000Z',
    timeZone: 'UTC',
    score,
    tags: [],
  });

const serverGetsScore = score =>
  waitFor(async () => expect((await ok(client.get('/mood'))).items).toMatchObject([{ score }]));

const coldStart = async () => {
  await unloadSignIn();
  await openApp(device);
};

const signInByPassword = async () => {
  await tap('Sign in');
  await type('E-mail', client.email);
  await type('Password', PASSWORD);
  await tap('Sign in');
};

test('damaged records are dropped, and the unsent entry beside them is still sent', async () => {
  await queueScore(2);
  ['unsent/mood/other', 'cache/list', 'declined-zone'].forEach(damage);
  await coldStart();
  await sees(HOME);
  await serverGetsScore(2);
  expect([...device.storage.entries.values()]).not.toContain('damaged');
});

test('a damaged lock signs out instead of opening, and keeps what is unsent', async () => {
  await queueScore(4);
  damage('lock');
  await coldStart();
  await sees(WELCOME);

  await signInByPassword();
  await serverGetsScore(4);
  await restart(device);
  await sees(HOME);
});

test.each(['tokens', 'user'])('with its %s damaged, the app starts signed out', async name => {
  await device.secureStore.set(name, '{"cut short');
  await device.storage.setItem('language', 'damaged');
  await coldStart();
  await signInByPassword();
  await sees(HOME);
});

test('a key that cannot be read is replaced at the next sign-in', async () => {
  const { get, entries } = device.secureStore;
  const key = entries.get(`vault-key.${client.id}`);
  device.secureStore.get = name => (entries.get(name) === key ? fails() : get(name));
  await coldStart();
  await signInByPassword();
  await sees(HOME);
});

test('with no storage at all, the help lines still open', async () => {
  Object.assign(device.storage, { getItem: fails, setItem: fails, getAllKeys: fails });
  Object.assign(device.secureStore, { get: fails, set: fails, remove: fails });
  await coldStart();
  await sees(/This device couldn't/);
  await tap('Get help now');
  await screen.findByRole('heading', { name: 'Get help now' });
});

test('a sign-out that stops half-way does not leave the account open without its lock', async () => {
  await choosePin('2749');
  jest.spyOn(device.storage, 'removeMany').mockImplementationOnce(fails);
  await expect(endSignIn()).rejects.toThrow();
  await coldStart();
  await sees(WELCOME);
});

test('a kept copy that breaks its screen leaves the tabs, and goes with "Try again"', async () => {
  const crash = jest.spyOn(console, 'error').mockImplementation(() => {});
  const queryKey = ['content', 'highlights', 'en'];
  const queryHash = JSON.stringify(queryKey);
  const state = { data: { items: [null] }, dataUpdatedAt: 1, status: 'success' };
  await vault.write(`cache/${queryHash}`, {
    queryKey,
    queryHash,
    state,
    meta: { keptOffline: true },
  });
  await coldStart();

  await sees('Something went wrong');
  expect(screen.getByRole('tab', { name: 'Sessions' })).toBeVisible();
  await tap('Try again');
  await sees(HOME);
  crash.mockRestore();
});

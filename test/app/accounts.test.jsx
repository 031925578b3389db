import { act, screen, waitFor } from '@testing-library/react-native';
import { createFixedAccounts, FIXED_USER } from '../../dev/standIns/fixedAccounts.js';
import { api } from '../../src/api/client.js';
import { ApiError } from '../../src/api/errors.js';
import { serverAccounts } from '../../src/api/serverAccounts.js';
import { unloadSignIn, useAccount } from '../../src/store/account.js';
import { UNSENT, vault } from '../../src/store/vault.js';
import { createDevice } from './support/device.js';
import { openApp, sees, signIn, tap, type } from './support/openApp.jsx';
import { withRealServer } from './support/realServer.js';

const server = withRealServer();
const WELCOME = /Room to breathe/;

describe('a refused access token', () => {
  afterEach(unloadSignIn);

  const signInStale = async refresh => {
    const client = await server.addClient();
    const device = createDevice(server.url, { accounts: { refresh } });
    await signIn(device, { ...client, accessToken: 'expired' });
    await vault.write('cache/sessions', 'cached');
    await vault.write(`${UNSENT}mood`, 'unsent');
    return client;
  };

  const recordsOf = async client => {
    await vault.openFor(client.id);
    return vault.readAll('');
  };

  test('is replaced once for four calls that meet it together', async () => {
    const refresh = jest.fn(serverAccounts.refresh);
    const { id } = await signInStale(refresh);
    const users = await Promise.all([1, 2, 3, 4].map(() => api.get('/me')));
    expect(users.map(user => user.id)).toEqual([id, id, id, id]);
    expect(refresh).toHaveBeenCalledTimes(1);
  });

  test('is retried only once', async () => {
    const refresh = jest.fn(createFixedAccounts().refresh);
    await signInStale(refresh);
    await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
    expect(refresh).toHaveBeenCalledTimes(1);
  });

  test.each([
    { code: 'offline', signedIn: true, kept: ['cached', 'unsent'] },
    { code: 'server_error', status: 500, signedIn: true, kept: ['cached', 'unsent'] },
    { code: 'sign_in_expired', status: 401, signedIn: false, kept: ['unsent'] },
    { code: 'unauthorized', status: 401, signedIn: false, kept: [] },
  ])('leaves $kept when its refresh fails with $code', async ({ signedIn, kept, ...failure }) => {
    const client = await signInStale(() => Promise.reject(new ApiError(failure)));
    await expect(api.get('/me')).rejects.toMatchObject(failure);
    expect(useAccount.getState().tokens !== null).toBe(signedIn);
    expect(await recordsOf(client)).toEqual(kept);
  });
});

test('a refused download says why, though its answer is read as bytes', async () => {
  const client = await server.addClient();
  await signIn(createDevice(server.url), client);
  const download = api.get(`/appointments/${client.id}/calendar`, { responseType: 'arraybuffer' });
  await expect(download).rejects.toMatchObject({ code: 'not_found' });
  await unloadSignIn();
});

test('after a reinstall the keychain is cleared and Welcome shows', async () => {
  const device = createDevice(server.url);
  await device.secureStore.set('tokens', JSON.stringify(await server.addClient()));
  await device.secureStore.set('user', JSON.stringify(FIXED_USER));
  await openApp(device);
  await sees(WELCOME);
  expect(device.secureStore.entries.size).toBe(0);
});

test('tokens go only to encrypted storage, and a device signed out elsewhere wipes itself', async () => {
  const password = 'quiet harbour at dawn';
  const client = await server.addClient({ password });
  const device = createDevice(server.url);
  await openApp(device);
  await tap('Sign in');
  await type('E-mail', client.email);
  await type('Password', password);
  await tap('Sign in');
  await sees(client.displayName);

  const { refreshToken } = JSON.parse(await device.secureStore.get('tokens'));
  expect([...device.storage.entries].join()).not.toContain(refreshToken);

  await client.delete('/me/devices');
  await act(() => Promise.allSettled([api.get('/me')]));
  await sees(WELCOME);
  await waitFor(() => expect(device.secureStore.entries.size).toBe(0));
  expect([...device.storage.entries].join()).not.toContain(client.id);
  expect(screen.queryByText(client.displayName)).toBeNull();
});

import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { api } from '../../src/api/client.js';
import { queryClient } from '../../src/api/queryClient.js';
import { serverAccounts } from '../../src/api/serverAccounts.js';
import { useMakeCalendarFeed } from '../../src/api/services/calendar.js';
import { useExport, useRequestDeletion } from '../../src/api/services/privacy.js';
import { endSignIn, keepUser, unloadSignIn, useAccount } from '../../src/store/account.js';
import { useToast } from '../../src/store/toast.js';
import { createDevice } from './support/device.js';
import { signIn } from './support/openApp.jsx';
import { withRealServer } from './support/realServer.js';

const server = withRealServer();

const LEFT = { code: 'signed_out_meanwhile' };
const Queries = props => <QueryClientProvider client={queryClient} {...props} />;

const useWholeExport = () => useExport('everything');

const twoPeopleAndAPhone = async overrides => ({
  first: await server.addClient(),
  next: await server.addClient(),
  device: createDevice(server.url, overrides),
});

// The device is in memory, so this is over before any answer of the server can arrive.
const handOver = async (device, person) => {
  await endSignIn();
  await signIn(device, person);
};

afterEach(unloadSignIn);

test.each([
  ['a private calendar address', useMakeCalendarFeed],
  ['a deletion request', useRequestDeletion],
  ['an export', useWholeExport],
])('%s that is answered late leaves the next person alone', async (_, useChange) => {
  const { first, next, device } = await twoPeopleAndAPhone();
  await signIn(device, first);
  const { result } = renderHook(useChange, { wrapper: Queries });
  const answered = result.current.mutateAsync();
  await new Promise(setImmediate);
  await handOver(device, next);

  await expect(answered).rejects.toMatchObject(LEFT);
  expect(useAccount.getState().user.id).toBe(next.id);
  expect(queryClient.getQueriesData({})).toEqual([]);
  expect(device.saveFile).not.toHaveBeenCalled();
  expect(useToast.getState().toast).toBeNull();
});

test("a renewal that ends late neither repeats the call nor replaces the next person's tokens", async () => {
  const refresh = token => serverAccounts.refresh(token).finally(() => handOver(device, next));
  const { first, next, device } = await twoPeopleAndAPhone({ accounts: { refresh } });
  await signIn(device, { ...first, accessToken: 'expired' });
  await expect(api.get('/me')).rejects.toMatchObject(LEFT);
  expect((await api.get('/me')).id).toBe(next.id);
});

test("a tab that has not heard of the next person does not repeat a call in that person's name", async () => {
  const { first, next, device } = await twoPeopleAndAPhone();
  await signIn(device, { ...first, accessToken: 'expired' });
  for (const name of ['tokens', 'user']) await device.secureStore.set(name, JSON.stringify(next));

  await expect(api.patch('/me', { displayName: 'First' })).rejects.toMatchObject(LEFT);
  expect((await next.get('/me')).body.displayName).toBe(next.displayName);
  expect(useAccount.getState().user.id).toBe(next.id);
});

test('a profile that is being stored does not outlast the sign-out that overtakes it', async () => {
  const { first, device } = await twoPeopleAndAPhone();
  await signIn(device, first);
  const { set } = device.secureStore;
  device.secureStore.set = (...entry) => new Promise(setImmediate).then(() => set(...entry));

  await Promise.all([keepUser(useAccount.getState().user), endSignIn()]);
  expect(useAccount.getState().user).toBeNull();
  expect(device.secureStore.entries.size).toBe(0);
});

import { MINUTE } from '@alento/domain/time.js';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useCurtain } from '../../src/store/curtain.js';
import { changeLock, choosePin } from '../../src/store/pin.js';
import { createDevice } from './support/device.js';
import { openApp, restart, sees, tap } from './support/openApp.jsx';
import { withRealServer } from './support/realServer.js';

const server = withRealServer();

const PIN = '2749';
const HOME = "Start when you're ready";
const LOCK = 'Enter your PIN';

// React Native's Jest preset records AppState's listeners and never calls them.
const becomes = state =>
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));

const comeBackAfter = ms => {
  const later = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + ms);
  becomes('active');
  later.mockRestore();
};

const enter = async pin => {
  for (const digit of pin) await tap(digit);
};

const openWithLock = async settings => {
  AppState.addEventListener.mockClear();
  const [device, client] = [createDevice(server.url), await server.addClient()];
  await openApp(device, { as: client });
  await sees(HOME);
  await act(async () => {
    await choosePin(PIN);
    await changeLock({ locksAfter: 5 * MINUTE, ...settings });
  });
  return { device, client };
};

test('the app is covered while away, and locks only after the chosen time', async () => {
  await openWithLock();
  becomes('background');
  expect(screen.queryByText(HOME)).toBeNull();
  comeBackAfter(MINUTE);
  expect(screen.getByText(HOME)).toBeVisible();

  becomes('background');
  comeBackAfter(5 * MINUTE);
  await sees(LOCK);
  expect(screen.queryByText(HOME)).toBeNull();
  await enter(PIN);
  await sees(HOME);

  becomes('background');
  comeBackAfter(-60 * MINUTE);
  await sees(LOCK);
});

test('a call keeps the lock open, but not once it has ended', async () => {
  await openWithLock();
  act(() => useCurtain.setState({ inCall: true }));
  becomes('background');
  comeBackAfter(30 * MINUTE);
  expect(screen.getByText(HOME)).toBeVisible();

  becomes('background');
  act(() => useCurtain.setState({ inCall: false }));
  comeBackAfter(30 * MINUTE);
  await sees(LOCK);
});

test('wrong tries survive a restart, and the last one signs the device out', async () => {
  const { device, client } = await openWithLock();
  await restart(device);
  for (const left of [4, 3, 2]) {
    await enter('1111');
    await sees(new RegExp(`${left} tries left`));
  }
  await restart(device);
  await enter('1111');
  await sees(/1 try left/);
  await enter('1111');

  await sees(/This device was signed out/);
  expect([...device.secureStore.entries.keys()]).toEqual([]);
  await waitFor(async () => expect((await client.get('/me')).status).toBe(401));
});

test('a face opens the lock; when the system refuses, the PIN still does', async () => {
  const { device } = await openWithLock({ biometrics: true });
  device.biometrics.confirm.mockResolvedValueOnce(false);
  await restart(device);
  await waitFor(() => expect(device.biometrics.confirm).toHaveBeenCalledTimes(1));
  expect(screen.queryByText(HOME)).toBeNull();
  await tap('Unlock Alento');
  await sees(HOME);

  device.biometrics.confirm.mockRejectedValueOnce(new Error('Too many attempts'));
  await restart(device);
  await sees('Use your PIN');
  await enter(PIN);
  await sees(HOME);
});

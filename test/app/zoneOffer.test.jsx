import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createFixedAccounts, FIXED_USER } from '../../dev/standIns/fixedAccounts.js';
import { queryClient } from '../../src/api/queryClient.js';
import { useZoneOffer } from '../../src/hooks/accounts/useZoneOffer.js';
import { installPorts } from '../../src/ports/index.js';
import { beginSignIn, unloadSignIn } from '../../src/store/account.js';
import { createDevice } from './support/device.js';

const Queries = props => <QueryClientProvider client={queryClient} {...props} />;

const useWatchedOffer = () => ({
  ...useZoneOffer(),
  settled: queryClient.getQueryState(['zoneOffer']).status === 'success',
});

const signInWithZone = async timeZone => {
  installPorts(createDevice());
  await beginSignIn(await createFixedAccounts({ ...FIXED_USER, timeZone }).login());
};

/** Opens the app with the device in `zone`, and gives the zone that is offered. */
const offerIn = async (zone, { decline } = {}) => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ timeZone: zone });
  const { result, unmount } = renderHook(useWatchedOffer, { wrapper: Queries });
  await waitFor(() => expect(result.current.settled).toBe(true));
  const offered = result.current.zone;
  if (decline) await act(result.current.decline);
  unmount();
  queryClient.clear();
  return offered;
};

afterEach(unloadSignIn);

test('a declined zone is not offered again, but the next one is', async () => {
  await signInWithZone('Europe/Berlin');
  expect(await offerIn('Europe/Berlin')).toBeNull();
  expect(await offerIn('Europe/London', { decline: true })).toBe('Europe/London');
  expect(await offerIn('Europe/London')).toBeNull();
  expect(await offerIn('Asia/Calcutta')).toBe('Asia/Kolkata');
});

test.each([
  ['Asia/Calcutta', 'Asia/Kolkata'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['US/Pacific', 'America/Los_Angeles'],
  ['UTC', 'Etc/UTC'],
])('%s and %s are one zone', async (profileZone, deviceZone) => {
  await signInWithZone(profileZone);
  expect(await offerIn(deviceZone)).toBeNull();
});

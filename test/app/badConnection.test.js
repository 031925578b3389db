import { HOUR, MINUTE, SECOND } from '@alento/domain/time.js';
import { QueryObserver } from '@tanstack/react-query';
import { queryClient, refreshOnReconnect } from '../../src/api/queryClient.js';
import { learnServerTime, now, useClock } from '../../src/store/clock.js';
import { useConnection } from '../../src/store/connection.js';

const NOON = Date.parse('2027-02-01T12:00:00Z');

beforeEach(() => jest.useFakeTimers({ now: NOON }));
afterEach(() => jest.useRealTimers());

const dropAndReturn = () => [true, false].forEach(offline => useConnection.setState({ offline }));

test('a call that keeps failing while others succeed is repeated ever more slowly', async () => {
  const queryFn = jest.fn(async () => {
    setTimeout(dropAndReturn, 50);
    throw new Error('Blocked on this network');
  });
  const stops = [
    refreshOnReconnect(),
    new QueryObserver(queryClient, { queryKey: ['blocked'], queryFn }).subscribe(() => {}),
  ];
  await jest.advanceTimersByTimeAsync(2 * MINUTE);
  expect(queryFn.mock.calls.length).toBeLessThan(20);

  queryFn.mockResolvedValue('answered');
  await jest.advanceTimersByTimeAsync(2 * MINUTE);
  queryFn.mockClear();
  dropAndReturn();
  await jest.advanceTimersByTimeAsync(SECOND);
  expect(queryFn).toHaveBeenCalledTimes(1);
  stops.forEach(stop => stop());
});

test.each([
  ['an answer that took two minutes leaves a right clock alone', -2 * MINUTE, 2 * MINUTE, 0],
  ['a device an hour ahead is corrected', -HOUR, SECOND, -HOUR],
  ['a device an hour behind is corrected', HOUR, SECOND, HOUR],
])('%s', (_, datedAfter, took, correction) => {
  useClock.setState({ serverLead: 0 });
  learnServerTime(new Date(NOON + datedAfter).toUTCString(), NOON - took);
  expect(now() - NOON).toBe(correction);
});

import { centre } from './support/push/notificationCentre.js';
import { MINUTE } from '@alento/domain/time.js';
import { AlarmType } from '@notifee/react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { localPush } from '../../dev/standIns/localPush.js';
import { pushPorts } from '../../native/push/index.js';
import { api } from '../../src/api/client.js';
import { ApiError } from '../../src/api/errors.js';
import { endSignIn } from '../../src/store/account.js';
import { scheduleAlerts } from '../../src/store/alerts.js';
import { now } from '../../src/store/clock.js';
import { ok } from '../support/httpClient.js';
import { book, february } from '../support/scheduling.js';
import { createDevice } from './support/device.js';
import { openApp, restart, sees, tap } from './support/openApp.jsx';
import { withRealServer } from './support/realServer.js';

const server = withRealServer();

const WHEN = 'Thu, 4 Feb, 11:00 · Berlin (UTC+1)';

beforeEach(() => void centre.reset());

const bookedAt = async instant => {
  await server.moveClock(instant);
  const client = await server.addClient({ timeZone: 'Europe/Berlin' });
  const psychologist = await server.addPsychologist();
  const session = await ok(book(client, psychologist, february(4, '10:00')));
  return { client, psychologist, session };
};

/** Resolves once the gateway has heard from the server. */
const openListening = async (person, push = pushPorts.push) => {
  const heard = jest.fn();
  const onMessage = listener => push.onMessage(heard.mockImplementation(listener));
  const device = createDevice(server.url, { push: { ...push, onMessage } });
  const app = await openApp(device, { as: person });
  await waitFor(() => expect(heard).toHaveBeenCalled());
  return { app, device };
};

const scheduledKinds = () =>
  [...centre.scheduled.values()].map(({ notification }) => notification.data.kind);
const untilScheduled = kinds => waitFor(() => expect(scheduledKinds()).toEqual(kinds));
const shownTitles = () => centre.shown.map(({ title }) => title);

test('acceptance check 9: an hour before, the phone shows a reminder naming the time', async () => {
  const { client } = await bookedAt(february(3, '21:00'));
  await openListening(client);
  await untilScheduled(['reminder_1h']);
  const [{ notification, trigger }] = centre.scheduled.values();
  expect(notification.body).toBe(WHEN);
  // Android grants this kind of alarm without asking.
  expect(trigger.alarmManager).toEqual({ type: AlarmType.SET_AND_ALLOW_WHILE_IDLE });
  expect((trigger.timestamp - Date.now()) / (60 * MINUTE)).toBeCloseTo(12, 1);

  await act(() => server.moveClock(february(4, '09:00')));
  await waitFor(() => expect(centre.shown).toMatchObject([{ body: WHEN }]));
  expect(scheduledKinds()).toEqual([]);

  await act(async () => centre.tap(centre.shown[0]));
  expect(await screen.findByRole('button', { name: 'Add to calendar' })).toBeVisible();
});

test("a reminder that the phone has shown is not shown again when the server's arrives", async () => {
  const { client, session } = await bookedAt(february(1, '08:00'));
  await openListening(client);
  await untilScheduled(['reminder_24h', 'reminder_1h']);
  centre.ring(`reminder_24h:${session.id}`);

  await act(() => server.moveClock(february(3, '10:00')));
  // Messages keep their order, so once the test reminder shows, the one before it has been handled.
  await act(() => ok(client.post('/notifications/test')));
  await waitFor(() => expect(shownTitles()).toEqual(['Reminder: coming up', 'Test reminder']));

  await act(() => endSignIn());
  await untilScheduled([]);
  expect(centre.shown).toEqual([]);
});

test('a session cancelled while the app is closed loses its reminders when it opens', async () => {
  const { client, psychologist, session } = await bookedAt(february(1, '08:00'));
  const { app, device } = await openListening(client, localPush);
  await untilScheduled(['reminder_24h', 'reminder_1h']);
  app.unmount();

  await ok(psychologist.post(`/appointments/${session.id}/cancel`, { reason: 'Unwell' }));
  expect(scheduledKinds()).toHaveLength(2);
  await openApp(device);
  await untilScheduled([]);
  await tap('Notifications, 1 unread');
  expect(await sees('Appointment cancelled')).toHaveLength(1);
});

test('a schedule that was lost, as a browser loses it, is made again with no connection', async () => {
  const { device } = await openListening((await bookedAt(february(1, '08:00'))).client);
  await untilScheduled(['reminder_24h', 'reminder_1h']);
  const offline = jest.spyOn(api, 'get').mockRejectedValue(new ApiError({ code: 'offline' }));
  centre.reset();
  await restart(device);
  await untilScheduled(['reminder_24h', 'reminder_1h']);
  offline.mockRestore();
});

test('nothing is scheduled until notifications are allowed', async () => {
  centre.permission = 'denied';
  await openListening((await bookedAt(february(1, '08:00'))).client);
  await tap('Notifications');
  await tap('Notification settings');
  await sees('Not yet allowed on this device');
  expect(scheduledKinds()).toEqual([]);

  await tap('Allow notifications');
  await untilScheduled(['reminder_24h', 'reminder_1h']);
});

test('of a full agenda, the soonest 50 reminders are scheduled', async () => {
  centre.permission = 'denied';
  await openListening(await server.addClient());
  const ids = Array.from({ length: 60 }, (_, index) => `alert ${index}`);
  await scheduleAlerts(
    ids.map((id, index) => ({
      alert: { id, title: 'Reminder', body: WHEN, data: {} },
      dueAt: now() + (60 + index) * MINUTE,
    })),
  );
  expect([...centre.scheduled.keys()]).toEqual(ids.slice(0, 50));
});

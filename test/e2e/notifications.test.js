import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { LIVE_SOCKET } from '@alento/domain/liveSocket.js';
import {
  control,
  sees,
  sheet,
  shown,
  startBrowserTest,
  stopsSeeing,
  tap,
} from '../support/browser.js';
import { eventsIn } from '../support/calendarFiles.js';
import { ok, refused } from '../support/httpClient.js';
import { cancel } from '../support/notices.js';
import { book, february } from '../support/scheduling.js';
import { START } from '../support/testServer.js';

const { server, openApp } = await startBrowserTest();

const WHEN = 'Thu, 4 Feb, 11:00 · Berlin (UTC+1)';

const booked = async () => {
  await server.moveClock(START);
  const client = await server.addClient({ timeZone: 'Europe/Berlin' });
  const psychologist = await server.addPsychologist();
  const session = await ok(book(client, psychologist, february(4, '10:00')));
  return { client, psychologist, session };
};

/** Signs in, then loads the app again while watching for its live socket to be answered. */
const openListening = async (t, options) => {
  const page = await openApp(t, options);
  await control(page, 'Notifications').waitFor();
  await page.goto('about:blank');
  const answered = new Promise(resolve => {
    page.on('websocket', socket => socket.on('framereceived', resolve));
  });
  await page.goto(`${server.url}/app/`);
  await answered;
  return page;
};

// Runs in the service worker, which may open a window only after a real tap. So this gives the
// address that it asks for, and hands it the tab that the test then opens.
const tapWithNoTab = data =>
  new Promise(resolve => {
    const matchAll = self.clients.matchAll.bind(self.clients);
    const earlier = matchAll();
    self.clients.matchAll = async () => [];
    self.clients.openWindow = async path => {
      const known = (await earlier).map(({ id }) => id);
      resolve(new URL(path, location.href).href);
      let tab;
      while (!tab) tab = (await matchAll()).find(({ id }) => !known.includes(id));
      return tab;
    };
    const tapEvent = { notification: { data, close: () => {} }, waitUntil: () => {} };
    self.dispatchEvent(Object.assign(new Event('notificationclick'), tapEvent));
  });

test('acceptance check 9: an hour before, the browser shows a reminder naming the time', async t => {
  const { client } = await booked();
  const page = await openListening(t, {
    as: client,
    timezoneId: 'Europe/London',
    permissions: ['notifications'],
    serviceWorkers: 'allow',
  });
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.waitForFunction(() => performance.getEntriesByName(`${origin}/reminders`).length > 0);
  await server.moveClock(february(4, '09:00'));

  const onShow = await page.evaluate(async () => {
    const worker = await navigator.serviceWorker.ready;
    const patience = AbortSignal.timeout(30_000);
    while ((await worker.getNotifications()).length === 0) patience.throwIfAborted();
    return (await worker.getNotifications()).map(({ title, body }) => ({ title, body }));
  });
  assert.deepEqual(onShow, [{ title: 'Reminder: starting soon', body: WHEN }]);
  await control(page, 'Notifications, 1 unread').waitFor();
  assert.equal(await shown(page, 'Reminder: starting soon').count(), 0);

  const [serviceWorker] = page.context().serviceWorkers();
  await serviceWorker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    self.dispatchEvent(new self.NotificationEvent('notificationclick', { notification }));
  });
  await control(page, 'Add to calendar').waitFor();
});

test('a reminder tapped with no tab open opens its session', async t => {
  const { client, session } = await booked();
  const page = await openApp(t, { as: client, serviceWorkers: 'allow' });
  await sees(page, 'Your next session');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.goto('about:blank');

  const [serviceWorker] = page.context().serviceWorkers();
  const tapped = { kind: 'reminder_1h', subjectId: session.id };
  const address = await serviceWorker.evaluate(tapWithNoTab, tapped);
  await page.goto(address);
  await control(page, 'Add to calendar').waitFor();
});

test('without permission a reminder shows inside the app, and opens its session', async t => {
  const { client, session } = await booked();
  const page = await openListening(t, { as: client });
  await page.getByText('Sessions', { exact: true }).click();
  await sees(page, 'Would you like a reminder?');
  await tap(page, 'Not now');
  await stopsSeeing(page, 'Would you like a reminder?');

  await server.moveClock(february(4, '09:00'));
  await sees(page, `Reminder: starting soon ${WHEN}`);
  await tap(page, 'Open');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'Add to calendar'),
  ]);
  const [event] = eventsIn(await readFile(await download.path(), 'utf8'));
  assert.equal(event.uid, session.id);
});

test('an app that lost its socket catches up on a cancellation', async t => {
  const { client, psychologist, session } = await booked();
  const page = await openApp(t, { as: client });
  await sees(page, 'Your next session');

  let cancellation;
  await page.routeWebSocket(`**${LIVE_SOCKET.path}`, async app => {
    await cancellation;
    const line = app.connectToServer();
    line.onMessage(frame => {
      app.send(frame);
      cancellation ??= line.close().then(() => cancel(psychologist, session));
    });
  });
  await page.reload();

  await sees(page, `Appointment cancelled ${WHEN}`);
  await stopsSeeing(page, 'Your next session');
  await tap(page, 'Dismiss');
  await tap(page, 'Notifications, 1 unread');
  await control(page, /Appointment cancelled.*New/).waitFor();
  await tap(page, 'Back');
  await control(page, 'Notifications').waitFor();
});

test('settings are kept, a test arrives, and a calendar address is made and revoked', async t => {
  const { client } = await booked();
  const page = await openListening(t, { as: client });
  await tap(page, 'Notifications');
  await tap(page, 'Notification settings');
  await Promise.all([
    page.waitForResponse(response => response.request().method() === 'PATCH'),
    tap(page, '24 hours before', 'switch'),
  ]);
  assert.equal((await ok(client.get('/me/notification-settings'))).remindDayBefore, false);

  await tap(page, 'Send a test reminder');
  await sees(page, 'This is how a reminder reaches you.');

  await tap(page, /Make a private address/);
  const { pathname } = new URL(await shown(page, /\.ics$/).textContent());
  assert.match(await ok(server.visitor.get(pathname)), /DTSTART:20270204T100000Z/);
  await tap(page, 'Revoke address');
  await tap(sheet(page), 'Revoke address');
  await sees(page, 'Make a private address');
  await refused(server.visitor.get(pathname), 404, 'not_found');

  await page.context().setOffline(true);
  await tap(page, '1 hour before', 'switch');
  await sees(page.getByRole('status'), /offline/);
  await page.getByRole('switch', { name: '1 hour before', checked: true }).waitFor();
});

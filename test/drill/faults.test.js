// The steps share two release processes and one booking load, and run in order.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { LIVE_SOCKET } from '@alento/domain/liveSocket.js';
import sql from 'sql-template-tag';
import WebSocket from 'ws';
import { until, withoutDatabase, withTableLocked } from '../support/faults.js';
import { httpClient, ok, refused } from '../support/httpClient.js';
import { startProxy } from '../support/loopbackProxy.js';
import { startReleaseProcess } from '../support/serverProcess.js';
import { startTestServer } from '../support/testServer.js';
import { startBookingLoad } from './bookingLoad.js';
import { ageAbandonedMail, queueSweep } from './nextMinute.js';

const BOOKINGS_PER_STEP = 40;
const DATABASE_CUTS = 3;

// It runs no worker and takes none of the load: it lends its database, mail inbox and sign-in.
const server = await startTestServer({ now: null });
const processes = await Promise.all([startReleaseProcess(server), startReleaseProcess(server)]);
const urls = processes.map(({ url }) => url);
const proxies = [await startProxy(...urls), await startProxy(...urls.toReversed())];
const load = await startBookingLoad(
  server,
  proxies.map(({ url }) => url),
);

after(async () => {
  await Promise.allSettled([load.stop()]);
  await Promise.all([
    ...proxies.map(({ close }) => close()),
    ...processes.map(({ kill }) => kill()),
  ]);
  await server.close();
});

const idsOf = records => records.map(({ id }) => id).sort();

const confirmedFor = ({ id }) =>
  load.confirmed.filter(session => [session.clientId, session.psychologistId].includes(id));

test('booking goes on when a server is killed in mid-booking, and after it returns', async () => {
  await load.untilConfirmed(BOOKINGS_PER_STEP);
  await withTableLocked(server, 'reminders', async untilStuck => {
    await untilStuck();
    await processes[0].kill();
  });
  await load.untilConfirmed(BOOKINGS_PER_STEP);
  processes[0] = await startReleaseProcess(server, { PORT: new URL(urls[0]).port });
  await load.untilConfirmed(BOOKINGS_PER_STEP);
});

test('both servers outlive their database connections', async () => {
  for (let cut = 0; cut < DATABASE_CUTS; cut += 1) {
    await withoutDatabase(server, async () => {
      for (const url of urls)
        await refused(httpClient(url).get('/health'), 503, 'database_unavailable');
      await load.untilRetried(BOOKINGS_PER_STEP);
    });
    await load.untilConfirmed(BOOKINGS_PER_STEP);
    for (const url of urls) await ok(httpClient(url).get('/health'));
  }
});

test('booking goes on while the mail server is down', async () => {
  await server.inbox.stop();
  await load.untilConfirmed(BOOKINGS_PER_STEP);
  await until('mail has failed', () =>
    server.db.run(sql`SELECT FROM notifications WHERE mail_state = 'failed'`),
  );
  await server.inbox.start();
});

test('no confirmed booking is lost or doubled', async t => {
  const held = await load.stop();
  const stored = await server.db.many(sql`SELECT id, status FROM appointments`);
  assert.deepEqual(idsOf(stored), idsOf(load.confirmed));
  assert.deepEqual(idsOf(stored.filter(({ status }) => status === 'booked')), idsOf(held));
  const slots = new Set(held.map(session => `${session.psychologistId} ${session.startsAt}`));
  assert.equal(slots.size, held.length);
  t.diagnostic(`${stored.length} bookings and moves were confirmed`);
});

test('both people have one notice of each', async () => {
  for (const person of load.people) {
    const noticed = await server.db.many(
      sql`SELECT appointment_id AS id FROM notifications WHERE user_id = ${person.id}`,
    );
    assert.deepEqual(idsOf(noticed), idsOf(confirmedFor(person)));
  }
});

test('every notice arrives by mail', async t => {
  const isAllSent = async () => {
    await ageAbandonedMail(server);
    await queueSweep(server);
    return !(await server.db.run(sql`SELECT FROM notifications WHERE mail_state IS NOT NULL`));
  };
  await until('all mail has gone', isAllSent, 1000);

  // Mail that was accepted just before a fault is sent again, so copies count once.
  const eventOf = ({ attachments }) => attachments[0].text.match(/^(UID|SEQUENCE):.*/gm).join();
  for (const person of load.people) {
    const events = new Set(server.inbox.to(person.email).map(eventOf));
    assert.equal(events.size, confirmedFor(person).length);
  }
  t.diagnostic(`${server.inbox.to().length - 2 * load.confirmed.length} mails came twice`);
});

test('a live notice again crosses from each server to the other', { timeout: 30_000 }, async () => {
  const [{ accessToken: token }] = load.people;
  for (const [here, there] of [urls, urls.toReversed()]) {
    const socket = new WebSocket(here.replace('http', 'ws') + LIVE_SOCKET.path);
    await once(socket, 'open');
    socket.send(JSON.stringify({ type: 'listen', token }));
    await once(socket, 'message');
    const [[frame]] = await Promise.all([
      once(socket, 'message'),
      ok(httpClient(there, token).post('/notifications/test')),
    ]);
    assert.equal(JSON.parse(frame).notices[0].kind, 'test_reminder');
    socket.close();
  }
});

test('both servers then stop cleanly', async () => {
  for (const { stop } of processes) assert.deepEqual(await stop(), [0, null]);
});

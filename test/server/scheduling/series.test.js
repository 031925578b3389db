import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import sql from 'sql-template-tag';
import { onWeekdays } from '../../../dev/records.js';
import { ok, refused } from '../../support/httpClient.js';
import {
  book,
  changeHours,
  february,
  gridOf,
  noticesOf,
  startsOf,
  upcomingOf,
} from '../../support/scheduling.js';
import { START, startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(server.close);

let client;
let psychologist;
beforeEach(async () => {
  await server.db.run(sql`UPDATE series SET status = 'ended'`);
  await server.moveClock(START);
  [client, psychologist] = await Promise.all([server.addClient(), server.addPsychologist()]);
});

const thursday = day => february(day, '10:00');

const ask = async ({ asker = client, startsAt = thursday(4), everyWeeks = 1 } = {}) => {
  const session = await ok(book(asker, psychologist, startsAt));
  return ok(asker.post(`/appointments/${session.id}/series`, { everyWeeks }));
};
const agree = async details => ok(psychologist.post(`/series/${(await ask(details)).id}/accept`));
const upcomingStarts = async () => startsOf(await upcomingOf(client));
const openSeries = async () => (await ok(client.get('/series'))).items;
const toldOf = kind =>
  Promise.all([client, psychologist].map(async person => (await noticesOf(person, kind)).length));

test('accepting books the dates inside the horizon, and later ones as they enter it', async () => {
  assert.equal((await agree()).status, 'accepted');
  assert.deepEqual(await upcomingStarts(), [4, 11].map(thursday));
  await server.moveClock(february(4, '09:59'));
  assert.deepEqual(await upcomingStarts(), [4, 11].map(thursday));
  await server.moveClock(thursday(4));
  assert.deepEqual(await upcomingStarts(), [4, 11, 18].map(thursday));
});

test('a held hour is offered to nobody, even before the sweep has booked it', async () => {
  await agree();
  server.services.clock.set(february(5, '08:00'));
  const stranger = await server.addClient();
  assert.ok(!(await gridOf(stranger, psychologist)).includes(thursday(18)));
  await refused(book(stranger, psychologist, thursday(18)), 409, 'slot_taken');
});

test('a request holds nothing, cannot be repeated, and can be declined once', async () => {
  const { id, appointmentId } = await ask();
  assert.ok((await gridOf(client, psychologist)).includes(thursday(11)));
  await refused(
    client.post(`/appointments/${appointmentId}/series`, { everyWeeks: 2 }),
    409,
    'series_exists',
  );
  assert.equal((await ok(psychologist.post(`/series/${id}/decline`))).status, 'declined');
  await refused(psychologist.post(`/series/${id}/accept`), 409, 'series_changed');
  assert.deepEqual(await toldOf('series_declined'), [1, 0]);
});

test('two fortnightly series can take turns in one hour, and a weekly one cannot join them', async () => {
  const weekly = await ask({ asker: await server.addClient(), startsAt: february(4, '11:00') });
  await agree({ asker: await server.addClient(), startsAt: february(11, '11:00'), everyWeeks: 2 });
  await refused(psychologist.post(`/series/${weekly.id}/accept`), 409, 'hour_not_available');

  await agree({ everyWeeks: 2 });
  await agree({ asker: await server.addClient(), startsAt: thursday(11), everyWeeks: 2 });
  await server.moveClock(february(12, '08:00'));
  assert.deepEqual(await upcomingStarts(), [thursday(18)]);
});

test('a date that the client already booked joins the series', async () => {
  await ok(book(client, psychologist, thursday(11)));
  const { id } = await agree();
  assert.deepEqual(
    (await upcomingOf(client)).map(session => session.seriesId),
    [id, id],
  );
  assert.deepEqual(await toldOf('series_skipped'), [0, 0]);
});

test('a blocked date is skipped, both are told, and the series goes on', async () => {
  await ok(changeHours(psychologist, { blockedDates: ['2027-02-11'] }));
  await agree();
  assert.deepEqual(await toldOf('series_skipped'), [1, 1]);
  await server.moveClock(february(5, '08:00'));
  assert.deepEqual(await upcomingStarts(), [thursday(18)]);
});

test('a date is skipped and freed when the client already holds three', async () => {
  for (const day of [5, 6]) await ok(book(client, psychologist, february(day, '10:00')));
  await agree();
  assert.deepEqual(await toldOf('series_skipped'), [1, 1]);
  assert.ok((await gridOf(client, psychologist)).includes(thursday(11)));
});

test('cancelling one date frees only that date', async () => {
  await agree();
  const [, second] = await upcomingOf(client);
  await ok(client.post(`/appointments/${second.id}/cancel`, {}));
  await server.moveClock(february(5, '08:00'));
  assert.ok((await gridOf(client, psychologist)).includes(thursday(11)));
  assert.deepEqual(await upcomingStarts(), [thursday(18)]);
});

test('ending a series keeps its booked sessions and frees the hour after them', async () => {
  await ok(psychologist.post(`/series/${(await agree()).id}/end`));
  assert.deepEqual(await toldOf('series_ended'), [1, 0]);
  await server.moveClock(february(5, '08:00'));
  assert.deepEqual(await upcomingStarts(), [thursday(11)]);
  assert.ok((await gridOf(client, psychologist)).includes(thursday(18)));
});

test('new hours end a series only when they remove its time', async () => {
  await agree();
  await ok(
    changeHours(psychologist, { blocks: onWeekdays([4], '10:00', '12:00'), sessionMinutes: 45 }),
  );
  assert.equal((await openSeries()).length, 1);
  await ok(changeHours(psychologist, { blocks: onWeekdays([4], '09:00', '12:00') }));
  assert.deepEqual(await openSeries(), []);
  assert.deepEqual(await toldOf('series_ended'), [1, 1]);
});

test("in a psychologist's new zone the client keeps their hour, if it is still a working one", async () => {
  await agree();
  await ok(psychologist.patch('/me', { timeZone: 'Europe/Berlin' }));
  const [{ time, nextStartsAt }] = await openSeries();
  assert.deepEqual([time, nextStartsAt], ['11:00', thursday(18)]);
  await ok(psychologist.patch('/me', { timeZone: 'America/New_York' }));
  assert.deepEqual(await openSeries(), []);
});

test('suspension ends the series and cancels its sessions', async () => {
  await agree();
  const reviewer = await server.addReviewer();
  await ok(
    reviewer.post(`/review/applications/${psychologist.id}/suspend`, {
      reason: 'Registration lapsed',
    }),
  );
  assert.deepEqual([await openSeries(), await upcomingStarts()], [[], []]);
});

test('two unannounced absences in a row end a series; an announced one breaks the row', async () => {
  await agree();
  await server.moveClock(february(11, '09:00'));
  const [second] = await upcomingOf(client);
  await ok(client.post(`/appointments/${second.id}/absence`));
  await server.moveClock(february(18, '12:00'));
  assert.equal((await openSeries()).length, 1);
  await server.moveClock(february(25, '12:00'));
  assert.deepEqual(await openSeries(), []);
});

test('the client is warned when a clock change shifts their hour', async () => {
  await server.moveClock('2027-03-08T08:00:00Z');
  client = await server.addClient({ timeZone: 'America/New_York' });
  await agree({ startsAt: '2027-03-11T15:00:00Z' });
  assert.deepEqual(startsOf(await noticesOf(client, 'series_hour_shifts')), [
    '2027-03-18T15:00:00.000Z',
  ]);
});

test('a cancellation between two absences breaks the row', async () => {
  await agree();
  const [, second] = await upcomingOf(client);
  await ok(client.post(`/appointments/${second.id}/cancel`, {}));
  for (const day of [5, 19]) await server.moveClock(february(day, '08:00'));
  assert.equal((await openSeries()).length, 1);
});

test('a late acceptance names the first date that is really booked', async () => {
  const { id } = await ask();
  await ok(changeHours(psychologist, { blockedDates: ['2027-02-18'] }));
  await server.moveClock(february(15, '08:00'));
  await ok(psychologist.post(`/series/${id}/accept`));
  assert.deepEqual(startsOf(await noticesOf(client, 'series_accepted')), [thursday(25)]);
});

test('when a new zone would turn two held hours into one, only the older keeps it', async () => {
  await server.moveClock('2027-02-27T08:00:00Z');
  psychologist = await server.addPsychologist({ timeZone: 'Europe/London' });
  const older = await agree({ startsAt: '2027-03-01T09:00:00Z' });
  await server.moveClock('2027-02-27T09:00:00Z');
  await agree({ asker: await server.addClient(), startsAt: '2027-03-01T10:00:00Z', everyWeeks: 2 });
  await server.moveClock('2027-03-02T08:00:00Z');
  await ok(psychologist.patch('/me', { timeZone: 'Africa/Accra' }));
  const { items } = await ok(psychologist.get('/series'));
  assert.deepEqual(
    items.map(({ id }) => id),
    [older.id],
  );
});

test('a series that fails holds up no other', async () => {
  const damaged = await server.addClient();
  await agree({ asker: damaged, startsAt: february(4, '09:00') });
  await agree();
  await server.db.run(sql`UPDATE users SET time_zone = 'Nowhere' WHERE id = ${damaged.id}`);
  await server.moveClock(february(5, '08:00'));
  assert.deepEqual(await upcomingStarts(), [11, 18].map(thursday));
  assert.equal(server.takeErrors()[0].msg, 'sweep failed');
});

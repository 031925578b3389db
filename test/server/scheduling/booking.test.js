import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import sql from 'sql-template-tag';
import { onWeekdays } from '../../../dev/records.js';
import { ok, refused } from '../../support/httpClient.js';
import { book, february, gridOf, startsOf, upcomingOf } from '../../support/scheduling.js';
import { START, startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(server.close);

let client;
let psychologist;
beforeEach(async () => {
  await server.moveClock(START);
  [client, psychologist] = await Promise.all([server.addClient(), server.addPsychologist()]);
});

const SLOT = february(4, '10:00');
const move = (session, startsAt, headers) =>
  client.post(`/appointments/${session.id}/reschedule`, { startsAt }, headers);
const count = (answers, status) => answers.filter(answer => answer.status === status).length;

test('a booking shows for both people and leaves the grid', async () => {
  const session = await ok(
    book(client, psychologist, SLOT, { clientNote: ' First time\r\nhere ' }),
  );
  assert.equal(session.endsAt, february(4, '10:50'));
  assert.equal(session.clientNote, 'First time\nhere');
  assert.equal(session.videoCallId, session.id);
  assert.deepEqual(await upcomingOf(client), [session]);
  assert.deepEqual(await upcomingOf(psychologist), [session]);
  assert.ok(!(await gridOf(client, psychologist)).includes(SLOT));
});

test('a start may be written with an offset', async () => {
  assert.equal((await ok(book(client, psychologist, '2027-02-04T07:00:00-03:00'))).startsAt, SLOT);
});

test('only slots of the grid can be booked', async () => {
  for (const offGrid of [february(4, '10:20'), february(1, '16:00'), february(15, '09:00')]) {
    await refused(book(client, psychologist, offGrid), 409, 'slot_taken');
  }
});

test('a psychologist who is not approved has no grid and takes no booking', async () => {
  const pending = await server.addPsychologist({ status: 'pending' });
  await refused(client.get(`/psychologists/${pending.id}/slots`), 404, 'not_found');
  await refused(book(client, pending, SLOT), 404, 'not_found');
});

test('of 50 clients who confirm one slot at once, one gets it', async () => {
  const clients = await Promise.all(Array.from({ length: 50 }, () => server.addClient()));
  const answers = await Promise.all(clients.map(racer => book(racer, psychologist, SLOT)));
  assert.deepEqual([count(answers, 201), count(answers, 409)], [1, 49]);
  assert.equal((await upcomingOf(psychologist)).length, 1);
});

test('one client racing ten bookings ends with three', async () => {
  const others = await Promise.all(Array.from({ length: 10 }, () => server.addPsychologist()));
  const answers = await Promise.all(
    others.map((other, index) => book(client, other, february(3 + index, '10:00'))),
  );
  assert.deepEqual([count(answers, 201), count(answers, 422)], [3, 7]);
  assert.equal((await upcomingOf(client)).length, 3);
});

test('a client cannot be in two sessions at once', async () => {
  const other = await server.addPsychologist({ blocks: onWeekdays([4], '14:30', '16:00') });
  await ok(book(client, psychologist, february(4, '14:00')));
  await refused(book(client, other, february(4, '14:30')), 422, 'client_overlap');
});

test('a retry with the same key gives the first result, even in a race', async () => {
  const [first, second] = await Promise.all(
    [1, 2].map(() => ok(book(client, psychologist, SLOT, { key: 'once' }))),
  );
  assert.deepEqual(second, first);
  await refused(
    book(client, psychologist, february(5, '10:00'), { key: 'once' }),
    409,
    'idempotency_key_reused',
  );
  await ok(book(await server.addClient(), psychologist, february(5, '10:00'), { key: 'once' }));

  const moveOnce = () => ok(move(first, february(6, '10:00'), { 'Idempotency-Key': 'move' }));
  assert.deepEqual(await moveOnce(), await moveOnce());
});

test('rescheduling links the sessions, frees the old time and keeps note and price', async () => {
  const old = await ok(book(client, psychologist, SLOT, { clientNote: 'Hello' }));
  await server.db.run(
    sql`UPDATE psychologists SET price_cents = 99900 WHERE user_id = ${psychologist.id}`,
  );
  const moved = await ok(move(old, february(5, '11:00')));
  assert.deepEqual(
    [moved.status, moved.rescheduledFromId, moved.clientNote, moved.priceCents],
    ['booked', old.id, 'Hello', 8000],
  );
  const { status, rescheduledToId } = await ok(client.get(`/appointments/${old.id}`));
  assert.deepEqual([status, rescheduledToId], ['cancelled_client', moved.id]);
  assert.ok((await gridOf(client, psychologist)).includes(SLOT));
});

test('a client with three sessions can move one, but not add a fourth', async () => {
  const [first] = await Promise.all(
    [4, 5, 6].map(day => ok(book(client, psychologist, february(day, '10:00')))),
  );
  await ok(move(first, february(7, '10:00')));
  await refused(book(client, psychologist, february(8, '10:00')), 422, 'booking_limit');
});

test('a failed reschedule leaves the session as it was', async () => {
  const session = await ok(book(client, psychologist, SLOT));
  await ok(book(await server.addClient(), psychologist, february(5, '10:00')));
  await refused(move(session, february(5, '10:00')), 409, 'slot_taken');
  assert.deepEqual(await upcomingOf(client), [session]);
});

test('a client can change a session until exactly 24 hours before it', async () => {
  const [early, late] = [
    await ok(book(client, psychologist, february(4, '09:00'))),
    await ok(book(client, psychologist, SLOT)),
  ];
  await server.moveClock(february(3, '10:00'));
  await refused(client.post(`/appointments/${early.id}/cancel`, {}), 422, 'too_late');
  await refused(move(early, february(8, '10:00')), 422, 'too_late');
  const cancelled = await ok(client.post(`/appointments/${late.id}/cancel`, { reason: 'Travel' }));
  assert.deepEqual([cancelled.status, cancelled.cancelReason], ['cancelled_client', 'Travel']);
  await refused(client.post(`/appointments/${late.id}/cancel`, {}), 409, 'not_booked');
  assert.deepEqual(await upcomingOf(client), [early]);
});

test('a psychologist can cancel at any time, with a reason', async () => {
  const { id } = await ok(book(client, psychologist, SLOT));
  await server.moveClock(february(4, '09:55'));
  const { fields } = await refused(
    psychologist.post(`/appointments/${id}/cancel`, { reason: '  ' }),
    400,
    'invalid_input',
  );
  assert.deepEqual(fields, { reason: 'required' });
  const { status } = await ok(psychologist.post(`/appointments/${id}/cancel`, { reason: 'Ill' }));
  assert.equal(status, 'cancelled_psychologist');
});

test('15 minutes after its end a session is completed only if both joined', async () => {
  const sessions = await Promise.all(
    ['09:00', '10:00'].map(time => ok(book(client, psychologist, february(4, time)))),
  );
  await server.db.run(
    sql`UPDATE appointments SET psychologist_joined_at = starts_at WHERE client_id = ${client.id}`,
  );
  await server.db.run(
    sql`UPDATE appointments SET client_joined_at = starts_at WHERE id = ${sessions[0].id}`,
  );
  const statusesAt = async time => {
    await server.moveClock(february(4, time));
    return (await ok(client.get('/appointments?when=past'))).items.map(session => session.status);
  };
  assert.deepEqual(await statusesAt('11:04'), ['booked', 'completed']);
  assert.deepEqual(await statusesAt('11:05'), ['no_show', 'completed']);
});

test('past sessions come newest first, a page at a time', async () => {
  const starts = Array.from({ length: 25 }, (_, day) =>
    new Date(Date.UTC(2027, 0, 25 - day)).toISOString(),
  );
  for (const startsAt of starts)
    await server.addSession({ client, psychologist, startsAt, status: 'completed' });
  const first = await ok(client.get('/appointments?when=past'));
  const second = await ok(client.get(`/appointments?when=past&after=${first.next}`));
  assert.deepEqual(startsOf([...first.items, ...second.items]), starts);
  assert.equal(second.next, null);
  await refused(client.get('/appointments?after=nonsense'), 400, 'invalid_input');
});

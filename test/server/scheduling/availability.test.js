import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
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
  await server.moveClock(START);
  client = await server.addClient();
  psychologist = await server.addPsychologist({ blocks: onWeekdays([4], '09:00', '13:00') });
});

const timesOnThe4th = async (viewer = client) =>
  (await gridOf(viewer, psychologist))
    .filter(start => start.startsWith('2027-02-04'))
    .map(start => start.slice(11, 16));

test('one grid spans the end of British summer time', async () => {
  await server.moveClock('2027-10-20T08:00:00Z');
  const londoner = await server.addPsychologist({
    timeZone: 'Europe/London',
    blocks: onWeekdays([1], '09:00', '10:00'),
  });
  const grid = await gridOf(client, londoner);
  assert.deepEqual(grid, ['2027-10-25T08:00:00.000Z', '2027-11-01T09:00:00.000Z']);
  await refused(book(client, londoner, '2027-11-01T08:00:00Z'), 409, 'slot_taken');
  for (const startsAt of grid) await ok(book(client, londoner, startsAt));
});

test('a shorter session length never offers a time over an old booking', async () => {
  await ok(book(client, psychologist, february(4, '10:00')));
  const { conflicts } = await ok(changeHours(psychologist, { sessionMinutes: 30 }));
  assert.deepEqual(conflicts, []);
  assert.deepEqual(await timesOnThe4th(), ['09:00', '11:00', '11:40', '12:20']);
  await refused(
    book(await server.addClient(), psychologist, february(4, '10:20')),
    409,
    'slot_taken',
  );
});

test('times are read as people type them', async () => {
  const { blocks } = await ok(
    changeHours(psychologist, { blocks: onWeekdays([2], ' 9:00', '17h30') }),
  );
  assert.deepEqual(blocks, onWeekdays([2], '09:00', '17:30'));
});

test('overlapping or backward blocks are refused at their field, and nothing is saved', async () => {
  const problemsOf = async blocks =>
    (await refused(changeHours(psychologist, { blocks }), 400, 'invalid_input')).fields;
  assert.deepEqual(
    await problemsOf([...onWeekdays([1], '09:00', '12:00'), ...onWeekdays([1], '11:00', '13:00')]),
    { 'blocks.1.startTime': 'overlapping_blocks' },
  );
  assert.deepEqual(await problemsOf(onWeekdays([1], '12:00', '09:00')), {
    'blocks.0.endTime': 'ends_before_start',
  });
  assert.equal((await timesOnThe4th()).length, 4);
});

test('time off removes only the slots that it touches', async () => {
  await ok(
    changeHours(psychologist, {
      timeOff: [{ date: '2027-02-04', startTime: '09:50', endTime: '11:10' }],
    }),
  );
  assert.deepEqual(await timesOnThe4th(), ['09:00', '12:00']);
});

test('a change lists the bookings it collides with, and one reason cancels them all', async () => {
  const starts = [february(4, '09:00'), february(4, '11:00'), february(11, '09:00')];
  for (const startsAt of starts) await ok(book(client, psychologist, startsAt));
  const { conflicts } = await ok(
    changeHours(psychologist, { blockedDates: ['2027-02-04', '2027-02-04'] }),
  );
  assert.deepEqual(startsOf(conflicts), starts.slice(0, 2));
  assert.deepEqual(startsOf(await upcomingOf(client)), starts);

  const cancellation = { appointmentIds: conflicts.map(session => session.id), reason: 'Away' };
  await refused(
    (await server.addPsychologist()).post('/me/cancellations', cancellation),
    404,
    'not_found',
  );
  const { items } = await ok(psychologist.post('/me/cancellations', cancellation));
  assert.deepEqual(
    items.map(session => session.cancelReason),
    ['Away', 'Away'],
  );
  assert.deepEqual(startsOf(await upcomingOf(client)), starts.slice(2));
});

test('a psychologist who takes no new clients stays open to existing ones', async () => {
  const stranger = await server.addClient();
  await server.addSession({
    client,
    psychologist,
    startsAt: '2027-01-07T09:00Z',
    status: 'completed',
  });
  await ok(changeHours(psychologist, { acceptingNewClients: false }));
  assert.deepEqual(await gridOf(stranger, psychologist), []);
  await refused(book(stranger, psychologist, february(4, '09:00')), 422, 'not_taking_new_clients');
  await ok(book(client, psychologist, february(4, '09:00')));
});

test('the waitlist hears of an opening at most once a day, until it books', async () => {
  const openings = async () => (await noticesOf(client, 'slot_opened')).length;
  const other = await server.addClient();
  const taken = await ok(book(other, psychologist, february(11, '09:00')));
  await ok(client.post(`/psychologists/${psychologist.id}/waitlist`));

  await ok(changeHours(psychologist, { blockedDates: ['2027-02-04'] }));
  assert.equal(await openings(), 0);
  await ok(other.post(`/appointments/${taken.id}/cancel`, {}));
  await ok(changeHours(psychologist, { blockedDates: [] }));
  assert.equal(await openings(), 1);

  await server.moveClock(february(2, '08:00'));
  await ok(changeHours(psychologist, { blocks: onWeekdays([4, 5], '09:00', '13:00') }));
  assert.equal(await openings(), 2);

  await ok(book(client, psychologist, february(12, '09:00')));
  await server.moveClock(february(4, '08:00'));
  await ok(changeHours(psychologist, { blocks: onWeekdays([3, 4, 5], '09:00', '13:00') }));
  assert.equal(await openings(), 2);
});

test("inside 24 hours a client can say they can't attend, once", async () => {
  const { id } = await ok(book(client, psychologist, february(4, '09:00')));
  const announce = () => client.post(`/appointments/${id}/absence`);
  await refused(announce(), 422, 'can_still_cancel');
  await server.moveClock(february(3, '20:00'));
  await ok(announce());
  const { status, absenceAnnouncedAt } = await ok(announce());
  assert.deepEqual([status, absenceAnnouncedAt], ['booked', february(3, '20:00')]);
  assert.equal((await noticesOf(psychologist, 'absence_announced')).length, 1);
});

test('nobody is told that their own cancellation opened a time', async () => {
  const { id } = await ok(book(client, psychologist, february(11, '09:00')));
  await ok(client.post(`/psychologists/${psychologist.id}/waitlist`));
  await ok(client.post(`/appointments/${id}/cancel`, {}));
  assert.deepEqual(await noticesOf(client, 'slot_opened'), []);
});

test('what a change of hours leaves out stays as it is', async () => {
  const before = await ok(
    changeHours(psychologist, { sessionMinutes: 30, blockedDates: ['2027-02-11'] }),
  );
  assert.deepEqual(
    await ok(psychologist.put('/me/availability', { blocks: before.blocks })),
    before,
  );
});

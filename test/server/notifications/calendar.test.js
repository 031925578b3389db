import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventsIn } from '../../support/calendarFiles.js';
import { ok, refused } from '../../support/httpClient.js';
import { cancel, move, startNoticeTest } from '../../support/notices.js';
import { book, february } from '../../support/scheduling.js';

const { server, booked } = await startNoticeTest();

const makeFeed = async person => new URL((await ok(person.post('/me/calendar-feed'))).url);

test('book, move twice, cancel: one event, in sequence, and the last cancelled', async () => {
  const { client, psychologist, session } = await booked();
  const second = await move(client, session, february(5, '11:00'));
  await cancel(client, await move(client, second, february(6, '12:00')));

  for (const { email } of [client, psychologist]) {
    const events = (await server.mailTo(email)).reverse().map(({ attachments }) => {
      const part = attachments.find(({ contentType }) => contentType.value === 'text/calendar');
      const [event] = eventsIn(part.text);
      assert.equal(part.contentType.params.method, event.method);
      assert.ok(part.text.split('\r\n').every(row => Buffer.byteLength(row) <= 75));
      assert.equal(event.organizer, 'mailto:hello@alento.test');
      assert.deepEqual(event.attendees, [`mailto:${email}`]);
      return [event.uid, event.sequence, event.method, event.status, event.startsAt];
    });
    assert.deepEqual(events, [
      [session.id, 0, 'REQUEST', 'CONFIRMED', february(4, '10:00')],
      [session.id, 1, 'REQUEST', 'CONFIRMED', february(5, '11:00')],
      [session.id, 2, 'REQUEST', 'CONFIRMED', february(6, '12:00')],
      [session.id, 3, 'CANCEL', 'CANCELLED', february(6, '12:00')],
    ]);
  }
});

test("a session's file is the same event as in the mail, for its two people only", async () => {
  const { client, session } = await booked({ client: { language: 'es' } });
  const moved = await move(client, session, february(5, '11:00'));
  const path = `/appointments/${moved.id}/calendar`;
  const { headers, body } = await client.get(path);
  assert.equal(headers.get('content-type'), 'text/calendar; charset=utf-8');
  const [{ uid, sequence, summary, startsAt, endsAt }] = eventsIn(body);
  assert.deepEqual(
    [uid, sequence, summary, startsAt, endsAt],
    [session.id, 1, 'Cita', moved.startsAt, moved.endsAt],
  );
  await refused((await server.addClient()).get(path), 404, 'not_found');
});

test("the feed holds one event for each of its owner's sessions, and needs no sign-in", async () => {
  const { client, psychologist, session } = await booked();
  await booked();
  const feed = await makeFeed(psychologist);
  await move(client, session, february(5, '11:00'));
  const dropped = await cancel(client, await ok(book(client, psychologist, february(8, '10:00'))));

  const events = eventsIn(await ok(server.visitor.get(feed.pathname)));
  assert.deepEqual(
    events.map(({ uid, status, summary, startsAt }) => [uid, status, summary, startsAt]),
    [
      [session.id, 'CONFIRMED', 'Appointment', february(5, '11:00')],
      [dropped.id, 'CANCELLED', 'Appointment', february(8, '10:00')],
    ],
  );
  assert.ok(!server.logLines.join().includes(feed.pathname));
});

test('a feed address stops working once it is replaced or revoked', async () => {
  const client = await server.addClient();
  const [replaced, current] = [await makeFeed(client), await makeFeed(client)];
  assert.deepEqual(await ok(client.get('/me/calendar-feed')), { url: current.href });
  assert.deepEqual(eventsIn(await ok(server.visitor.get(current.pathname))), []);
  await refused(server.visitor.get(replaced.pathname), 404, 'not_found');

  await ok(client.delete('/me/calendar-feed'));
  assert.deepEqual(await ok(client.get('/me/calendar-feed')), { url: null });
  await refused(server.visitor.get(current.pathname), 404, 'not_found');
});

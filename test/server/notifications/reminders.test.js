import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { runDueWork } from '../../../dev/dueWork.js';
import { mailNotices } from '../../../server/notifications/mailNotices.js';
import { claimMail } from '../../../server/notifications/queries/outbox.js';
import { sendDueReminders } from '../../../server/notifications/reminders.js';
import { openServices } from '../../../server/services.js';
import { ok, refused } from '../../support/httpClient.js';
import { cancel, choose, inboxOf, kindsOf, move, startNoticeTest } from '../../support/notices.js';
import { february } from '../../support/scheduling.js';
import { START } from '../../support/testServer.js';

const { server, booked, subjectsTo } = await startNoticeTest();

const BOOKED = 'Booked: Thursday, 4 February, 10:00';
const CANCELLED = 'Cancelled: Thursday, 4 February, 10:00';
const DAY_BEFORE = 'Reminder: Thursday, 4 February, 10:00';
const HOUR_BEFORE = 'Starting soon: Thursday, 4 February, 10:00';

const pendingOf = async person =>
  (await ok(person.get('/reminders'))).items.map(({ kind, dueAt }) => [kind, dueAt]);

const passBothDueTimes = async () => {
  await server.moveClock(february(3, '10:00'));
  await server.moveClock(february(4, '09:00'));
};

const whileMailIsDown = async work => {
  await server.inbox.stop();
  return work().finally(server.inbox.start);
};

test('both people are reminded 24 hours and 1 hour before, and not earlier', async () => {
  const { client, psychologist, session } = await booked();
  await server.moveClock(february(3, '09:59'));
  assert.deepEqual(await kindsOf(client), ['booked']);

  await passBothDueTimes();
  for (const person of [client, psychologist]) {
    assert.deepEqual(await kindsOf(person), ['booked', 'reminder_24h', 'reminder_1h']);
    assert.equal((await inboxOf(person))[0].appointmentId, session.id);
    assert.deepEqual(await subjectsTo(person), [BOOKED, DAY_BEFORE, HOUR_BEFORE]);
  }
});

test("a reminder is in each reader's language and zone", async () => {
  await server.moveClock('2027-06-04T08:00:00Z');
  const { client, psychologist } = await booked({
    startsAt: '2027-06-07T14:00:00Z',
    client: { timeZone: 'Europe/Berlin', language: 'pt-BR' },
    psychologist: { timeZone: 'America/New_York', language: 'es' },
  });
  await server.moveClock('2027-06-07T13:00:00Z');
  const [toClient] = await server.mailTo(client.email);
  const [toPsychologist] = await server.mailTo(psychologist.email);
  assert.equal(toClient.subject, 'Começa em breve: segunda-feira, 7 de junho, 16:00');
  assert.match(toClient.text, /Fuso horário: Berlin \(UTC\+2\)/);
  assert.equal(toPsychologist.subject, 'Empieza pronto: lunes, 7 de junio, 10:00');
});

test('a booking 13 hours ahead has only the 1 hour reminder', async () => {
  await server.moveClock(february(3, '21:00'));
  const { client } = await booked();
  assert.deepEqual(await pendingOf(client), [['reminder_1h', february(4, '09:00')]]);
  await server.moveClock(february(3, '21:01'));
  await server.moveClock(february(4, '09:00'));
  assert.deepEqual(await kindsOf(client), ['booked', 'reminder_1h']);
});

test('a cancellation is mailed at once, and no reminder follows', async () => {
  const { client, psychologist, session } = await booked();
  await cancel(psychologist, session);
  assert.deepEqual(await subjectsTo(client), [BOOKED, CANCELLED]);
  assert.deepEqual(await pendingOf(client), []);
  await passBothDueTimes();
  assert.deepEqual(await kindsOf(client), ['booked', 'cancelled']);
});

test('a move sends one notice, and the reminders move with it', async () => {
  const { client, psychologist, session } = await booked();
  const moved = await move(client, session, february(8, '11:00'));
  await passBothDueTimes();
  assert.deepEqual(await kindsOf(psychologist), ['booked', 'rescheduled']);
  const [notice] = await inboxOf(psychologist);
  assert.deepEqual([notice.appointmentId, notice.previousStartsAt], [moved.id, session.startsAt]);
  assert.deepEqual(await pendingOf(psychologist), [
    ['reminder_24h', february(7, '11:00')],
    ['reminder_1h', february(8, '10:00')],
  ]);
});

test('the switches count as they stand when a reminder is due', async () => {
  const { client, psychologist } = await booked();
  await choose(client, { remindersEnabled: false });
  await choose(psychologist, { remindHourBefore: false });
  assert.deepEqual(await pendingOf(client), []);
  await server.moveClock(february(3, '10:00'));
  await choose(client, { remindersEnabled: true });
  await server.moveClock(february(4, '09:00'));
  assert.deepEqual(await kindsOf(client), ['booked', 'reminder_1h']);
  assert.deepEqual(await kindsOf(psychologist), ['booked', 'reminder_24h']);
});

test('after an outage only a reminder that is still useful is sent', async () => {
  const started = await booked({ startsAt: february(4, '09:00') });
  const imminent = await booked();
  await server.moveClock(february(4, '09:40'));
  assert.deepEqual(await kindsOf(started.client), ['booked']);
  assert.deepEqual(await kindsOf(imminent.client), ['booked', 'reminder_1h']);
});

test('two workers and a restart around the due time send each reminder once', async () => {
  const { client, psychologist } = await booked();
  const dying = { ...server.services, push: { send: () => Promise.reject(new Error('Died')) } };
  for (const dueAt of [february(3, '10:00'), february(4, '09:00')]) {
    server.services.clock.set(dueAt);
    await assert.rejects(sendDueReminders(dying), /Died/);
    const restarted = await openServices(server.services);
    await Promise.all([restarted, server.services].map(runDueWork));
    await restarted.close();
  }
  for (const person of [client, psychologist]) {
    assert.deepEqual(await kindsOf(person), ['booked', 'reminder_24h', 'reminder_1h']);
    assert.deepEqual(await subjectsTo(person), [BOOKED, DAY_BEFORE, HOUR_BEFORE]);
  }
});

test('mail waits out a dead mail server in order, and stale reminders are dropped', async () => {
  const [kept, calledOff] = await whileMailIsDown(async () => {
    const bookings = [await booked(), await booked()];
    await passBothDueTimes();
    await cancel(bookings[1].psychologist, bookings[1].session);
    assert.deepEqual(await subjectsTo(bookings[0].client), []);
    return bookings;
  });
  await server.moveClock(february(4, '09:01'));
  assert.deepEqual(await subjectsTo(kept.client), [BOOKED, HOUR_BEFORE]);
  assert.deepEqual(await subjectsTo(calledOff.client), [BOOKED, CANCELLED]);
});

test('mail that has failed for five days is given up', async () => {
  const { client } = await whileMailIsDown(async () => {
    const booking = await booked({ startsAt: february(10, '10:00') });
    await server.moveClock(START);
    return booking;
  });
  await server.moveClock(february(6, '08:01'));
  assert.deepEqual(await subjectsTo(client), []);
  assert.deepEqual(await kindsOf(client), ['booked']);
});

test('mail held by a worker that died is sent once its claim lapses', async () => {
  const { client } = await booked();
  await claimMail(server.db, 10);
  await server.moveClock(START);
  assert.deepEqual(await subjectsTo(client), []);

  await server.db.run(sql`UPDATE notifications SET mail_claimed_at = now() - interval '1 minute'`);
  await server.moveClock(START);
  assert.deepEqual(await subjectsTo(client), [BOOKED]);
});

test('an address refused for good is not tried again, and one deferred is', async () => {
  const { client, psychologist } = await booked();
  const send = async ({ to }) => {
    const responseCode = to === client.email ? 550 : 451;
    throw Object.assign(new Error('Refused'), { command: 'RCPT TO', responseCode });
  };
  await mailNotices({ ...server.services, mailer: { send } });
  await server.moveClock(START);
  assert.deepEqual(await subjectsTo(client), []);
  assert.deepEqual(await subjectsTo(psychologist), [BOOKED]);
});

test('a test reminder reaches the inbox and the mailbox, five times in ten minutes', async () => {
  const client = await server.addClient();
  for (let sent = 0; sent < 5; sent += 1) await ok(client.post('/notifications/test'));
  await refused(client.post('/notifications/test'), 429, 'rate_limited');
  assert.deepEqual(await kindsOf(client), Array(5).fill('test_reminder'));
  assert.deepEqual(await subjectsTo(client), Array(5).fill('Test reminder'));
});

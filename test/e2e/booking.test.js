import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onWeekdays } from '../../dev/records.js';
import {
  control,
  field,
  sees,
  sheet,
  shown,
  startBrowserTest,
  tap,
  type,
} from '../support/browser.js';
import { february, startsOf, upcomingOf } from '../support/scheduling.js';
import { START } from '../support/testServer.js';

const { server, openApp } = await startBrowserTest();

const newPair = async () => ({
  client: await server.addClient(),
  psychologist: await server.addPsychologist(),
});

const chooseSlot = async (page, day, time) => {
  await tap(page, new RegExp(`^${day},`), 'radio');
  await tap(page, time);
};

const openGrid = (t, { client, psychologist }, options) =>
  openApp(t, { as: client, path: `psychologists/${psychologist.id}`, ...options });

test('acceptance check 1: a new client is invited to find a psychologist', async t => {
  const page = await openApp(t, { as: await server.addClient() });
  await sees(page, "Start when you're ready");
  assert.equal(await shown(page, 'Your next session').count(), 0);
  await tap(page, 'Find a psychologist');
  await page.waitForURL('**/app/find');
});

test('acceptance check 4: a booking shows under Upcoming and leaves the grid', async t => {
  const pair = await newPair();
  const page = await openGrid(t, pair);
  await chooseSlot(page, 'Thursday, 4 February', '10:00');
  await sees(page, 'until Wednesday, 3 February, 10:00');
  await tap(page, 'Confirm booking');
  await page.getByRole('tab', { name: 'Upcoming', selected: true }).waitFor();
  await sees(page, 'Thursday, 4 February, 10:00');

  await tap(page, 'Home', 'tab');
  await tap(page, 'Book again with Helena Prado');
  await tap(page, 'Thursday, 4 February, 7 free times', 'radio');
  assert.equal(await control(page, '10:00').count(), 0);
});

test('acceptance check 5: of two clients on one slot, the second is told and keeps their note', async t => {
  const { client, psychologist } = await newPair();
  const pages = await Promise.all(
    [await server.addClient(), client].map(racer => openGrid(t, { client: racer, psychologist })),
  );
  for (const page of pages) await chooseSlot(page, 'Tuesday, 2 February', '10:00');
  const [winner, loser] = pages;
  await type(loser, 'Note for the psychologist', 'I have trouble sleeping.');
  await tap(winner, 'Confirm booking');
  await sees(winner, 'Your session is booked.');
  await tap(loser, 'Confirm booking');
  await sees(loser, 'This time was just taken');
  await control(loser, 'Tuesday, 2 February, 7 free times', 'radio').waitFor();

  await tap(loser, '11:00');
  await tap(loser, 'Confirm booking');
  await sees(loser, 'Tuesday, 2 February, 11:00');
  assert.equal((await upcomingOf(client))[0].clientNote, 'I have trouble sleeping.');
});

test('acceptance check 6: rescheduling cancels the old session and links it to the new', async t => {
  const pair = await newPair();
  await server.addSession({ ...pair, startsAt: february(3, '08:00') });
  const page = await openApp(t, { as: pair.client, path: 'sessions' });
  await tap(page, 'Reschedule');
  await chooseSlot(page, 'Friday, 5 February', '15:00');
  await tap(sheet(page), 'Move session');
  await sees(page, 'Your session was moved.');

  await tap(page, 'Past', 'tab');
  await sees(page, /^Cancelled$/);
  await tap(page, 'Details');
  await tap(page, 'See the new session');
  await sees(page, /^Booked$/);
  await sees(page, '15:00 – 15:50');
  assert.equal(await control(page, 'See the session this replaced').count(), 1);
});

test('acceptance check 7: ten hours ahead, Cancel is disabled, and "I can\'t attend" is offered', async t => {
  const pair = await newPair();
  await server.addSession({ ...pair, startsAt: february(1, '18:00') });
  const page = await openApp(t, { as: pair.client });
  await tap(page, 'Details');
  await sees(page, "starts in less than 24 hours, so it can't be cancelled");
  assert.ok(await control(page, 'Cancel').isDisabled());
  assert.ok(await control(page, 'Reschedule').isDisabled());

  await tap(page, "I can't attend");
  await tap(sheet(page), 'Let them know');
  await sees(page, "You told Helena Prado that you can't attend.");
});

test('a booking whose answer is lost can be confirmed again, and is made once', async t => {
  const pair = await newPair();
  const page = await openGrid(t, pair);
  await chooseSlot(page, 'Thursday, 4 February', '10:00');
  await type(page, 'Note for the psychologist', 'Hello');
  await page.route('**/appointments', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await tap(page, 'Confirm booking');
  await sees(page, "You're offline. Try again");
  assert.equal(await field(page, 'Note for the psychologist').inputValue(), 'Hello');

  await tap(page, 'Confirm booking');
  await sees(page, 'Your session is booked.');
  assert.deepEqual(startsOf(await upcomingOf(pair.client)), [february(4, '10:00')]);
});

test('a returning client books again in four taps from Home', async t => {
  const pair = await newPair();
  await server.addSession({ ...pair, startsAt: '2027-01-28T10:00Z', status: 'completed' });
  const page = await openApp(t, { as: pair.client });
  await tap(page, 'Book again with Helena Prado');
  await chooseSlot(page, 'Thursday, 4 February', '10:00');
  await tap(page, 'Confirm booking');
  await sees(page, 'Your session is booked.');
  assert.equal((await upcomingOf(pair.client)).length, 1);
});

test("times follow each profile's zone, not the device's", async t => {
  await server.moveClock('2027-06-03T08:00Z');
  t.after(() => server.moveClock(START));
  const client = await server.addClient({ timeZone: 'Europe/Berlin' });
  const psychologist = await server.addPsychologist({
    timeZone: 'America/New_York',
    blocks: onWeekdays([1], '10:00', '11:00'),
  });
  const page = await openGrid(t, { client, psychologist }, { timezoneId: 'Europe/London' });
  await sees(page, 'Berlin (UTC+2)');
  await chooseSlot(page, 'Monday, 7 June', '16:00');
  await sees(page, '16:00 – 16:50');
  await page.reload();
  await tap(page, 'Confirm booking');
  await sees(page, 'Monday, 7 June, 16:00');
  assert.deepEqual(startsOf(await upcomingOf(client)), ['2027-06-07T14:00:00.000Z']);
  await sees(await openApp(t, { as: psychologist }), /^10:00$/);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onWeekdays } from '../../dev/records.js';
import {
  DESKTOP,
  field,
  sees,
  sheet,
  startBrowserTest,
  stopsSeeing,
  tap,
  type,
} from '../support/browser.js';
import { ok } from '../support/httpClient.js';
import { book, february, noticesOf, startsOf, upcomingOf } from '../support/scheduling.js';
import { START } from '../support/testServer.js';

const { server, openApp } = await startBrowserTest();

const bookedPair = async () => {
  const client = await server.addClient();
  const psychologist = await server.addPsychologist({ blocks: onWeekdays([4], '09:00', '12:00') });
  return {
    client,
    psychologist,
    session: await ok(
      book(client, psychologist, february(4, '10:00'), { clientNote: 'See you then' }),
    ),
  };
};

const blockDays = async (page, first, last) => {
  await tap(page, 'Whole days');
  await type(sheet(page), 'First day', first);
  await type(sheet(page), 'Last day', last);
  await tap(sheet(page), 'Add time off');
  await tap(page, 'Save changes');
  await sees(page, 'Your availability is saved.');
};

test('a regular time is asked for, accepted, skipped once and ended', async t => {
  t.after(() => server.moveClock(START));
  const { client, psychologist, session } = await bookedPair();
  const page = await openApp(t, { as: client, path: `sessions/${session.id}` });
  await tap(page, 'Ask to keep this time');
  await sees(page, 'Waiting for an answer');

  const agenda = await openApp(t, { as: psychologist, viewport: DESKTOP });
  await sees(agenda, 'Every week, Thursday at 10:00');
  await tap(agenda, 'Accept');
  await sees(page, 'Time is held');

  await tap(agenda, 'Availability', 'tab');
  await blockDays(agenda, '2027-02-17', '2027-02-19');
  await server.moveClock(february(5, '08:00'));
  assert.deepEqual(startsOf(await upcomingOf(client)), [february(11, '10:00')]);
  for (const person of [client, psychologist])
    assert.equal((await noticesOf(person, 'series_skipped')).length, 1);
  await page.goto(`${server.url}/app/inbox`);
  await sees(page, /18 Feb/);

  await page.goto(`${server.url}/app/sessions`);
  await tap(page, 'End');
  await tap(sheet(page), 'End regular time');
  await stopsSeeing(page, 'Regular times');
  assert.deepEqual((await ok(psychologist.get('/series'))).items, []);
});

test('hours are checked as typed, previewed, and warn before they end a regular time', async t => {
  const { client, psychologist, session } = await bookedPair();
  const series = await ok(client.post(`/appointments/${session.id}/series`, { everyWeeks: 1 }));
  await ok(psychologist.post(`/series/${series.id}/accept`));
  const page = await openApp(t, { as: psychologist, path: 'availability' });

  await type(page, 'Thursday: from', '2pm');
  await tap(page, 'Save changes');
  await sees(page, 'This must come after the start.');
  assert.equal(await field(page, 'Thursday: from').inputValue(), '14:00');

  await type(page, 'Thursday: until', '16');
  await sees(page, '4 free times in the next two weeks.');
  await tap(page, 'Save changes');
  await sees(sheet(page), 'This ends 1 regular time');
  await tap(sheet(page), 'Save anyway');

  await sees(sheet(page), '2 sessions fall outside your hours');
  await type(sheet(page), 'Reason', 'I now work afternoons.');
  await tap(sheet(page), 'Cancel these 2 sessions');
  await sees(page, '2 sessions were cancelled.');
  assert.deepEqual(await upcomingOf(client), []);
});

test('the agenda shows a day or a week, and cancelling needs a reason', async t => {
  const { client, psychologist, session } = await bookedPair();
  const page = await openApp(t, { as: psychologist });
  await sees(page, 'See you then');
  await tap(page, 'Day', 'tab');
  await sees(page, 'Nothing booked here');
  for (let day = 1; day < 4; day += 1) await tap(page, 'Next day');
  await sees(page, 'Sam Rivers');

  await tap(page, 'Cancel');
  await tap(sheet(page), 'Cancel session');
  await sees(sheet(page), 'Please fill this in.');
  await type(sheet(page), 'Reason', 'I am ill.');
  await tap(sheet(page), 'Cancel session');
  await sees(page, /^Cancelled$/);
  assert.equal((await ok(client.get(`/appointments/${session.id}`))).cancelReason, 'I am ill.');
});

test('a client can wait for a psychologist who has no free time', async t => {
  const [client, psychologist] = [
    await server.addClient(),
    await server.addPsychologist({ blocks: [] }),
  ];
  const page = await openApp(t, { as: client, path: `psychologists/${psychologist.id}` });
  await tap(page, 'Tell me when a time opens');
  await sees(page, "We'll tell you when a time opens");
  await ok(psychologist.put('/me/availability', { blocks: onWeekdays([4], '09:00', '10:00') }));
  await sees(page, '09:00');
  assert.equal((await noticesOf(client, 'slot_opened')).length, 1);
});

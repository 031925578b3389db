import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  control,
  sees,
  sheet,
  shown,
  startBrowserTest,
  stopsSeeing,
  tap,
  type,
} from '../support/browser.js';
import { ok } from '../support/httpClient.js';

const { server, openApp } = await startBrowserTest();

const OPTIONS = ['Not at all', 'Several days', 'More than half the days', 'Nearly every day'];
const CRISIS_CARD = "You don't have to face this alone";

const answerDepression = async (page, answers) => {
  await tap(page, /Depression questionnaire/);
  for (const [place, answer] of answers.entries()) {
    if (place > 0) await tap(page, 'Next');
    await tap(page, OPTIONS[answer], 'radio');
  }
};

const synced = (page, method) =>
  page.waitForResponse(
    answer => answer.url().endsWith('/mood') && answer.request().method() === method,
  );

test('acceptance check 10: 12 is moderate, and only the flagged item brings the Crisis card', async t => {
  const client = await server.addClient({ timeZone: 'America/Sao_Paulo' });
  const page = await openApp(t, { as: client, path: 'wellbeing' });

  await answerDepression(page, [2, 2, 2, 2, 1, 1, 1, 1, 0]);
  await tap(page, 'See my result');
  await control(page, 'Moderate', 'heading').waitFor();
  await sees(page, /^12$/);
  await sees(page, 'not a diagnosis');
  assert.equal(await shown(page, CRISIS_CARD).count(), 0);
  await tap(page, 'Back');

  // The card must not wait for the server, and the answers must outlive a failed submit.
  await page.context().setOffline(true);
  await answerDepression(page, [2, 2, 2, 2, 1, 1, 1, 1, 1]);
  await sees(page, CRISIS_CARD);
  await tap(page, 'See my result');
  await sees(page, "You're offline. Try again");
  await page.context().setOffline(false);
  await tap(page, 'See my result');

  await sees(page, '1 point higher');
  await sees(page, 'Nobody monitors your answers');
  for (const action of ['Call 188', 'Call 192', 'Book a session', 'My safety plan']) {
    assert.equal(await control(page, action).count(), 1, action);
  }
  const { items } = await ok(client.get('/assessments/results'));
  assert.deepEqual(
    items.map(({ total, riskFlagged }) => [total, riskFlagged]),
    [
      [13, true],
      [12, false],
    ],
  );
});

test('a result leads to the psychologists of its topic', async t => {
  await server.addPsychologist({ displayName: 'Ana Serra', specialties: ['anxiety'] });
  await server.addPsychologist({ displayName: 'Gil Rocha', specialties: ['grief'] });
  const client = await server.addClient();
  const { id } = await ok(
    client.post('/assessments/results', { definitionId: 'anxiety7', answers: Array(7).fill(1) }),
  );
  const page = await openApp(t, { as: client, path: `results/${id}` });
  await tap(page, 'Find a psychologist');
  await sees(page, 'Ana Serra');
  assert.equal(await shown(page, 'Gil Rocha').count(), 0);
});

test('a day on the chart can be tapped, filled in and deleted', async t => {
  const [client, psychologist] = await Promise.all([server.addClient(), server.addPsychologist()]);
  await server.addSession({
    client,
    psychologist,
    startsAt: '2027-01-03T10:00:00Z',
    status: 'completed',
  });
  await ok(
    client.put('/mood', { id: randomUUID(), date: '2027-01-03', score: 2, tags: ['saudade'] }),
  );
  const page = await openApp(t, { as: client, path: 'wellbeing' });
  const day = control(page, 'Selected day', 'group');

  await control(page, /Mood chart/, 'img').click({ position: { x: 5, y: 50 } });
  for (const text of ['Sunday, 3 January', 'Low, 2 of 5', 'saudade', 'You had a session']) {
    await sees(day, text);
  }

  await tap(day, /Edit the check-in/);
  await tap(page, 'Delete this check-in');
  await Promise.all([synced(page, 'DELETE'), tap(sheet(page), 'Delete')]);
  await sees(day, 'No check-in on this day.');

  await tap(day, 'Next day');
  await tap(day, 'Fill in');
  await sees(page, 'How were you that day?');
  await tap(page, 'Great, 5 of 5', 'radio');
  await Promise.all([synced(page, 'PUT'), tap(page, 'Save check-in')]);
  await sees(day, 'Great, 5 of 5');

  const { items } = await ok(client.get('/mood'));
  assert.deepEqual(
    items.map(({ date, score }) => [date, score]),
    [['2027-01-04', 5]],
  );
});

test('a client writes a safety plan, and a mistyped number loses none of it', async t => {
  const page = await openApp(t, { as: await server.addClient(), path: 'plan' });
  await tap(page, 'Write my plan');
  await type(page, 'My warning signs', 'I stop answering.');
  await tap(page, 'Add a person');
  await type(page, 'Name', 'Marta');
  await type(page, 'Phone number', 'ask Rui');
  await tap(page, 'Save my plan');
  await sees(page, 'Enter a phone number');

  await type(page, 'Phone number', '07700 900123');
  await tap(page, 'Save my plan');
  await control(page, 'Call 07700 900123').waitFor();
  await sees(page, 'I stop answering.');
});

test('signed out in a country with no listed line, help offers the directory and a choice', async t => {
  const page = await openApp(t, { timezoneId: 'Asia/Tokyo' });
  await tap(page, 'Get help now');
  await sees(page, 'Open findahelpline.com');
  assert.equal(await control(page, /^Call/).count(), 0);

  await tap(page, 'Change country');
  await tap(page, 'Ireland', 'radio');
  await sees(page, 'Text HELP to 51444');
  await stopsSeeing(page, 'Open findahelpline.com');
});

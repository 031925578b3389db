import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { PASSWORD } from '../support/accounts.js';
import {
  control,
  sees,
  sheet,
  startBrowserTest,
  stopsSeeing,
  tap,
  type,
} from '../support/browser.js';
import { keptOnDevice, rawStorage } from '../support/deviceStorage.js';
import { ok } from '../support/httpClient.js';

const { server, openApp } = await startBrowserTest();

const WAITING = 'Waiting to sync';
const WITH_SERVICE_WORKER = { serviceWorkers: 'allow' };

const addEntry = (client, entry) => ok(client.put('/mood', { id: randomUUID(), ...entry }));
const scoresOf = async client =>
  (await ok(client.get('/mood'))).items.map(({ date, score }) => [date, score]);

const checkIn = async (page, face) => {
  await tap(page, face, 'radio');
  await tap(page, 'Save check-in');
  await sees(control(page, 'Selected day', 'group'), face);
};

const editYesterday = async (page, face) => {
  await tap(page, 'Previous day');
  await tap(page, /^(Fill in|Edit the check-in)/);
  await sees(page, 'How were you that day?');
  await checkIn(page, face);
  await tap(page, 'Next day');
};

const readyForOffline = async (page, names) => {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await keptOnDevice(page, names);
};

/** Closes the tab, and opens the app in a new one with no network. */
const restartOffline = async (page, path) => {
  const context = page.context();
  await page.close();
  await context.setOffline(true);
  const reopened = await context.newPage();
  await reopened.goto(`${server.url}/app/${path}`);
  return reopened;
};

test('acceptance check 11: a mood saved offline shows in Progress, and syncs on reconnecting', async t => {
  const client = await server.addClient();
  const page = await openApp(t, { as: client, path: 'wellbeing' });
  await sees(page, 'No check-ins in this period');
  await page.context().setOffline(true);

  await tap(page, 'Good, 4 of 5', 'radio');
  await tap(page, 'Hopeful', 'checkbox');
  await type(page, 'Note (optional)', 'On the train');
  await tap(page, 'Save check-in');
  await sees(page, '1 check-in, at 4.0 of 5.');
  await sees(page, WAITING);
  assert.deepEqual(await scoresOf(client), []);

  await page.context().setOffline(false);
  await stopsSeeing(page, WAITING);
  const [{ score, tags, note }, ...others] = (await ok(client.get('/mood'))).items;
  assert.deepEqual([score, tags, note, others], [4, ['hopeful'], 'On the train', []]);
});

test(
  'edits outlive a restart, and stay on show while the list arrives first and each is sent twice',
  { timeout: 120_000 },
  async t => {
    const client = await server.addClient();
    await addEntry(client, { date: '2027-01-31', score: 2 });
    const before = await openApp(t, { as: client, path: 'wellbeing', ...WITH_SERVICE_WORKER });
    await sees(before, '1 check-in, at 2.0 of 5.');
    await readyForOffline(before, ['"mood"']);
    await before.context().setOffline(true);
    await editYesterday(before, 'Good, 4 of 5');
    await checkIn(before, 'Great, 5 of 5');

    const page = await restartOffline(before, 'wellbeing');
    await control(page, /2 check-ins, averaging 4\.5/, 'img').evaluate(chart => {
      window.summaries = [];
      const record = () => window.summaries.push(chart.ariaLabel);
      new MutationObserver(record).observe(chart, { attributeFilter: ['aria-label'] });
    });
    const listArrived = page.waitForResponse('**/mood');
    await page.route('**/mood', async route => {
      if (route.request().method() === 'PUT') await listArrived.then(() => route.fetch());
      await route.continue();
    });
    await page.context().setOffline(false);

    await stopsSeeing(page, WAITING);
    await sees(page, '2 check-ins, averaging 4.5');
    assert.deepEqual(await page.evaluate(() => window.summaries), []);
    assert.deepEqual(await scoresOf(client), [
      ['2027-02-01', 5],
      ['2027-01-31', 4],
    ]);
  },
);

test('joining and cancelling say that the device is offline', async t => {
  const [client, psychologist] = await Promise.all([server.addClient(), server.addPsychologist()]);
  for (const startsAt of ['2027-02-01T08:05:00Z', '2027-02-04T10:00:00Z']) {
    await server.addSession({ client, psychologist, startsAt });
  }
  const page = await openApp(t, { as: client, path: 'sessions' });
  const enabled = name => page.getByRole('button', { name, exact: true, disabled: false });
  await enabled('Join').waitFor();
  await page.context().setOffline(true);

  await enabled('Cancel').click();
  await tap(sheet(page), 'Cancel session');
  await sees(sheet(page), "You're offline. Try again");
  await tap(sheet(page), 'Keep session');
  await enabled('Join').click();
  await sees(page, "You're offline. Try again");
  assert.match(page.url(), /sessions$/);
});

test('a refused edit says why, and does not hold up the next', async t => {
  const client = await server.addClient();
  const page = await openApp(t, { as: client, path: 'wellbeing' });
  await page.route('**/mood', route =>
    route.request().postDataJSON()?.date === '2027-01-31'
      ? route.fulfill({ status: 422, json: { error: { code: 'future_date' } } })
      : route.continue(),
  );
  await editYesterday(page, 'Low, 2 of 5');
  await checkIn(page, 'Okay, 3 of 5');
  await stopsSeeing(page, WAITING);
  await sees(page, "That day hasn't come yet.");
  assert.deepEqual(await scoresOf(client), [['2027-02-01', 3]]);

  await tap(page, 'Discard the change');
  await sees(page, '1 check-in, at 3.0 of 5.');
});

test("an unsent edit outlives an expired sign-in, and never reaches the next person's account", async t => {
  const [writer, other] = await Promise.all([
    server.addClient({ password: PASSWORD }),
    server.addClient({ password: PASSWORD }),
  ]);
  const page = await openApp(t, { as: writer, path: 'wellbeing' });
  const signIn = async ({ email }) => {
    await tap(page, 'Sign in');
    await type(page, 'E-mail', email);
    await type(page, 'Password', PASSWORD);
    await tap(page, 'Sign in');
    await tap(page, 'Well-being', 'tab');
  };
  await sees(page, 'No check-ins in this period');
  await page.context().setOffline(true);
  await checkIn(page, 'Low, 2 of 5');

  const ofWriter = sql`device_id IN (SELECT id FROM devices WHERE account_id = ${writer.id})`;
  await server.db.run(sql`UPDATE access_tokens SET expires_at = now() WHERE ${ofWriter}`);
  await server.db.run(sql`UPDATE refresh_tokens SET expires_at = now() WHERE ${ofWriter}`);
  await page.context().setOffline(false);

  await signIn(other);
  await sees(page, 'No check-ins in this period');
  await tap(page, 'Profile', 'tab');
  await tap(page, 'Sign out');
  await tap(sheet(page), 'Sign out');

  await signIn(writer);
  await sees(page, '1 check-in, at 2.0 of 5.');
  await stopsSeeing(page, WAITING);
  assert.deepEqual(await scoresOf(await server.signIn(writer.email)), [['2027-02-01', 2]]);
  assert.deepEqual(await scoresOf(other), []);
});

test(
  'a cold start with no network reads sessions, mood, results, the plan and saved articles',
  { timeout: 120_000 },
  async t => {
    const [client, psychologist, reviewer] = await Promise.all([
      server.addClient({ timeZone: 'Europe/Lisbon' }),
      server.addPsychologist({ displayName: 'Ana Serra' }),
      server.addReviewer(),
    ]);
    await server.addSession({ client, psychologist, startsAt: '2027-02-04T10:00:00Z' });
    await server.addSession({
      client,
      psychologist,
      startsAt: '2027-01-21T15:00:00Z',
      status: 'completed',
    });
    await addEntry(client, { date: '2027-02-01', score: 4, note: 'Slept well' });
    await ok(
      client.post('/assessments/results', { definitionId: 'anxiety7', answers: Array(7).fill(1) }),
    );
    await ok(
      client.put('/safety-plan', { warningSigns: '', whatHelps: 'A long walk', contacts: [] }),
    );
    const article = await ok(
      reviewer.post('/review/content', {
        type: 'article',
        language: 'en',
        topics: ['stress'],
        title: 'On resting',
        body: 'Rest is not a reward.',
      }),
    );
    await ok(reviewer.post(`/review/content/${article.id}/publish`));
    await ok(client.post('/saved', { contentId: article.id }));

    const firstVisit = await openApp(t, { as: client, ...WITH_SERVICE_WORKER });
    await sees(firstVisit, 'Ana Serra');
    await readyForOffline(firstVisit, [
      '"upcoming"',
      '"past"',
      '"mood"',
      '"results"',
      '"safetyPlan"',
      article.id,
    ]);
    assert.doesNotMatch(
      await rawStorage(firstVisit),
      /Ana Serra|Slept well|anxiety7|long walk|a reward/,
    );

    const page = await restartOffline(firstVisit, 'sessions');
    await sees(page, "You're offline");
    await sees(page, '10:00');
    await tap(page, 'Past', 'tab');
    await sees(page, '15:00');

    await tap(page, 'Well-being', 'tab');
    await sees(page, 'Slept well');
    await tap(page, /Anxiety · Mild/);
    await sees(page, 'not a diagnosis');
    await tap(page, 'Get help now');
    await sees(page, 'Call 1411');
    await tap(page, /My safety plan/);
    await sees(page, 'A long walk');

    await page.goto(`${server.url}/app/saved`);
    await tap(page, /^(?!Remove).*On resting/);
    await sees(page, 'Rest is not a reward.');
  },
);

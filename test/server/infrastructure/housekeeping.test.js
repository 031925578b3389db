import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { runDueWork, runQueuedJobs } from '../../../dev/dueWork.js';
import { alertOwner } from '../../../server/auth/securityAlerts.js';
import { ok } from '../../support/httpClient.js';
import { startNoticeTest } from '../../support/notices.js';
import { changeHours } from '../../support/scheduling.js';

const { server, booked } = await startNoticeTest();
const { db, services } = server;

const showBacklog = (databaseUrl = services.settings.databaseUrl) =>
  spawnSync(process.execPath, ['server/commands/showBacklog.js'], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
    encoding: 'utf8',
  });

const allJobs = sql`ARRAY(SELECT id FROM graphile_worker.jobs)`;
const countJobs = () => db.run(sql`SELECT FROM graphile_worker.jobs`);

test('failed jobs and unsent mail show in the command and the log, naming nobody, until they go', async () => {
  await server.inbox.stop();
  const { client } = await booked();
  await alertOwner(services, db, client, 'passwordChanged');
  await runQueuedJobs(services);

  const heldUp = showBacklog();
  assert.equal(heldUp.status, 1);
  assert.match(heldUp.stdout, /^notice mail: 2 since \S+ \(unsent\), will be tried again$/m);
  assert.match(heldUp.stdout, /^sendSecurityAlert: 1 since \S+ \(E[A-Z]+\), will be tried again$/m);

  await server.inbox.start();
  await db.run(sql`SELECT FROM graphile_worker.reschedule_jobs(${allJobs}, run_at => now())`);
  await runDueWork(services);
  const logged = server.logLines.join('');
  assert.match(logged, /"task":"sendSecurityAlert","triesLeft":24,"msg":"job failed"/);
  assert.match(logged, /"work":"notice mail","count":2.*"msg":"work is held up"/);
  assert.ok(!logged.includes(client.email));

  const cleared = showBacklog();
  assert.deepEqual([cleared.status, cleared.stdout], [0, 'No job or mail is held up.\n']);
});

test('the command tells a backlog that it cannot read from an empty one', () => {
  const { status, stderr } = showBacklog('');
  assert.equal(status, 2);
  assert.match(stderr, /DATABASE_URL is not set/);
});

test('a job with no tries left is kept for a week', async () => {
  await db.run(sql`SELECT FROM graphile_worker.add_job('mailNotices')`);
  await db.run(sql`SELECT FROM graphile_worker.permanently_fail_jobs(${allJobs})`);
  await runDueWork(services);
  assert.equal(await countJobs(), 1);

  await db.run(sql`
    SELECT FROM graphile_worker.reschedule_jobs(${allJobs}, run_at => now() - interval '8 days')`);
  await runDueWork(services);
  assert.equal(await countJobs(), 0);
});

test('of the jobs that a dead server held, an alert is sent and a sweep is dropped', async () => {
  const client = await server.addClient();
  await alertOwner(services, db, client, 'passwordChanged');
  await db.run(sql`SELECT FROM graphile_worker.add_job('sweep', max_attempts => 1)`);
  await db.run(sql`
    UPDATE graphile_worker._private_jobs
    SET attempts = 1, locked_by = 'a dead server', locked_at = now() - interval '11 minutes'`);

  await runDueWork(services);
  assert.equal(server.inbox.to(client.email).length, 1);
  assert.equal(await countJobs(), 0);
});

test('lapsed rate limits and delivered messages are removed, and current ones stay', async () => {
  await db.run(sql`
    INSERT INTO rate_limits (key, expire) VALUES ('lapsed', 0), ('current', ${Number.MAX_SAFE_INTEGER})`);
  await db.run(sql`
    INSERT INTO long_messages (sealed_message, created_at) VALUES ('old', 'epoch'), ('new', now())`);
  await runDueWork(services);
  const left = await db.many(sql`
    SELECT key FROM rate_limits WHERE key IN ('lapsed', 'current')
    UNION ALL SELECT encode(sealed_message, 'escape') FROM long_messages`);
  assert.deepEqual(left, [{ key: 'current' }, { key: 'new' }]);
});

test('blocked dates and time off are removed 30 days after they pass', async () => {
  const dates = ['2027-02-02', '2027-02-03'];
  const timeOff = dates.map(date => ({ date, startTime: '09:00', endTime: '10:00' }));
  await ok(changeHours(await server.addPsychologist(), { blockedDates: dates, timeOff }));

  await server.moveClock('2027-03-05T00:00:00.000Z');
  const left = await db.many(
    sql`SELECT date FROM blocked_dates UNION ALL SELECT date FROM time_off`,
  );
  assert.deepEqual(left, [{ date: '2027-02-03' }, { date: '2027-02-03' }]);
});

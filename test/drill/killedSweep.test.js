import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR } from '@alento/domain/time.js';
import { insertReminders } from '../../server/notifications/queries/reminders.js';
import { until, withTableLocked } from '../support/faults.js';
import { kindsOf } from '../support/notices.js';
import { startReleaseProcess } from '../support/serverProcess.js';
import { startTestServer } from '../support/testServer.js';
import { queueSweep } from './nextMinute.js';

const server = await startTestServer({ now: null });
after(server.close);

test('a reminder taken by a server that is killed in mid-sweep is sent, once, by a later sweep', async t => {
  const [client, psychologist] = await Promise.all([server.addClient(), server.addPsychologist()]);
  const session = await server.addSession({ client, psychologist, startsAt: Date.now() + HOUR });
  const doomed = await startReleaseProcess(server);
  t.after(doomed.kill);

  await withTableLocked(server, 'notifications', async untilStuck => {
    await insertReminders(server.db, session.id, [{ kind: 'reminder_1h', dueAt: Date.now() }]);
    await queueSweep(server);
    await untilStuck();
    await doomed.kill();
  });
  assert.deepEqual(await kindsOf(client), []);

  const successor = await startReleaseProcess(server);
  t.after(successor.kill);
  await queueSweep(server);
  await until('the reminder arrives', async () => (await kindsOf(client)).length > 0);
  for (const person of [client, psychologist])
    assert.deepEqual(await kindsOf(person), ['reminder_1h']);
});

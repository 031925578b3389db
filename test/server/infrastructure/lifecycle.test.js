import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { checkDataKey } from '../../../server/infrastructure/dataKey.js';
import { createSealer } from '../../../server/infrastructure/sealer.js';
import { addImminentSession, enterRoom } from '../../support/rooms.js';
import { gridOf } from '../../support/scheduling.js';
import { startReleaseProcess } from '../../support/serverProcess.js';
import { startTestServer } from '../../support/testServer.js';

const GOING_AWAY = 1001;

const server = await startTestServer({ now: null });
after(server.close);

test('told to stop, the release finishes a request in flight, tells its sockets and exits with 0', async t => {
  const release = await startReleaseProcess(server);
  t.after(release.kill);
  const { client, psychologist, session } = await addImminentSession(server);
  const seat = await enterRoom(release.url, client, session);
  const startsAt = (await gridOf(client, psychologist)).at(-1);

  // The server asks for the body once it has taken the request on.
  const booking = request(`${release.url}/appointments`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${client.accessToken}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(booking, 'continue');

  const exit = release.stop();
  assert.deepEqual(await seat.closed, [GOING_AWAY, '']);
  await assert.rejects(fetch(`${release.url}/health`));

  booking.end(JSON.stringify({ psychologistId: psychologist.id, startsAt }));
  const [answer] = await once(booking, 'response');
  assert.deepEqual([answer.statusCode, (await json(answer)).startsAt], [201, startsAt]);
  assert.deepEqual(await exit, [0, null]);
});

test('a DATA_KEY other than the first is refused, and never takes its place', async () => {
  await checkDataKey(server.services);
  const withAnotherKey = { ...server.services, sealer: createSealer('c'.repeat(64)) };
  await assert.rejects(checkDataKey(withAnotherKey), /DATA_KEY is not the key that sealed/);
  await assert.doesNotReject(checkDataKey(server.services));
});

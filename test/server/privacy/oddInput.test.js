import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { LIVE_SOCKET } from '@alento/domain/liveSocket.js';
import { roomFrameSchema } from '@alento/domain/schemas/rooms.js';
import sql from 'sql-template-tag';
import WebSocket from 'ws';
import * as z from 'zod';
import { features } from '../../../server/features.js';
import { ok } from '../../support/httpClient.js';
import { fingerprinterFor } from '../../support/privacy/dump.js';
import { addFullRecords } from '../../support/privacy/fullRecords.js';
import { forOddInputs } from '../../support/privacy/oddInput.js';
import { callRoute, routesOf, takesBody } from '../../support/privacy/routeCalls.js';
import { validWrites } from '../../support/privacy/validWrites.js';
import { addImminentSession, askForTicket } from '../../support/rooms.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(server.close);
const records = await addFullRecords(server);
const routes = routesOf(server);
const writes = validWrites(server, records);
// Counting a failed try is the one thing that a refusal may write.
const fingerprint = await fingerprinterFor(server.db, { except: ['rate_limits', 'mailed_codes'] });

const callerFor = ({ access }) => (Array.isArray(access) ? records[access[0]] : records.client);

const validCall = async route => ({ as: callerFor(route), ...(await writes[route.name]?.()) });

const assertNoFault = ({ status }, what) => assert.ok(status < 500, `${what} answered ${status}`);

for (const route of routes.filter(takesBody)) {
  test(`${route.name} takes an odd body, or refuses it and writes nothing`, async () => {
    assert.ok(writes[route.name], 'Add this route to test/support/privacy/validWrites.js');
    let call = await validCall(route);
    let before = await fingerprint();
    const part = route.multipart ? 'form' : 'body';

    await forOddInputs(call[part], async spoil => {
      const answer = await callRoute(route, { ...call, [part]: spoil(call[part]) });
      assertNoFault(answer, route.name);
      // A 429 would hide whatever lies behind it.
      await server.db.run(sql`DELETE FROM rate_limits`);
      if (answer.status >= 400) {
        assert.deepEqual(await fingerprint(), before);
      } else {
        call = await validCall(route);
        before = await fingerprint();
      }
    });
    await ok(callRoute(route, call));
  });
}

test('no odd query parameter makes a route fail', async () => {
  for (const route of routes.filter(({ query }) => query)) {
    const { properties } = z.toJSONSchema(route.query, { io: 'input', unrepresentable: 'any' });
    const unset = Object.fromEntries(Object.keys(properties).map(name => [name, undefined]));
    const call = await validCall(route);
    await forOddInputs(unset, async spoil =>
      assertNoFault(await callRoute(route, { ...call, query: spoil(unset) }), route.name),
    );
  }
});

test('an odd id in a path is refused', async () => {
  for (const route of routes.filter(({ path }) => path.includes(':'))) {
    for (const id of ['%00', '%E0%A4%A', 'x'.repeat(2000)]) {
      const { status } = await callRoute(route, { as: callerFor(route), id });
      assert.ok([400, 404].includes(status), `${route.name} answered ${status}`);
    }
  }
});

const JSON_TYPE = { 'Content-Type': 'application/json' };
const UNREADABLE = [
  { headers: JSON_TYPE, body: '{"cut": "off' },
  { headers: JSON_TYPE, body: JSON.stringify({ huge: 'x'.repeat(1_100_000) }) },
  { headers: JSON_TYPE, body: '['.repeat(40_000) + ']'.repeat(40_000) },
  { headers: { ...JSON_TYPE, 'Content-Encoding': 'gzip' }, body: '{}' },
];
const BROKEN_FORM = {
  headers: { 'Content-Type': 'multipart/form-data; boundary=edge' },
  body: '--edge\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\ncut',
};

test('a body that is cut off, too large, too deep or wrongly packed is refused', async () => {
  for (const route of routes.filter(takesBody)) {
    const Authorization = `Bearer ${callerFor(route).accessToken}`;
    for (const { headers, body } of route.multipart ? [BROKEN_FORM] : UNREADABLE) {
      const answer = await fetch(server.url + route.path.replace(':id', randomUUID()), {
        method: route.method,
        headers: { ...headers, Authorization },
        body,
      });
      assertNoFault(answer, route.name);
      assert.equal(typeof (await answer.json()).error?.code, 'string', route.name);
    }
  }
});

const OUR_FAULT = [1011, 1013];

/** Sends the frames, of which the last or an earlier one must end the connection. */
const assertSocketCopes = async (path, frames) => {
  const socket = new WebSocket(server.url.replace('http', 'ws') + path);
  await once(socket, 'open');
  for (const frame of frames) socket.send(JSON.stringify(frame) ?? '');
  const [code] = await once(socket, 'close');
  assert.ok(!OUR_FAULT.includes(code), `Closed with ${code}`);
};

const ROOM_FRAMES = {
  offer: { sdp: 'v=0', link: randomUUID(), round: 1 },
  answer: { sdp: 'v=0', link: randomUUID(), round: 1 },
  ice: { candidate: { candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 } },
  sending: { audio: true, video: true },
  chat: { id: randomUUID(), text: 'Can you hear me?' },
  'chat-received': { id: randomUUID() },
};

test('no odd frame makes a socket fail', async () => {
  assert.equal(features.flatMap(feature => feature.sockets ?? []).length, 2, 'Add the new socket');
  const listen = { type: 'listen', token: 'unknown' };
  await forOddInputs(listen, spoil => assertSocketCopes(LIVE_SOCKET.path, [spoil(listen)]));

  const { client, session } = await addImminentSession(server);
  const { token } = await ok(askForTicket(client, session));
  const join = { type: 'join', token, visit: randomUUID(), resume: false };
  const visitRoom = (...frames) =>
    assertSocketCopes(`/rooms/${session.id}`, [...frames, { type: 'leave' }]);

  await forOddInputs(join, spoil => visitRoom(spoil(join)));
  for (const type of roomFrameSchema.options.map(option => option.shape.type.value)) {
    const frame = { type, ...ROOM_FRAMES[type] };
    await forOddInputs(frame, spoil => visitRoom(join, spoil(frame)));
  }
});

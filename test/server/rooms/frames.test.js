import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { roomTopic } from '../../../server/rooms/closeRoom.js';
import { ok } from '../../support/httpClient.js';
import {
  addImminentSession,
  askForTicket,
  enterRoom,
  knock,
  openRoomSocket,
} from '../../support/rooms.js';
import { startReleaseProcess } from '../../support/serverProcess.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer({ now: null });
const { url, db } = server;
after(server.close);

const CANDIDATE = { candidate: 'candidate:1 1 udp 1 127.0.0.1 9 typ host', sdpMid: '0' };

const addTickets = async () => {
  const { client, psychologist, session } = await addImminentSession(server);
  return Promise.all([client, psychologist].map(person => ok(askForTicket(person, session))));
};

/** A client and a psychologist who join at the same instant, once each knows of the other. */
const meet = async (urls = [url, url]) => {
  const tickets = await addTickets();
  return Promise.all(
    tickets.map(async (ticket, index) => {
      const line = await knock(urls[index], ticket);
      const { offers } = await line.next('joined');
      return { ...line, ticket, offers, peerVisit: (await line.next('peer-joined')).visit };
    }),
  );
};

const passes = async (frame, from, to) => {
  from.send(frame);
  assert.deepEqual(await to.next(frame.type), frame);
};

test('two who join at the same instant meet once, and one of them offers', async () => {
  for (const [client, psychologist] of await Promise.all(
    Array.from({ length: 10 }, () => meet()),
  )) {
    assert.deepEqual([client.offers, psychologist.offers], [false, true]);
    assert.deepEqual(
      [client.peerVisit, psychologist.peerVisit],
      [psychologist.visit, client.visit],
    );
    await passes({ type: 'offer', sdp: client.ticket.roomId }, psychologist, client);
    await passes({ type: 'answer', sdp: 'v=0' }, client, psychologist);
    assert.deepEqual([...client.unread, ...psychologist.unread], []);
  }
});

test('a client of the basic frames need not wait after joining, and hears no others', async () => {
  const [clientTicket, psychologistTicket] = await addTickets();
  const app = await knock(url, psychologistTicket);
  await app.next('joined');

  const basic = await knock(url, clientTicket, { visit: undefined });
  await passes({ type: 'offer', sdp: 'v=0' }, basic, app);
  app.send({ type: 'sending', audio: true, video: false });
  await passes({ type: 'ice', candidate: CANDIDATE }, app, basic);
  app.send({ type: 'leave' });
  assert.deepEqual(await basic.next('peer-left'), { type: 'peer-left' });
  assert.deepEqual(await app.closed, [1000, 'left']);
  assert.deepEqual(basic.unread, []);
});

test('a dropped socket is told apart from leaving', async () => {
  const [client, psychologist] = await meet();
  client.socket.terminate();
  assert.deepEqual(await psychologist.next('peer-left'), { type: 'peer-left', dropped: true });
});

test('the longest chat message writes no row, and crosses the database sealed', async t => {
  const [client, psychologist] = await meet();
  const crossed = [];
  t.after(
    server.services.bus.subscribe(roomTopic(client.ticket.roomId), news => crossed.push(news)),
  );
  await db.run(sql`DELETE FROM long_messages`);

  await passes(
    { type: 'chat', id: crypto.randomUUID(), text: '語'.repeat(1000) },
    client,
    psychologist,
  );
  assert.equal(await db.run(sql`SELECT FROM long_messages`), 0);
  assert.ok(crossed.some(news => news.event === 'frame'));
  assert.doesNotMatch(JSON.stringify([crossed, server.logLines]), /語/);
});

test('a frame that is not understood closes the socket and reaches nobody', async () => {
  const { client, psychologist, session } = await addImminentSession(server);
  const listener = await enterRoom(url, psychologist, session);
  const frames = [
    null,
    { type: 'peer-left' },
    { type: 'offer', sdp: { type: 'offer' } },
    { type: 'ice', candidate: 7 },
    { type: 'chat', text: ' ' },
    { type: 'chat', text: 'x'.repeat(1001) },
    { type: 'join', token: 'again' },
  ];
  for (const text of ['{', ...frames.map(frame => JSON.stringify(frame))]) {
    const line = await enterRoom(url, client, session);
    line.socket.send(text);
    assert.deepEqual(await line.closed, [1008, 'invalid_frame'], text);
    await Promise.all([listener.next('peer-joined'), listener.next('peer-left')]);
  }

  const stranger = await openRoomSocket(url, session.id);
  stranger.send({ type: 'offer', sdp: 'v=0' });
  assert.deepEqual(await stranger.closed, [1008, 'invalid_frame']);
  assert.deepEqual(listener.unread, []);
});

test('frames are limited in size and in rate', async () => {
  const [client, psychologist] = await meet();
  client.send({ type: 'offer', sdp: 'x'.repeat(128 * 1024) });
  assert.equal((await client.closed)[0], 1009);

  for (let sent = 0; sent < 1000; sent += 1)
    psychologist.send({ type: 'ice', candidate: CANDIDATE });
  assert.deepEqual(await psychologist.closed, [1008, 'too_many_frames']);
});

test('after a gap in the bus, a room goes on unless it was closed meanwhile', async () => {
  const [[client, psychologist], [cancelled]] = [await meet(), await meet()];
  await db.run(sql`
    UPDATE appointments SET status = 'cancelled_psychologist' WHERE id = ${cancelled.ticket.roomId}`);
  await db.run(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND query = 'LISTEN alento'`);

  assert.deepEqual(await cancelled.closed, [4403, 'room_closed']);
  await Promise.all([client.next('peer-joined'), psychologist.next('peer-joined')]);
  await passes({ type: 'offer', sdp: 'v=0' }, psychologist, client);
});

test('a room spans two processes, keeps frames in order, and outlives one of them', async t => {
  const other = await startReleaseProcess(server);
  t.after(other.kill);
  const [client, psychologist] = await meet([other.url, url]);

  const frames = [
    { type: 'offer', sdp: 'a=too long for NOTIFY\r\n'.repeat(1000) },
    { type: 'ice', candidate: CANDIDATE },
  ];
  frames.forEach(psychologist.send);
  await passes({ type: 'renegotiate' }, psychologist, client);
  assert.deepEqual(client.unread, frames);
  await passes({ type: 'answer', sdp: 'v=0' }, client, psychologist);

  await other.kill();
  const back = await knock(url, client.ticket, { visit: client.visit, resume: true });
  assert.equal((await back.next('peer-joined')).visit, psychologist.visit);
  assert.equal((await psychologist.next('peer-joined')).visit, client.visit);
  await passes({ type: 'offer', sdp: 'v=0' }, psychologist, back);
});

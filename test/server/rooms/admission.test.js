import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { MINUTE, toIso } from '@alento/domain/time.js';
import sql from 'sql-template-tag';
import { signOutDevices } from '../../../server/auth/signOutDevices.js';
import { ok, refused } from '../../support/httpClient.js';
import { addImminentSession, askForTicket, enterRoom, knock } from '../../support/rooms.js';
import { START, startTestServer } from '../../support/testServer.js';

const relay = { urls: ['turn:relay.invalid:3478'], secret: 'shared with coturn' };
const server = await startTestServer({ settings: { relay } });
const { url, db, services } = server;
after(server.close);
beforeEach(() => services.clock.set(START));

const isTurnedAway = async (line, reason) => assert.deepEqual(await line.closed, [4403, reason]);

const attendanceOf = ({ id }) =>
  db.one(sql`SELECT client_joined_at, psychologist_joined_at FROM appointments WHERE id = ${id}`);

test('a token is issued from ten minutes before the start until the end', async () => {
  const { client, session } = await addImminentSession(server);
  const opens = session.startsAt - 10 * MINUTE;
  for (const instant of [opens, session.endsAt - 1]) {
    services.clock.set(instant);
    const ticket = await ok(askForTicket(client, session));
    assert.equal(ticket.roomId, session.id);
    assert.equal(ticket.expiresAt, toIso(+session.endsAt + 15 * MINUTE));
    assert.equal(ticket.peer.displayName, 'Helena Prado');
  }
  for (const instant of [opens - 1, session.endsAt]) {
    services.clock.set(instant);
    await refused(askForTicket(client, session), 422, 'outside_join_window');
  }
});

test('only the two participants get a token', async () => {
  const { session } = await addImminentSession(server);
  await refused(askForTicket(await server.addClient(), session), 404, 'not_found');
  await refused(askForTicket(await server.addPsychologist(), session), 404, 'not_found');
  await refused(askForTicket(await server.addReviewer(), session), 404, 'not_found');
  await refused(askForTicket(server.visitor, session), 401, 'unauthorized');
});

test('relay credentials outlast the call in real time, and name nobody', async () => {
  const { client, session } = await addImminentSession(server);
  const { iceServers, iceTransportPolicy } = await ok(askForTicket(client, session));
  const [{ urls, username, credential }] = iceServers;
  assert.equal(iceTransportPolicy, 'relay');
  assert.deepEqual(urls, relay.urls);
  assert.equal(credential, createHmac('sha1', relay.secret).update(username).digest('base64'));
  assert.match(username, /^\d+:[0-9a-f]{24}$/);
  // Five minutes to the start, fifty of session and fifteen over.
  const minutesLeft = (parseInt(username, 10) * 1000 - Date.now()) / MINUTE;
  assert.ok(minutesLeft > 70 && minutesLeft < 90, `${minutesLeft} minutes`);
});

test('a token fits one room, and nothing else passes for one', async () => {
  const [ours, theirs] = [await addImminentSession(server), await addImminentSession(server)];
  const ticket = await ok(askForTicket(ours.client, ours.session));
  for (const wrong of [
    { roomId: theirs.session.id },
    { roomId: 'not-an-id' },
    { token: ours.client.accessToken },
    { token: ticket.token.slice(0, -4) },
    { token: '' },
  ]) {
    await isTurnedAway(await knock(url, { ...ticket, ...wrong }), 'token_refused');
  }
});

test('attendance is the first entry into the room, not the taking of a token', async () => {
  const { client, psychologist, session } = await addImminentSession(server);
  await ok(askForTicket(psychologist, session));
  await enterRoom(url, client, session);
  services.clock.set(session.startsAt);
  await enterRoom(url, client, session);
  assert.deepEqual(await attendanceOf(session), {
    clientJoinedAt: new Date(START),
    psychologistJoinedAt: null,
  });
});

test('past the end only someone who was in the call gets back in, for fifteen minutes', async () => {
  const { client, psychologist, session } = await addImminentSession(server);
  const unusedTicket = await ok(askForTicket(psychologist, session));
  const { ticket, socket } = await enterRoom(url, client, session);
  socket.terminate();

  await server.moveClock(+session.endsAt + 14 * MINUTE);
  await isTurnedAway(await knock(url, unusedTicket), 'room_expired');
  const back = await knock(url, ticket);
  await back.next('joined');

  await server.moveClock(+session.endsAt + 15 * MINUTE);
  await isTurnedAway(back, 'room_expired');
  await isTurnedAway(await knock(url, ticket), 'room_expired');
  assert.equal(await db.run(sql`SELECT FROM room_seats`), 0);
});

const callingOff = {
  cancellation: ({ psychologist, session }) =>
    psychologist.post(`/appointments/${session.id}/cancel`, { reason: 'I am unwell.' }),
  suspension: async ({ psychologist }) =>
    (await server.addReviewer()).post(`/review/applications/${psychologist.id}/suspend`, {
      reason: 'The registration has lapsed.',
    }),
};

for (const [name, callOff] of Object.entries(callingOff)) {
  test(`a ${name} closes the room and keeps it closed`, async () => {
    const meeting = await addImminentSession(server);
    const { client, psychologist, session } = meeting;
    const lines = [
      await enterRoom(url, client, session),
      await enterRoom(url, psychologist, session),
    ];
    await ok(callOff(meeting));
    for (const line of lines) {
      await isTurnedAway(line, 'room_closed');
      await isTurnedAway(await knock(url, line.ticket), 'room_closed');
    }
    await refused(askForTicket(client, session), 409, 'room_closed');
  });
}

test('a device that is signed out loses its room and its token', async () => {
  const { client, psychologist, session } = await addImminentSession(server);
  const staying = await enterRoom(url, psychologist, session);
  const line = await enterRoom(url, client, session);
  await signOutDevices(services, db, client.id);
  await isTurnedAway(line, 'signed_out');
  // Not as a drop, through which the other side would keep sending.
  assert.deepEqual(await staying.next('peer-left'), { type: 'peer-left' });
  await isTurnedAway(await knock(url, line.ticket), 'signed_out');
});

test('a second device replaces the first, which cannot take the seat back by reconnecting', async () => {
  const { client, psychologist, session } = await addImminentSession(server);
  const peer = await enterRoom(url, psychologist, session);
  const phone = await enterRoom(url, client, session);
  const laptop = await enterRoom(url, await server.signIn(client.email), session);
  await isTurnedAway(phone, 'replaced');
  await isTurnedAway(
    await knock(url, phone.ticket, { visit: phone.visit, resume: true }),
    'replaced',
  );

  laptop.send({ type: 'offer', sdp: 'from the laptop' });
  await peer.next('offer');
  assert.deepEqual(peer.unread, [
    { type: 'peer-joined', visit: phone.visit },
    { type: 'peer-joined', visit: laptop.visit },
  ]);
});

test('a reconnection closes the socket that it left behind, without turning it away', async () => {
  const { client, session } = await addImminentSession(server);
  const stale = await enterRoom(url, client, session);
  const fresh = await knock(url, stale.ticket, { visit: stale.visit, resume: true });
  await fresh.next('joined');
  assert.deepEqual(await stale.closed, [1000, 'reconnected']);
});

import { once } from 'node:events';
import { MINUTE } from '@alento/domain/time.js';
import WebSocket from 'ws';
import { ok } from './httpClient.js';

/** Two new people with a session that starts in five minutes. */
export const addImminentSession = async server => {
  const [client, psychologist] = await Promise.all([server.addClient(), server.addPsychologist()]);
  const startsAt = server.services.clock.now().getTime() + 5 * MINUTE;
  const session = await server.addSession({ client, psychologist, startsAt });
  return { client, psychologist, session };
};

export const askForTicket = (person, session) =>
  person.post(`/appointments/${session.id}/join-token`);

/** An open socket to a room. `closed` resolves with `[code, reason]`. */
export const openRoomSocket = async (url, roomId) => {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/rooms/${roomId}`);
  const unread = [];
  socket.on('message', bytes => unread.push(JSON.parse(bytes)));
  const closed = new Promise(resolve =>
    socket.on('close', (code, reason) => resolve([code, String(reason)])),
  );
  await once(socket, 'open');

  /** Takes the oldest unread frame of the type, waiting for one if need be. */
  const next = async type => {
    const index = unread.findIndex(frame => frame.type === type);
    if (index >= 0) return unread.splice(index, 1)[0];
    if (socket.readyState === WebSocket.CLOSED)
      throw new Error(`Closed with ${await closed} while waiting for "${type}".`);
    await Promise.race([once(socket, 'message'), closed]);
    return next(type);
  };

  return { socket, unread, closed, next, send: frame => socket.send(JSON.stringify(frame)) };
};

/** Sends `join` as the app does, and does not wait for the outcome. */
export const knock = async (url, { roomId, token }, fields) => {
  const line = await openRoomSocket(url, roomId);
  const join = { type: 'join', token, visit: crypto.randomUUID(), ...fields };
  line.send(join);
  return { ...line, visit: join.visit };
};

export const enterRoom = async (url, person, session) => {
  const ticket = await ok(askForTicket(person, session));
  const line = await knock(url, ticket);
  await line.next('joined');
  return { ...line, ticket };
};

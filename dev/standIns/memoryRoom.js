import { TURNED_AWAY } from '@alento/domain/schemas/rooms.js';

const CONNECTION_LOST = { code: 1006, reason: '' };
const OTHER = { client: 'psychologist', psychologist: 'client' };

/**
 * A room in memory that echoes each of its two peers' frames to the other. It gives the Room of
 * src/ports/room.js for each role, with ways to make things go wrong and the frames it was `sent`.
 */
export const createMemoryRoom = () => {
  const seats = {};

  const deliver = (line, news, value) =>
    Promise.resolve().then(() => line?.listener?.[news](value));
  const tell = (role, frame) => deliver(seats[role], 'onFrame', frame);

  const vacate = (role, details) => {
    delete seats[role];
    tell(OTHER[role], { type: 'peer-left', ...details });
  };

  const seat = (role, line, visit) => {
    seats[role] = Object.assign(line, { visit });
    tell(role, { type: 'joined', offers: role === 'psychologist' });
    if (!seats[OTHER[role]]) return;
    tell(role, { type: 'peer-joined', visit: seats[OTHER[role]].visit });
    tell(OTHER[role], { type: 'peer-joined', visit });
  };

  const roomFor = role => {
    const sent = [];
    let network = 'up';

    const receive = (line, frame) => {
      sent.push(frame);
      if (frame.type === 'join') seat(role, line, frame.visit);
      else if (frame.type === 'leave') vacate(role);
      else if (frame.type === 'ping') tell(role, { type: 'pong' });
      else tell(OTHER[role], frame);
    };

    const closeWith = closing => {
      deliver(seats[role], 'onClose', closing);
      vacate(role, { dropped: true });
    };

    return {
      sent,
      connect: (roomId, listener) => {
        const line = { listener };
        if (network === 'up') deliver(line, 'onOpen');
        else deliver(line, 'onClose', CONNECTION_LOST);
        return {
          send: frame => network === 'up' && receive(line, frame),
          close: () => {
            line.listener = null;
            if (seats[role] === line) vacate(role, { dropped: true });
          },
        };
      },
      turnAway: reason => closeWith({ code: TURNED_AWAY, reason }),
      cut: () => {
        network = 'down';
        closeWith(CONNECTION_LOST);
      },
      silence: () => {
        network = 'down';
      },
      restore: () => {
        network = 'up';
      },
    };
  };

  return { client: roomFor('client'), psychologist: roomFor('psychologist') };
};

import { isPastChangeDeadline, joinOpensAt } from '@alento/domain/policy.js';
import { changeCalendar } from '../availability/changeCalendar.js';
import { invalidInput, notFound } from '../http/errors.js';
import { announceCancellations } from '../notifications/announce.js';
import { closeRoom } from '../rooms/closeRoom.js';
import { countOwnSessions, markCancelled } from './queries.js';
import { ownSession, presentSession, readSessionsById } from './readSessions.js';
import { breaks, notBooked } from './refusals.js';

/** Cancels under the calendar's lock, with no question asked. Gives those that were booked. */
export const callOff = async (services, tx, ids, { by, reason }) => {
  const now = services.clock.now();
  const sealedReason = services.sealer.seal(reason);
  const sessions = await markCancelled(tx, ids, { by, sealedReason, now });
  await announceCancellations(services, tx, sessions);
  for (const session of sessions) {
    if (now >= joinOpensAt(session)) await closeRoom(services, tx, session.id);
  }
  return sessions;
};

export const cancelSession = async (services, user, id, { reason }) => {
  const session = await ownSession(services.db, user, id);
  if (user.role === 'psychologist' && !reason) throw invalidInput({ reason: 'required' });
  if (session.status !== 'booked') throw notBooked();
  if (user.role === 'client' && isPastChangeDeadline(session, services.clock.now()))
    throw breaks('too_late');

  const [cancelled] = await services.db.transaction(tx =>
    changeCalendar(services, tx, session.psychologistId, () =>
      callOff(services, tx, [id], { by: user.role, reason }),
    ),
  );
  if (!cancelled) throw notBooked();
  return presentSession(services, cancelled);
};

/** One reason for several sessions. One that its client cancelled meanwhile stays as it is. */
export const cancelSessions = async (services, psychologist, { appointmentIds, reason }) => {
  const ids = [...new Set(appointmentIds)];
  if ((await countOwnSessions(services.db, psychologist, ids)) < ids.length) throw notFound();
  await services.db.transaction(tx =>
    changeCalendar(services, tx, psychologist.id, () =>
      callOff(services, tx, ids, { by: 'psychologist', reason }),
    ),
  );
  return readSessionsById(services, ids);
};

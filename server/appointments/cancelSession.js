import { isPastChangeDeadline } from '@alento/domain/policy.js';
import { changeCalendar } from '../availability/changeCalendar.js';
import { invalidInput } from '../http/errors.js';
import { announceCancellation } from '../notifications/announce.js';
import { closeRoom } from '../rooms/closeRoom.js';
import { markCancelled } from './queries.js';
import { ownSession, readSession, readSessionsById } from './readSessions.js';
import { breaks, notBooked } from './refusals.js';

/** Cancels under the calendar's lock, with no question asked. False when it was not booked. */
export const callOff = async (services, tx, id, { by, reason }) => {
  const { clock, sealer } = services;
  const session = await markCancelled(tx, id, {
    by,
    sealedReason: sealer.seal(reason),
    now: clock.now(),
  });
  if (!session) return false;
  await announceCancellation(services, tx, session);
  await closeRoom(services, tx, id);
  return true;
};

export const cancelSession = async (services, user, id, { reason }) => {
  const session = await ownSession(services.db, user, id);
  if (user.role === 'psychologist' && !reason) throw invalidInput({ reason: 'required' });
  if (session.status !== 'booked') throw notBooked();
  if (user.role === 'client' && isPastChangeDeadline(session, services.clock.now()))
    throw breaks('too_late');

  await services.db.transaction(tx =>
    changeCalendar(services, tx, session.psychologistId, async () => {
      if (!(await callOff(services, tx, id, { by: user.role, reason }))) throw notBooked();
    }),
  );
  return readSession(services, user, id);
};

/** One reason for several sessions. One that its client cancelled meanwhile stays as it is. */
export const cancelSessions = async (services, psychologist, { appointmentIds, reason }) => {
  await services.db.transaction(tx =>
    changeCalendar(services, tx, psychologist.id, async () => {
      for (const id of appointmentIds) {
        await ownSession(tx, psychologist, id);
        await callOff(services, tx, id, { by: 'psychologist', reason });
      }
    }),
  );
  return readSessionsById(services, appointmentIds);
};

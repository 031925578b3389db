import { isUpcoming, mayAnnounceAbsence, OVERRUN } from '@alento/domain/policy.js';
import { notify } from '../notifications/announce.js';
import { markAbsenceAnnounced, settleSessionsEndedBy } from './queries.js';
import { ownSession, readSession } from './readSessions.js';
import { breaks, notBooked } from './refusals.js';

/** Inside 24 hours the session stays booked, but the psychologist need not wait. */
export const announceAbsence = async (services, client, id) => {
  const now = services.clock.now();
  const session = await ownSession(services.db, client, id);
  if (!isUpcoming(session, now)) throw notBooked();
  if (!mayAnnounceAbsence(session, now)) throw breaks('can_still_cancel');

  await services.db.transaction(async tx => {
    if (!(await markAbsenceAnnounced(tx, id, now))) return;
    const { psychologistId: userId, startsAt } = session;
    await notify(services, tx, { userId, kind: 'absence_announced', appointmentId: id, startsAt });
  });
  return readSession(services, client, id);
};

export const settleSessions = async ({ db, clock }) => {
  const now = clock.now();
  let settled;
  do {
    settled = await settleSessionsEndedBy(db, new Date(now - OVERRUN), now);
  } while (settled > 0);
};

import { mayJoin } from '@alento/domain/policy.js';
import { overlaps } from '@alento/domain/slots.js';
import { MINUTE, toMs } from '@alento/domain/time.js';
import { cancelSessions } from '../server/appointments/cancelSession.js';
import { listBookedSessions } from '../server/appointments/queries.js';
import { TEST_LOGINS } from './logins.js';
import { addSession, findUserByEmail } from './records.js';

const MINUTES = 50;

/** A session of the test client and psychologist that can be joined now. */
export const startSessionNow = async services => {
  const now = services.clock.now();
  const client = await findUserByEmail(services, TEST_LOGINS.client);
  const psychologist = await findUserByEmail(services, TEST_LOGINS.psychologist);
  const booked = await listBookedSessions(services.db, psychologist);
  const open = booked.find(session => session.clientId === client.id && mayJoin(session, now));
  if (open) return open;

  const inTheWay = booked.filter(session =>
    overlaps(session, { startsAt: now, endsAt: toMs(now) + MINUTES * MINUTE }),
  );
  await cancelSessions(services, psychologist, {
    appointmentIds: inTheWay.map(({ id }) => id),
    reason: 'Making room for a test call.',
  });
  return addSession(services, { client, psychologist, startsAt: now, minutes: MINUTES });
};

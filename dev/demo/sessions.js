import { freeSlots } from '@alento/domain/slots.js';
import { DAY, toIso, toMs } from '@alento/domain/time.js';
import { bookSession } from '../../server/appointments/bookSession.js';
import { loadCalendar } from '../../server/availability/calendarQueries.js';
import { acceptSeries, requestSeries } from '../../server/series/agreeSeries.js';
import { addSession, addUser } from '../records.js';

/** Gives the client a history with the psychologist, and the psychologist a week with other clients. */
export const addDemoSessions = async (services, client, psychologist) => {
  const now = services.clock.now();
  const bookIn = async (days, booker, clientNote) => {
    const slots = freeSlots(await loadCalendar(services.db, psychologist.id, now), now);
    const { startsAt } = slots.find(slot => slot.startsAt > toMs(now) + days * DAY);
    return bookSession(services, booker, {
      psychologistId: psychologist.id,
      startsAt: toIso(startsAt),
      clientNote,
    });
  };

  const next = await bookIn(2, client, 'I would like to talk about how the week went at work.');
  const weeksBefore = weeks => toMs(next.startsAt) - weeks * 7 * DAY;
  for (const weeks of [1, 2, 4, 5]) {
    await addSession(services, {
      client,
      psychologist,
      startsAt: weeksBefore(weeks),
      status: 'completed',
    });
  }
  await addSession(services, {
    client,
    psychologist,
    startsAt: weeksBefore(3),
    status: 'cancelled_client',
    cancelReason: 'I am travelling that week.',
  });

  const [noor, theo, june] = await Promise.all(
    ['Noor', 'Theo B.', 'June'].map(displayName =>
      addUser(services, { displayName, timeZone: 'Europe/Madrid' }),
    ),
  );
  await bookIn(0, noor, 'This is my first time in therapy, and I am a little nervous.');
  await requestSeries(services, theo, (await bookIn(0, theo)).id, { everyWeeks: 1 });
  const regular = await requestSeries(services, june, (await bookIn(4, june)).id, {
    everyWeeks: 2,
  });
  await acceptSeries(services, psychologist, regular.id);
};

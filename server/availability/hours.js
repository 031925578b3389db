import { fitsHours } from '@alento/domain/series.js';
import { isWithinHours } from '@alento/domain/slots.js';
import { readSessionsById } from '../appointments/readSessions.js';
import { conflict } from '../http/errors.js';
import { endSeriesForBoth } from '../series/endSeries.js';
import { listOpenSeries } from '../series/queries.js';
import { loadCalendar } from './calendarQueries.js';
import { changeCalendar } from './changeCalendar.js';
import { spanAsIso } from './grid.js';
import { replaceHours } from './hoursQueries.js';

const applyFirst = () => conflict('apply_first', 'Send your application before you set hours.');

/** The part of a calendar that its psychologist sets. */
export const chosenHours = calendar => {
  const { sessionMinutes, acceptingNewClients, blocks, blockedDates, timeOff } = calendar;
  return { sessionMinutes, acceptingNewClients, blocks, blockedDates, timeOff };
};

export const readAvailability = async (services, psychologist) => {
  const now = services.clock.now();
  const calendar = await loadCalendar(services.db, psychologist.id, now);
  if (!calendar) throw applyFirst();
  const { timeZone, booked, holds } = calendar;
  const conflicting = booked.filter(
    session => session.startsAt > now && !isWithinHours(calendar, session),
  );
  return {
    ...chosenHours(calendar),
    timeZone,
    booked: booked.map(spanAsIso),
    holds: holds.map(({ id, ...hold }) => hold),
    conflicts: await readSessionsById(
      services,
      conflicting.map(session => session.id),
    ),
  };
};

/** Never moves a booking: those that no longer fit come back as conflicts. */
export const saveAvailability = async (services, psychologist, changes) => {
  await services.db.transaction(tx =>
    changeCalendar(services, tx, psychologist.id, async before => {
      if (!before) throw applyFirst();
      const calendar = { ...before, ...changes };
      await replaceHours(tx, calendar);
      const open = await listOpenSeries(tx, psychologist);
      const displaced = open.filter(series => !fitsHours(series, calendar));
      await endSeriesForBoth(services, tx, displaced);
    }),
  );
  return readAvailability(services, psychologist);
};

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

export const readAvailability = async (services, psychologist) => {
  const now = services.clock.now();
  const calendar = await loadCalendar(services.db, psychologist.id, now);
  if (!calendar) throw applyFirst();
  const { psychologistId, priceCents, listed, booked, holds, ...hours } = calendar;
  const conflicting = booked.filter(
    session => session.startsAt > now && !isWithinHours(calendar, session),
  );
  return {
    ...hours,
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
      for (const series of await listOpenSeries(tx, psychologist)) {
        if (!fitsHours(series, calendar)) await endSeriesForBoth(services, tx, series);
      }
    }),
  );
  return readAvailability(services, psychologist);
};

import { fitsHours, inNewZone } from '@alento/domain/series.js';
import { endSeriesForBoth } from '../series/endSeries.js';
import { listOpenSeries, storeNextOccurrence } from '../series/queries.js';
import { changeCalendar } from './changeCalendar.js';

/** Call after a psychologist's zone was updated in this transaction. */
export const followZoneChange = (services, tx, psychologistId) =>
  changeCalendar(services, tx, psychologistId, async calendar => {
    for (const series of await listOpenSeries(tx, { id: psychologistId, role: 'psychologist' })) {
      const moved = inNewZone(series, calendar.timeZone);
      if (fitsHours(moved, calendar)) await storeNextOccurrence(tx, moved, calendar.timeZone);
      else await endSeriesForBoth(services, tx, [series]);
    }
  });

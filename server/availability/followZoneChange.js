import { afterZoneChange } from '@alento/domain/series.js';
import { endSeriesForBoth } from '../series/endSeries.js';
import { listOpenSeries, storeNextOccurrence } from '../series/queries.js';
import { changeCalendar } from './changeCalendar.js';

/** Call after a psychologist's zone was updated in this transaction. */
export const followZoneChange = (services, tx, psychologistId) =>
  changeCalendar(services, tx, psychologistId, async calendar => {
    const open = await listOpenSeries(tx, { id: psychologistId, role: 'psychologist' });
    if (open.length === 0) return;
    const { kept, lost } = afterZoneChange(open, calendar, calendar.timeZone);
    for (const series of kept) await storeNextOccurrence(tx, series, calendar.timeZone);
    await endSeriesForBoth(services, tx, lost);
  });

import { otherPersonId } from '../appointments/sides.js';
import { changeCalendar } from '../availability/changeCalendar.js';
import { ownSeries, seriesChanged, tellOfSeries } from './ownSeries.js';
import { listAbandonedSeries, markEnded } from './queries.js';

/** Needs the calendar's lock. Sessions that are already booked stay booked. */
export const endSeriesForBoth = async (services, tx, series) => {
  if (!(await markEnded(tx, series.id))) return;
  await tellOfSeries(services, tx, series, {
    kind: 'series_ended',
    userIds: [series.clientId, series.psychologistId],
  });
};

export const endOwnSeries = (services, user, id) =>
  services.db.transaction(async tx => {
    const series = await ownSeries(tx, user, id);
    await changeCalendar(services, tx, series.psychologistId, async () => {
      if (!(await markEnded(tx, id))) throw seriesChanged();
      await tellOfSeries(services, tx, series, {
        kind: 'series_ended',
        userIds: [otherPersonId(series, user)],
      });
    });
    return { ...series, status: 'ended' };
  });

export const endAbandonedSeries = async services => {
  for (const series of await listAbandonedSeries(services.db)) {
    await services.db.transaction(tx =>
      changeCalendar(services, tx, series.psychologistId, () =>
        endSeriesForBoth(services, tx, series),
      ),
    );
  }
};

import { otherPersonId } from '../appointments/sides.js';
import { changeCalendar } from '../availability/changeCalendar.js';
import { eachApart } from '../infrastructure/eachApart.js';
import { notifyAll } from '../notifications/announce.js';
import { noticesOf, ownSeries, seriesChanged, tellOfSeries } from './ownSeries.js';
import { listAbandonedSeries, markEnded } from './queries.js';

const endNoticesOf = series =>
  noticesOf(series, { kind: 'series_ended', userIds: [series.clientId, series.psychologistId] });

/** Needs the calendar's lock. Sessions that are already booked stay booked. */
export const endSeriesForBoth = async (services, tx, seriesList) => {
  if (seriesList.length === 0) return;
  const ended = await markEnded(tx, seriesList);
  await notifyAll(services, tx, ended.flatMap(endNoticesOf));
};

export const endOwnSeries = (services, user, id) =>
  services.db.transaction(async tx => {
    const series = await ownSeries(tx, user, id);
    await changeCalendar(services, tx, series.psychologistId, async () => {
      const [ended] = await markEnded(tx, [series]);
      if (!ended) throw seriesChanged();
      await tellOfSeries(services, tx, series, {
        kind: 'series_ended',
        userIds: [otherPersonId(series, user)],
      });
    });
    return { ...series, status: 'ended' };
  });

export const endAbandonedSeries = async services =>
  eachApart(services, await listAbandonedSeries(services.db, services.clock.now()), series =>
    services.db.transaction(tx =>
      changeCalendar(services, tx, series.psychologistId, () =>
        endSeriesForBoth(services, tx, [series]),
      ),
    ),
  );

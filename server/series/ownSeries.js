import { conflict, notFound } from '../http/errors.js';
import { notifyAll } from '../notifications/announce.js';
import { findOwnSeries } from './queries.js';

export const ownSeries = async (db, user, id) => {
  const series = await findOwnSeries(db, user, id);
  if (!series) throw notFound();
  return series;
};

export const seriesChanged = () =>
  conflict('series_changed', 'This series has already been answered or ended.');

/** For each of `userIds`: what happened to the series, or to its occurrence at `startsAt`. */
export const noticesOf = (
  { appointmentId, nextStartsAt },
  { kind, userIds, startsAt = nextStartsAt },
) => userIds.map(userId => ({ userId, kind, appointmentId, startsAt }));

export const tellOfSeries = (services, tx, series, news) =>
  notifyAll(services, tx, noticesOf(series, news));

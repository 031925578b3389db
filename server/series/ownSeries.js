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

/** Tells each of `userIds` what happened to the series, or to its occurrence at `startsAt`. */
export const tellOfSeries = (
  services,
  tx,
  { appointmentId, nextStartsAt },
  { kind, userIds, startsAt = nextStartsAt },
) =>
  notifyAll(
    services,
    tx,
    userIds.map(userId => ({ userId, kind, appointmentId, startsAt })),
  );

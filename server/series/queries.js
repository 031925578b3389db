import { MISSES_THAT_END_A_SERIES, nextStart } from '@alento/domain/series.js';
import sql from 'sql-template-tag';
import { belongsTo } from '../appointments/sides.js';

const selectSeries = sql`
  SELECT id, status, appointment_id, client_id, psychologist_id, every_weeks, next_date, time, next_starts_at,
    (SELECT display_name FROM users WHERE id = client_id) AS client_name,
    (SELECT display_name FROM users WHERE id = psychologist_id) AS psychologist_name
  FROM series`;

const isOpen = sql`status IN ('requested', 'accepted')`;

export const findSeries = (db, id) => db.one(sql`${selectSeries} WHERE id = ${id}`);

export const findOwnSeries = (db, user, id) =>
  db.one(sql`${selectSeries} WHERE id = ${id} AND ${belongsTo(user)}`);

export const listAllSeries = (db, user) =>
  db.many(sql`${selectSeries} WHERE ${belongsTo(user)} ORDER BY created_at`);

export const listOpenSeries = (db, user) =>
  db.many(sql`${selectSeries} WHERE ${belongsTo(user)} AND ${isOpen} ORDER BY created_at, id`);

export const listSeriesStartingBy = (db, instant) =>
  db.many(
    sql`${selectSeries} WHERE status = 'accepted' AND next_starts_at <= ${instant} ORDER BY next_starts_at, id`,
  );

export const listAbandonedSeries = (db, now) =>
  db.many(sql`
    ${selectSeries} WHERE status = 'accepted' AND ${MISSES_THAT_END_A_SERIES} = (
      SELECT count(*) FILTER (
        WHERE status = 'no_show' AND client_joined_at IS NULL AND absence_announced_at IS NULL)
      FROM (
        SELECT status, client_joined_at, absence_announced_at FROM appointments
        WHERE series_id = series.id AND status <> 'booked' AND starts_at < ${now}
        ORDER BY starts_at DESC LIMIT ${MISSES_THAT_END_A_SERIES}) latest)`);

export const insertSeries = (tx, session, series, { timeZone, now }) =>
  tx.one(sql`
    INSERT INTO series (client_id, psychologist_id, appointment_id, status, every_weeks, next_date,
      time, next_starts_at, created_at)
    VALUES (${session.clientId}, ${session.psychologistId}, ${session.id}, 'requested', ${series.everyWeeks},
      ${series.nextDate}, ${series.time}, ${new Date(nextStart(series, timeZone))}, ${now})
    RETURNING id`);

export const addSessionToSeries = (tx, appointmentId, seriesId) =>
  tx.send(sql`UPDATE appointments SET series_id = ${seriesId} WHERE id = ${appointmentId}`);

export const storeNextOccurrence = (tx, series, timeZone) =>
  tx.send(sql`
    UPDATE series SET next_date = ${series.nextDate}, time = ${series.time},
      next_starts_at = ${new Date(nextStart(series, timeZone))}
    WHERE id = ${series.id}`);

export const markAnswered = (tx, id, status) =>
  tx.run(sql`UPDATE series SET status = ${status} WHERE id = ${id} AND status = 'requested'`);

/** Gives those of the series that were still open. */
export const markEnded = (tx, seriesList) =>
  tx.many(sql`
    UPDATE series SET status = 'ended'
    WHERE id = ANY (${seriesList.map(series => series.id)}) AND ${isOpen}
    RETURNING appointment_id, client_id, psychologist_id, next_starts_at`);

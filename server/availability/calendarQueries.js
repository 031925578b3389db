import { DAY, toIso, toMs } from '@alento/domain/time.js';
import sql from 'sql-template-tag';

const jsonList = rows => sql`(SELECT coalesce(json_agg(item), '[]') FROM (${rows}) item)`;

/** A calendar as domain/slots.js takes it, with who may book on it. */
const calendarColumns = now => {
  // Today's date in every zone is at most one day behind the date in UTC.
  const earliestDate = toIso(toMs(now) - DAY).slice(0, 10);
  return sql`
    user_id AS psychologist_id, users.time_zone, session_minutes, price_cents, accepting_new_clients,
    status = 'approved' AND users.deletion_requested_at IS NULL AS listed,
    next_free_at, next_free_stale_at,
    ${jsonList(sql`
      SELECT weekday, start_time AS "startTime", end_time AS "endTime" FROM availability_blocks
      WHERE psychologist_id = user_id ORDER BY weekday, start_time`)} AS blocks,
    ARRAY(
      SELECT to_char(date, 'YYYY-MM-DD') FROM blocked_dates
      WHERE psychologist_id = user_id AND date >= ${earliestDate} ORDER BY date) AS blocked_dates,
    ${jsonList(sql`
      SELECT date, start_time AS "startTime", end_time AS "endTime" FROM time_off
      WHERE psychologist_id = user_id AND date >= ${earliestDate} ORDER BY date, start_time`)} AS time_off,
    ${jsonList(sql`
      SELECT id, date_part('epoch', starts_at) * 1000 AS "startsAt", date_part('epoch', ends_at) * 1000 AS "endsAt"
      FROM appointments WHERE psychologist_id = user_id AND status = 'booked'`)} AS booked,
    ${jsonList(sql`
      SELECT id, next_date AS "nextDate", time, every_weeks AS "everyWeeks" FROM series
      WHERE psychologist_id = user_id AND status = 'accepted'`)} AS holds`;
};

const fromPsychologists = sql`FROM psychologists JOIN users ON users.id = user_id`;

/** True for a client who has a session or a regular hour with the psychologist, or had one. */
export const isExistingClient = (clientId, psychologistId) => sql`(
  EXISTS (
    SELECT FROM appointments known WHERE known.client_id = ${clientId}
      AND known.psychologist_id = ${psychologistId} AND known.status <> 'cancelled_client')
  OR EXISTS (
    SELECT FROM series known WHERE known.client_id = ${clientId}
      AND known.psychologist_id = ${psychologistId} AND known.status = 'accepted'))`;

export const loadCalendars = (db, psychologistIds, now) =>
  db.many(
    sql`SELECT ${calendarColumns(now)} ${fromPsychologists} WHERE user_id = ANY (${psychologistIds})`,
  );

export const loadCalendar = (db, psychologistId, now) =>
  db.one(sql`
    SELECT ${calendarColumns(now)},
      EXISTS (SELECT FROM waitlist WHERE psychologist_id = user_id) AS has_waitlist
    ${fromPsychologists} WHERE user_id = ${psychologistId}`);

/** The calendar, with whether it is `openToClient` and whether that client is `onWaitlist`. */
export const loadCalendarFor = (db, { clientId, psychologistId }, now) =>
  db.one(sql`
    SELECT ${calendarColumns(now)},
      accepting_new_clients OR ${isExistingClient(clientId, psychologistId)} AS open_to_client,
      EXISTS (SELECT FROM waitlist WHERE psychologist_id = user_id AND client_id = ${clientId}) AS on_waitlist
    ${fromPsychologists} WHERE user_id = ${psychologistId}`);

/**
 * Every change to a calendar holds this lock. Load the calendar in a later statement: this one
 * sees the database as it was before the wait.
 */
export const lockCalendar = (tx, psychologistId) =>
  tx.send(sql`SELECT FROM psychologists WHERE user_id = ${psychologistId} FOR NO KEY UPDATE`);

export const lockCalendars = (tx, psychologistIds) =>
  tx.send(sql`
    SELECT FROM psychologists WHERE user_id = ANY (${psychologistIds}) ORDER BY user_id FOR NO KEY UPDATE`);

export const storeNextFree = (tx, slots) =>
  tx.send(sql`
    UPDATE psychologists SET next_free_at = slot.starts_at, next_free_stale_at = slot.stale_at
    FROM unnest(
      ${slots.map(slot => slot.psychologistId)}::uuid[],
      ${slots.map(slot => slot.startsAt && toIso(slot.startsAt))}::timestamptz[],
      ${slots.map(slot => toIso(slot.staleAt))}::timestamptz[]
    ) AS slot (psychologist_id, starts_at, stale_at)
    WHERE user_id = slot.psychologist_id`);

export const findStaleNextFree = async (db, now) => {
  const rows = await db.many(
    sql`SELECT user_id FROM psychologists WHERE next_free_stale_at <= ${now}`,
  );
  return rows.map(row => row.userId);
};

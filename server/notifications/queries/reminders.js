import { toIso } from '@alento/domain/time.js';
import sql from 'sql-template-tag';

export const insertReminders = (db, appointmentId, reminders) =>
  db.send(sql`
    INSERT INTO reminders (appointment_id, kind, due_at)
    SELECT ${appointmentId}, * FROM unnest(
      ${reminders.map(({ kind }) => kind)}::text[],
      ${reminders.map(({ dueAt }) => toIso(dueAt))}::timestamptz[]
    )`);

export const deleteReminders = (db, appointments) =>
  db.send(
    sql`DELETE FROM reminders WHERE appointment_id = ANY (${appointments.map(({ id }) => id)})`,
  );

/**
 * Removes due reminders that no other worker holds, and gives each once for every participant,
 * with that person's settings.
 */
export const takeDueReminders = (tx, now, limit) =>
  tx.many(sql`
    WITH due AS MATERIALIZED (
      SELECT appointment_id, kind FROM reminders WHERE due_at <= ${now}
      ORDER BY due_at LIMIT ${limit} FOR UPDATE SKIP LOCKED
    ), taken AS (
      DELETE FROM reminders WHERE (appointment_id, kind) IN (SELECT * FROM due)
    )
    SELECT due.kind, due.appointment_id, appointments.starts_at, appointments.status,
      users.id AS user_id, users.reminders_enabled, users.remind_day_before, users.remind_hour_before
    FROM due
    JOIN appointments ON appointments.id = due.appointment_id
    JOIN users ON users.id IN (appointments.client_id, appointments.psychologist_id)`);

export const findRemindersOf = (db, userId, now) =>
  db.many(sql`
    SELECT reminders.kind, reminders.appointment_id, reminders.due_at, appointments.starts_at,
      users.reminders_enabled, users.remind_day_before, users.remind_hour_before
    FROM appointments
    JOIN reminders ON reminders.appointment_id = appointments.id
    JOIN users ON users.id = ${userId}
    WHERE (client_id = ${userId} OR psychologist_id = ${userId})
      AND starts_at > ${now} AND status = 'booked'
    ORDER BY due_at`);

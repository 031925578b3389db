import sql from 'sql-template-tag';
import { withPeople } from './listQueries.js';
import { belongsTo } from './sides.js';

/** Serialises one client's bookings, without which the limit of three would not hold. */
export const lockClient = (tx, clientId) =>
  tx.one(
    sql`SELECT time_zone, deletion_requested_at FROM users WHERE id = ${clientId} FOR NO KEY UPDATE`,
  );

export const listBookedSessions = (db, user) =>
  db.many(sql`
    SELECT id, psychologist_id, starts_at, ends_at, status FROM appointments
    WHERE ${belongsTo(user)} AND status = 'booked'`);

export const countOwnSessions = (db, user, ids) =>
  db.run(sql`SELECT FROM appointments WHERE id = ANY (${ids}) AND ${belongsTo(user)}`);

export const insertSession = (tx, session, now) =>
  tx.one(
    withPeople(sql`
    INSERT INTO appointments (client_id, psychologist_id, starts_at, ends_at, sealed_client_note,
      rescheduled_from_id, series_id, idempotency_key, price_cents, currency, created_at, updated_at)
    VALUES (${session.clientId}, ${session.psychologistId}, ${new Date(session.startsAt)},
      ${new Date(session.endsAt)}, ${session.sealedClientNote}, ${session.rescheduledFromId},
      ${session.seriesId}, ${session.idempotencyKey}, ${session.priceCents}, ${session.currency},
      ${now}, ${now})
    RETURNING *`),
  );

/** Gives those of the sessions that were still booked. */
export const markCancelled = (tx, ids, { by, sealedReason, now }) =>
  tx.many(
    withPeople(sql`
    UPDATE appointments
    SET status = ${`cancelled_${by}`}, sealed_cancel_reason = ${sealedReason}, updated_at = ${now}
    WHERE id = ANY (${ids}) AND status = 'booked'
    RETURNING *`),
  );

export const markAbsenceAnnounced = (tx, id, now) =>
  tx.run(sql`
    UPDATE appointments SET absence_announced_at = ${now}, updated_at = ${now}
    WHERE id = ${id} AND status = 'booked' AND absence_announced_at IS NULL`);

export const settleSessionsEndedBy = (db, endedBy, now) =>
  db.run(sql`
    UPDATE appointments SET updated_at = ${now}, status = CASE
      WHEN client_joined_at IS NOT NULL AND psychologist_joined_at IS NOT NULL THEN 'completed'
      ELSE 'no_show' END
    WHERE id = ANY (ARRAY(
      SELECT id FROM appointments WHERE status = 'booked' AND ends_at <= ${endedBy}
      ORDER BY ends_at LIMIT 2000 FOR NO KEY UPDATE SKIP LOCKED))`);

import sql, { empty } from 'sql-template-tag';
import { belongsTo } from './sides.js';

/** `sessions` is a statement that gives rows of appointments; this adds what the API shows. */
export const withPeople = sessions => sql`
  WITH session AS (${sessions})
  SELECT session.id, client_id, psychologist_id, starts_at, ends_at, session.status,
    sealed_client_note, sealed_cancel_reason, rescheduled_from_id, series_id, session.price_cents,
    currency, client_joined_at, psychologist_joined_at, absence_announced_at, session.created_at,
    session.updated_at, listed_name AS psychologist_name, photo_id,
    (SELECT display_name FROM users WHERE id = client_id) AS client_name,
    CASE WHEN session.status = 'cancelled_client'
      THEN (SELECT id FROM appointments WHERE rescheduled_from_id = session.id)
    END AS rescheduled_to_id
  FROM session LEFT JOIN psychologists ON user_id = psychologist_id`;

export const findOwnSession = (db, user, id) =>
  db.one(withPeople(sql`SELECT * FROM appointments WHERE id = ${id} AND ${belongsTo(user)}`));

export const findSessionByKey = (db, clientId, idempotencyKey) =>
  db.one(
    withPeople(
      sql`SELECT * FROM appointments WHERE client_id = ${clientId} AND idempotency_key = ${idempotencyKey}`,
    ),
  );

export const listSessionsById = (db, ids) =>
  db.many(
    sql`${withPeople(sql`SELECT * FROM appointments WHERE id = ANY (${ids})`)} ORDER BY starts_at`,
  );

export const listSessions = (db, user, { when, from, to, after, limit = null }, now) => {
  const [order, beyond] = when === 'past' ? [sql`DESC`, sql`<`] : [sql`ASC`, sql`>`];
  const sessions = sql`
    SELECT * FROM appointments WHERE ${belongsTo(user)}
      ${when === 'past' ? sql`AND (status <> 'booked' OR ends_at <= ${now})` : empty}
      ${when === 'upcoming' ? sql`AND status = 'booked' AND ends_at > ${now}` : empty}
      ${from ? sql`AND starts_at >= ${from}` : empty}
      ${to ? sql`AND starts_at < ${to}` : empty}
      ${after ? sql`AND (starts_at, id) ${beyond} (${after[0]}, ${after[1]})` : empty}
    ORDER BY starts_at ${order}, id ${order} LIMIT ${limit}`;
  return db.many(sql`${withPeople(sessions)} ORDER BY starts_at ${order}, session.id ${order}`);
};

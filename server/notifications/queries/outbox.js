import sql from 'sql-template-tag';
import { moveHistory } from './calendar.js';

/**
 * Marks the oldest waiting mail as being sent, and gives what is needed to write it. It takes only
 * each person's first unsent mail, so that "cancelled" cannot arrive before "booked".
 */
export const claimMail = (db, limit) =>
  db.many(sql`
    WITH claimed AS (
      UPDATE notifications SET mail_state = 'sending', mail_claimed_at = now()
      WHERE id = ANY (ARRAY(
        SELECT id FROM notifications AS notice
        WHERE mail_state = 'waiting' AND position = (
          SELECT min(position) FROM notifications
          WHERE user_id = notice.user_id AND mail_state IS NOT NULL
        )
        ORDER BY position LIMIT ${limit} FOR UPDATE SKIP LOCKED
      ))
      RETURNING *
    )
    SELECT claimed.id, claimed.kind, claimed.starts_at, claimed.previous_starts_at,
      claimed.own_action, claimed.created_at, accounts.email, users.language, users.time_zone,
      users.mail_enabled, appointments.ends_at, appointments.status, history.first_id, history.moves
    FROM claimed
    JOIN users ON users.id = claimed.user_id
    JOIN accounts ON accounts.id = claimed.user_id
    LEFT JOIN appointments ON appointments.id = claimed.appointment_id
    ${moveHistory}`);

export const settleMail = (db, claimedIds, failedIds) =>
  db.run(sql`
    UPDATE notifications SET mail_state = CASE WHEN id = ANY (${failedIds}) THEN 'failed' END
    WHERE id = ANY (${claimedIds}) AND mail_state IS NOT NULL`);

export const isMailWaiting = async db =>
  (await db.run(
    sql`SELECT FROM notifications WHERE mail_state = 'waiting' ORDER BY position LIMIT 1`,
  )) > 0;

export const abandonFailedMail = (db, madeBefore) =>
  db.run(sql`
    UPDATE notifications SET mail_state = NULL
    WHERE mail_state = 'failed' AND created_at < ${madeBefore}`);

/** Puts back mail that failed, or whose sender died. A claim lapses in real time. */
export const reopenMail = db =>
  db.run(sql`
    UPDATE notifications SET mail_state = 'waiting'
    WHERE mail_state = 'failed'
      OR (mail_state = 'sending' AND mail_claimed_at < now() - interval '45 seconds')`);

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

/** Releases claimed mail, and tells whether any other is waiting. */
export const settleMail = async (db, claimedIds, failedIds) => {
  const { moreWaiting } = await db.one(sql`
    WITH settled AS (
      UPDATE notifications SET mail_state = CASE WHEN id = ANY (${failedIds}) THEN 'failed' END
      WHERE id = ANY (${claimedIds}) AND mail_state IS NOT NULL
    )
    SELECT min(position) IS NOT NULL AS more_waiting
    FROM notifications WHERE mail_state = 'waiting'`);
  return moreWaiting;
};

export const abandonFailedMail = (db, madeBefore) =>
  db.run(sql`
    UPDATE notifications SET mail_state = NULL
    WHERE mail_state = 'failed' AND created_at < ${madeBefore}`);

/**
 * Puts back the mail that failed or whose sender died, and tells whether any is unsent. A claim
 * runs on real time and outlasts the mailer's timeouts.
 */
export const reopenMail = async db => {
  const { anyUnsent } = await db.one(sql`
    WITH reopened AS (
      UPDATE notifications SET mail_state = 'waiting'
      WHERE mail_state = 'failed'
        OR (mail_state = 'sending' AND mail_claimed_at < now() - interval '55 seconds')
    )
    SELECT count(*) > 0 AS any_unsent FROM notifications WHERE mail_state IS NOT NULL`);
  return anyUnsent;
};

import sql from 'sql-template-tag';

const noticeColumns = sql`
  id, kind, appointment_id, psychologist_id, starts_at, previous_starts_at, own_action, read,
  created_at`;

/** Skips anyone who has been erased. What people did themselves starts out as read. */
export const insertNotices = (db, notices, now) =>
  db.many(sql`
    INSERT INTO notifications (user_id, kind, appointment_id, psychologist_id, starts_at,
      previous_starts_at, own_action, read, created_at)
    SELECT "userId", kind, "appointmentId", "psychologistId", "startsAt", "previousStartsAt",
      "ownAction" IS TRUE, "ownAction" IS TRUE, ${now}
    FROM json_to_recordset(${JSON.stringify(notices)}) AS notice (
      "userId" uuid, kind text, "appointmentId" uuid, "psychologistId" uuid,
      "startsAt" timestamptz, "previousStartsAt" timestamptz, "ownAction" boolean
    )
    WHERE EXISTS (SELECT FROM users WHERE id = "userId" FOR KEY SHARE)
    RETURNING user_id, ${noticeColumns}`);

/** Newest first; all of them when there is no limit. */
export const findNotices = (db, userId, { before = Number.MAX_SAFE_INTEGER, limit = null } = {}) =>
  db.many(sql`
    SELECT position, ${noticeColumns} FROM notifications
    WHERE user_id = ${userId} AND position < ${before}
    ORDER BY position DESC LIMIT ${limit}`);

export const markReadThrough = (db, userId, noticeId) =>
  db.one(sql`
    WITH newest AS (
      SELECT position FROM notifications WHERE id = ${noticeId} AND user_id = ${userId}
    ), marked AS (
      UPDATE notifications SET read = true FROM newest
      WHERE user_id = ${userId} AND notifications.position <= newest.position AND NOT read
    )
    SELECT position FROM newest`);

export const deleteNoticesBefore = (db, instant, limit) =>
  db.run(sql`
    DELETE FROM notifications WHERE id = ANY (ARRAY(
      SELECT id FROM notifications WHERE created_at < ${instant}
      ORDER BY created_at LIMIT ${limit} FOR UPDATE SKIP LOCKED
    ))`);

import sql, { empty } from 'sql-template-tag';

const requestColumns = sql`
  deletion_requests.id, user_id, requested_at, due_at, completed_at,
  CASE WHEN completed_at IS NULL THEN 'open' ELSE 'done' END AS status`;

/** Gives the user's earlier request, unchanged, if there is one. */
export const ensureRequest = (tx, { userId, requestedAt, dueAt }) =>
  tx.one(sql`
    INSERT INTO deletion_requests (user_id, requested_at, due_at)
    VALUES (${userId}, ${requestedAt}, ${dueAt})
    ON CONFLICT (user_id) DO UPDATE SET due_at = deletion_requests.due_at
    RETURNING ${requestColumns}`);

export const deleteOpenRequest = (tx, userId) =>
  tx.run(sql`DELETE FROM deletion_requests WHERE user_id = ${userId} AND completed_at IS NULL`);

export const setDeletionRequestedAt = (tx, userId, requestedAt) =>
  tx.run(sql`UPDATE users SET deletion_requested_at = ${requestedAt} WHERE id = ${userId}`);

export const lockRequest = (tx, id) =>
  tx.one(sql`SELECT ${requestColumns} FROM deletion_requests WHERE id = ${id} FOR UPDATE`);

export const markCompleted = (tx, id, now) =>
  tx.one(sql`
    UPDATE deletion_requests SET completed_at = ${now} WHERE id = ${id}
    RETURNING ${requestColumns}`);

export const findRequestOf = (db, userId) =>
  db.one(sql`SELECT ${requestColumns} FROM deletion_requests WHERE user_id = ${userId}`);

export const findOpenRequests = (db, { after, limit }) =>
  db.many(sql`
    SELECT ${requestColumns}, display_name, email, role
    FROM deletion_requests
    JOIN users ON users.id = user_id
    JOIN accounts ON accounts.id = user_id
    WHERE completed_at IS NULL
      ${after ? sql`AND (requested_at, deletion_requests.id) > (${after[0]}, ${after[1]})` : empty}
    ORDER BY requested_at, deletion_requests.id
    LIMIT ${limit}`);

/** Marks the open requests that have reached one of `warningDays` since they were last marked. */
export const markNewlyUrgent = (tx, warningDays, now) =>
  tx.run(sql`
    UPDATE deletion_requests SET reviewers_warned_at = ${now}
    FROM unnest(${warningDays}::integer[]) AS days
    WHERE completed_at IS NULL
      AND due_at - days * interval '24 hours' <= ${now}
      AND due_at - days * interval '24 hours' > coalesce(reviewers_warned_at, '-infinity')`);

export const summarizeOpenRequests = db =>
  db.one(sql`
    SELECT count(*), min(due_at) AS first_due_at FROM deletion_requests WHERE completed_at IS NULL`);

export const findReviewers = db => db.many(sql`SELECT id FROM users WHERE role = 'reviewer'`);

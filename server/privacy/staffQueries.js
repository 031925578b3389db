import sql from 'sql-template-tag';

export const insertStaffAction = (tx, { reviewerId, action, subjectId, actedAt }) =>
  tx.send(sql`
    INSERT INTO staff_actions (reviewer_id, action, subject_id, acted_at)
    VALUES (${reviewerId}, ${action}, ${subjectId}, ${actedAt})`);

export const findStaffActions = (db, { before = Number.MAX_SAFE_INTEGER, limit }) =>
  db.many(sql`
    SELECT actions.id::text, actions.action, actions.acted_at, actions.reviewer_id,
      reviewers.display_name AS reviewer_name, actions.subject_id,
      coalesce(subjects.display_name, content_items.title) AS subject_name
    FROM staff_actions actions
    LEFT JOIN users reviewers ON reviewers.id = actions.reviewer_id
    LEFT JOIN users subjects ON subjects.id = actions.subject_id
    LEFT JOIN content_items ON content_items.id = actions.subject_id
    WHERE actions.id < ${before}
    ORDER BY actions.id DESC
    LIMIT ${limit}`);

export const findStaffActionsInvolving = (db, userId) =>
  db.many(sql`
    SELECT action, acted_at FROM staff_actions
    WHERE subject_id = ${userId} OR reviewer_id = ${userId}
    ORDER BY id`);

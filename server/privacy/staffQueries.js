import sql from 'sql-template-tag';

export const insertStaffAction = (tx, { reviewerId, action, subjectId, actedAt }) =>
  tx.run(sql`
    INSERT INTO staff_actions (reviewer_id, action, subject_id, acted_at)
    VALUES (${reviewerId}, ${action}, ${subjectId}, ${actedAt})`);

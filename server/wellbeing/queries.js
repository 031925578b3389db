import sql from 'sql-template-tag';

const monthOf = date => `${date.slice(0, 7)}-01`;

/** Newest first. Every bound is optional. */
export const findMoodMonths = (db, userId, { from, to, before, limit } = {}) =>
  db.many(sql`
    SELECT month, sealed_entries FROM mood_months
    WHERE user_id = ${userId} AND sealed_entries IS NOT NULL
      AND month BETWEEN ${from ? monthOf(from) : '-infinity'} AND ${to ?? 'infinity'}
      AND month < ${before ?? 'infinity'}
    ORDER BY month DESC
    LIMIT ${limit}`);

/** The month that holds the date, which is made if there is none. */
export const lockMoodMonth = (tx, userId, date) =>
  tx.one(sql`
    INSERT INTO mood_months (user_id, month) VALUES (${userId}, ${monthOf(date)})
    ON CONFLICT (user_id, month) DO UPDATE SET month = excluded.month
    RETURNING month, sealed_entries, sealed_trails`);

export const updateMoodMonth = (tx, userId, { month, sealedEntries, sealedTrails }) =>
  tx.run(sql`
    UPDATE mood_months SET sealed_entries = ${sealedEntries}, sealed_trails = ${sealedTrails}
    WHERE user_id = ${userId} AND month = ${month}`);

const resultColumns = sql`id, user_id, taken_at, arrival, sealed_outcome`;

/** Newest first. Every bound is optional; `before` is a result's `[takenAt, arrival]`. */
export const findResults = (db, userId, { since, until, before = ['infinity', 0], limit } = {}) =>
  db.many(sql`
    SELECT ${resultColumns} FROM assessment_results
    WHERE user_id = ${userId}
      AND taken_at >= ${since ?? '-infinity'} AND taken_at < ${until ?? 'infinity'}
      AND (taken_at, arrival) < (${before[0]}, ${before[1]})
    ORDER BY taken_at DESC, arrival DESC
    LIMIT ${limit}`);

export const findResult = (db, userId, id) =>
  db.one(sql`
    SELECT ${resultColumns} FROM assessment_results WHERE user_id = ${userId} AND id = ${id}`);

export const upsertResult = (db, { id, userId, takenAt, sealedOutcome }) =>
  db.one(sql`
    INSERT INTO assessment_results (user_id, id, taken_at, sealed_outcome)
    VALUES (${userId}, ${id}, ${takenAt}, ${sealedOutcome})
    ON CONFLICT (user_id, id) DO UPDATE SET sealed_outcome = excluded.sealed_outcome
    RETURNING ${resultColumns}`);

export const deleteResult = (db, userId, id) =>
  db.run(sql`DELETE FROM assessment_results WHERE user_id = ${userId} AND id = ${id}`);

export const findSafetyPlan = (db, userId) =>
  db.one(sql`SELECT sealed_plan, updated_at FROM safety_plans WHERE user_id = ${userId}`);

export const upsertSafetyPlan = (db, { userId, sealedPlan, updatedAt }) =>
  db.run(sql`
    INSERT INTO safety_plans (user_id, sealed_plan, updated_at)
    VALUES (${userId}, ${sealedPlan}, ${updatedAt})
    ON CONFLICT (user_id)
    DO UPDATE SET sealed_plan = excluded.sealed_plan, updated_at = excluded.updated_at`);

export const deleteSafetyPlan = (db, userId) =>
  db.run(sql`DELETE FROM safety_plans WHERE user_id = ${userId}`);

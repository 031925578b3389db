import sql from 'sql-template-tag';

/**
 * Queues one of a feature's `tasks` in the caller's transaction. A failed job is retried with
 * growing pauses. The payload is stored as it is, so it holds ids, never personal data. Its
 * `userId` labels the job, so that erasure can find it.
 */
export const enqueue = (tx, task, payload) =>
  tx.send(sql`SELECT FROM graphile_worker.add_job(${task}, ${JSON.stringify(payload)}::json,
    flags => ${payload.userId ? [payload.userId] : null}::text[])`);

/** Left to itself, the queue keeps the jobs of a process that died locked for four hours. */
export const unlockAbandonedJobs = db =>
  db.run(sql`
    SELECT FROM graphile_worker.force_unlock_workers(ARRAY(
      SELECT locked_by FROM graphile_worker.jobs WHERE locked_at < now() - interval '10 minutes'
    ))`);

/** A job with no tries left stays a week for the operator to see. A sweep is redone by the next. */
export const deleteSpentJobs = db =>
  db.run(sql`
    SELECT FROM graphile_worker.complete_jobs(ARRAY(
      SELECT id FROM graphile_worker.jobs
      WHERE attempts >= max_attempts AND locked_at IS NULL
        AND (task_identifier = 'sweep' OR run_at < now() - interval '7 days')
    ))`);

/** Jobs that have failed or are overdue, by task and cause. */
export const summarizeStuckJobs = db =>
  db.many(sql`
    SELECT task_identifier AS work, count(*), min(created_at) AS since,
      coalesce(last_error, 'overdue') AS cause, attempts < max_attempts AS retrying
    FROM graphile_worker.jobs
    WHERE last_error IS NOT NULL OR run_at < now() - interval '5 minutes'
    GROUP BY work, cause, retrying
    ORDER BY since`);

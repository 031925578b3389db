import sql from 'sql-template-tag';

/**
 * Queues one of a feature's `tasks` in the caller's transaction. A failed job is retried with
 * growing pauses. The payload is stored as it is, so it holds ids, never personal data. Its
 * `userId` labels the job, so that erasure can find it.
 */
export const enqueue = (tx, task, payload) =>
  tx.run(sql`SELECT FROM graphile_worker.add_job(${task}, ${JSON.stringify(payload)}::json,
    flags => ${payload.userId ? [payload.userId] : null}::text[])`);

import sql from 'sql-template-tag';
import { belongsTo } from '../appointments/sides.js';

/** Two people who met share rows, which erasing both at once would lock in opposite orders. */
export const awaitOtherErasures = tx =>
  tx.run(sql`SELECT pg_advisory_xact_lock(hashtext('erasure'))`);

/** A psychologist's reason was written to this client and may name them, so it goes too. */
export const clearClientText = (tx, clientId) =>
  tx.run(sql`
    UPDATE appointments
    SET sealed_client_note = NULL, sealed_cancel_reason = NULL, idempotency_key = NULL
    WHERE client_id = ${clientId}`);

export const clearPsychologistText = (tx, psychologistId) =>
  tx.run(sql`
    UPDATE appointments SET sealed_cancel_reason = NULL
    WHERE psychologist_id = ${psychologistId} AND status = 'cancelled_psychologist'`);

/** Their writers lock the row and then the user, so leaving them to the cascade can deadlock. */
export const deleteContendedRows = (tx, userId) =>
  tx.run(sql`
    WITH waits AS (DELETE FROM waitlist WHERE client_id = ${userId})
    DELETE FROM mood_months WHERE user_id = ${userId}`);

/** Takes every personal row with it, by cascade. */
export const deleteAccount = (tx, id) => tx.run(sql`DELETE FROM accounts WHERE id = ${id}`);

export const deleteSessionsOfNobody = (tx, user) =>
  tx.run(sql`
    DELETE FROM appointments
    WHERE ${belongsTo(user)}
      AND NOT EXISTS (SELECT FROM users WHERE users.id IN (client_id, psychologist_id))`);

export const dropQueuedJobs = (tx, userId) =>
  tx.run(sql`
    SELECT FROM graphile_worker.complete_jobs(
      ARRAY(SELECT id FROM graphile_worker.jobs WHERE flags ? ${userId}))`);

/** A key is the limit's name, a colon, and the digest of whom it counts. */
export const deleteRateLimits = (tx, digests) =>
  tx.run(sql`DELETE FROM rate_limits WHERE split_part(key, ':', 2) = ANY (${digests})`);

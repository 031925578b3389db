import sql from 'sql-template-tag';
import { isExistingClient } from './calendarQueries.js';

export const addToWaitlist = (db, { clientId, psychologistId }) =>
  db.run(sql`
    INSERT INTO waitlist (psychologist_id, client_id) VALUES (${psychologistId}, ${clientId})
    ON CONFLICT DO NOTHING`);

export const removeFromWaitlist = (db, { clientId, psychologistId }) =>
  db.send(
    sql`DELETE FROM waitlist WHERE psychologist_id = ${psychologistId} AND client_id = ${clientId}`,
  );

/**
 * Marks and gives the waiting clients of the chosen kinds who were not told since `quietSince`,
 * except those whose own session was just given up.
 */
export const claimWaitingClients = (
  tx,
  psychologistId,
  { existing, newcomers, quietSince, freedSessionIds, now },
) =>
  tx.many(sql`
    UPDATE waitlist SET notified_at = ${now}
    WHERE psychologist_id = ${psychologistId} AND (notified_at IS NULL OR notified_at <= ${quietSince})
      AND client_id NOT IN (SELECT client_id FROM appointments WHERE id = ANY (${freedSessionIds}))
      AND CASE WHEN ${isExistingClient(sql`waitlist.client_id`, psychologistId)}
        THEN ${existing}::boolean ELSE ${newcomers}::boolean END
    RETURNING client_id`);

export const listWaitlistsOf = (db, clientId) =>
  db.many(sql`SELECT psychologist_id, notified_at FROM waitlist WHERE client_id = ${clientId}`);

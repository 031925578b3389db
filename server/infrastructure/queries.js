import sql from 'sql-template-tag';

/** The limit is kept on our side, since a database that has gone silent enforces none. */
export const ping = db => db.pool.query({ text: 'SELECT 1', query_timeout: 5000 });

export const insertKeyProof = (db, sealedProof) =>
  db.run(
    sql`INSERT INTO data_key_proof (sealed_proof) VALUES (${sealedProof}) ON CONFLICT DO NOTHING`,
  );

export const findKeyProof = db => db.one(sql`SELECT sealed_proof FROM data_key_proof`);

export const deleteDeliveredMessages = db =>
  db.run(sql`DELETE FROM long_messages WHERE created_at < now() - interval '1 minute'`);

export const deleteExpiredRateLimits = db =>
  db.run(sql`DELETE FROM rate_limits WHERE expire < ${Date.now()}`);

export const deleteTimeOffBefore = (db, date) =>
  db.run(sql`
    WITH dates AS (DELETE FROM blocked_dates WHERE date < ${date})
    DELETE FROM time_off WHERE date < ${date}`);

export const summarizeUnsentMail = (db, madeBefore) =>
  db.one(sql`
    SELECT count(*), min(created_at) AS since FROM notifications
    WHERE mail_state IS NOT NULL AND (mail_state = 'failed' OR created_at < ${madeBefore})
    HAVING count(*) > 0`);

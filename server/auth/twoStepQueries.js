import sql from 'sql-template-tag';

export const findAuthenticator = (db, accountId) =>
  db.one(sql`
    SELECT account_id, sealed_secret, confirmed FROM authenticators
    WHERE account_id = ${accountId}`);

/** Replaces an unconfirmed authenticator. Gives 0 if there is a confirmed one. */
export const proposeAuthenticator = (db, accountId, sealedSecret) =>
  db.run(sql`
    INSERT INTO authenticators (account_id, sealed_secret) VALUES (${accountId}, ${sealedSecret})
    ON CONFLICT (account_id) DO UPDATE SET sealed_secret = excluded.sealed_secret
    WHERE NOT authenticators.confirmed`);

export const confirmAuthenticator = (db, { accountId, sealedSecret }) =>
  db.run(sql`
    UPDATE authenticators SET confirmed = true
    WHERE account_id = ${accountId} AND sealed_secret = ${sealedSecret} AND NOT confirmed`);

/** Gives 0 if two-step sign-in is off. */
export const lockAuthenticator = (tx, accountId) =>
  tx.run(sql`
    SELECT FROM authenticators WHERE account_id = ${accountId} AND confirmed FOR NO KEY UPDATE`);

/** Gives 0 if a code of this time step, or of a later one, was used before. */
export const spendTimeStep = (db, accountId, timeStep) =>
  db.run(sql`
    UPDATE authenticators SET used_time_step = ${timeStep}
    WHERE account_id = ${accountId} AND used_time_step < ${timeStep}`);

export const deleteAuthenticator = (db, accountId) =>
  db.run(sql`DELETE FROM authenticators WHERE account_id = ${accountId} AND confirmed`);

export const replaceRecoveryCodes = (db, accountId, digests) =>
  db.send(sql`
    WITH earlier AS (DELETE FROM recovery_codes WHERE account_id = ${accountId})
    INSERT INTO recovery_codes (account_id, digest) SELECT ${accountId}, unnest(${digests}::bytea[])`);

export const deleteRecoveryCode = (db, accountId, digest) =>
  db.run(sql`DELETE FROM recovery_codes WHERE account_id = ${accountId} AND digest = ${digest}`);

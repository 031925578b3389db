import sql from 'sql-template-tag';

const ACCESS_LIFE = sql`interval '15 minutes'`;
const REFRESH_LIFE = sql`interval '90 days'`;

export const insertDevice = (db, accountId, { system, browser }) =>
  db.one(sql`
    INSERT INTO devices (account_id, system, browser) VALUES (${accountId}, ${system}, ${browser})
    RETURNING id, listed_id`);

/** The caller's own device first, then the 99 most recently used. */
export const listDevices = (db, accountId, currentId = null) =>
  db.many(sql`
    SELECT listed_id AS id, system, browser, signed_in_at, last_seen_at,
      id IS NOT DISTINCT FROM ${currentId} AS current
    FROM devices WHERE account_id = ${accountId}
    ORDER BY current DESC, last_seen_at DESC
    LIMIT 100`);

export const findListedDevice = (db, accountId, listedId) =>
  db.one(sql`
    SELECT id AS device_id, account_id FROM devices
    WHERE account_id = ${accountId} AND listed_id = ${listedId}`);

export const lockDevice = (tx, id) =>
  tx.one(sql`SELECT id AS device_id, account_id FROM devices WHERE id = ${id} FOR UPDATE`);

export const markDeviceSeen = (db, id, generation) =>
  db.send(sql`
    UPDATE devices SET used_generation = ${generation}, last_seen_at = now() WHERE id = ${id}`);

export const deleteDevice = (db, accountId, id) =>
  db.run(sql`DELETE FROM devices WHERE id = ${id} AND account_id = ${accountId}`);

export const deleteDevices = (db, accountId, exceptId) =>
  db.many(sql`
    WITH lapsed AS (DELETE FROM lapsed_tokens WHERE account_id = ${accountId})
    DELETE FROM devices WHERE account_id = ${accountId} AND id IS DISTINCT FROM ${exceptId}
    RETURNING id`);

export const insertTokens = (db, deviceId, { accessDigest, refreshDigest, generation }) =>
  db.send(sql`
    WITH access AS (
      INSERT INTO access_tokens (digest, device_id, expires_at)
      VALUES (${accessDigest}, ${deviceId}, now() + ${ACCESS_LIFE})
    )
    INSERT INTO refresh_tokens (digest, device_id, generation, expires_at)
    VALUES (${refreshDigest}, ${deviceId}, ${generation}, now() + ${REFRESH_LIFE})
    ON CONFLICT DO NOTHING`);

/** Finds a refresh token and locks its device. */
export const lockRefreshToken = (tx, digest) =>
  tx.one(sql`
    SELECT device_id, account_id, generation, generation < used_generation AS spent,
      expires_at <= now() AS expired
    FROM refresh_tokens JOIN devices ON devices.id = device_id
    WHERE digest = ${digest}
    FOR NO KEY UPDATE OF devices`);

export const findLapsedToken = (db, digest) =>
  db.one(sql`SELECT true AS expired FROM lapsed_tokens WHERE digest = ${digest}`);

/** Keeps refresh tokens that are not spent, since a device may still hold one. */
export const deleteExpiredTokens = db =>
  db.run(sql`
    WITH access AS (DELETE FROM access_tokens WHERE expires_at <= now())
    DELETE FROM refresh_tokens USING devices
    WHERE devices.id = device_id AND expires_at <= now() AND generation < used_generation`);

export const deleteLapsedDevices = db =>
  db.many(sql`
    WITH lapsed AS (
      DELETE FROM devices WHERE last_seen_at <= now() - ${REFRESH_LIFE}
      RETURNING id, account_id, used_generation
    ), remembered AS (
      INSERT INTO lapsed_tokens (digest, account_id)
      SELECT digest, account_id FROM refresh_tokens JOIN lapsed ON lapsed.id = device_id
      WHERE generation >= used_generation
    )
    SELECT id FROM lapsed`);

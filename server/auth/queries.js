import sql from 'sql-template-tag';

const userColumns = sql`
  accounts.id, accounts.email, users.role, users.display_name, users.birth_date, users.time_zone,
  users.language, users.reminders_enabled, users.consented_at, users.created_at,
  users.deletion_requested_at`;

export const findUser = (db, id) =>
  db.one(sql`SELECT ${userColumns} FROM accounts JOIN users USING (id) WHERE id = ${id}`);

export const findCaller = (db, digest) =>
  db.one(sql`
    SELECT devices.id AS device_id, ${userColumns}
    FROM access_tokens
    JOIN devices ON devices.id = access_tokens.device_id
    JOIN accounts ON accounts.id = devices.account_id
    LEFT JOIN users ON users.id = accounts.id
    WHERE access_tokens.digest = ${digest} AND access_tokens.expires_at > now()`);

/** The id of the account with this address, which is made if there is none. */
export const ensureAccount = async (db, email) => {
  const { id } = await db.one(sql`
    WITH account AS (
      INSERT INTO accounts (id, email) VALUES (gen_random_uuid(), ${email})
      ON CONFLICT (email) DO UPDATE SET email = excluded.email
      RETURNING id
    ), identity AS (
      INSERT INTO identities SELECT id FROM account ON CONFLICT DO NOTHING
    )
    SELECT id FROM account`);
  return id;
};

export const insertUser = (db, user) =>
  db.run(sql`
    INSERT INTO users (id, role, display_name, birth_date, time_zone, language, consented_at, created_at)
    VALUES (${user.id}, ${user.role}, ${user.displayName}, ${user.birthDate}, ${user.timeZone},
      ${user.language}, ${user.consentedAt}, ${user.createdAt})
    ON CONFLICT DO NOTHING`);

export const insertDevice = (db, accountId) =>
  db.one(sql`INSERT INTO devices (account_id) VALUES (${accountId}) RETURNING id`);

export const insertTokens = (db, deviceId, { accessDigest, refreshDigest }) =>
  db.run(sql`
    WITH access AS (
      INSERT INTO access_tokens (digest, device_id, expires_at)
      VALUES (${accessDigest}, ${deviceId}, now() + interval '15 minutes')
    )
    INSERT INTO refresh_tokens (digest, device_id, expires_at)
    VALUES (${refreshDigest}, ${deviceId}, now() + interval '90 days')`);

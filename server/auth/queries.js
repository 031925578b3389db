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

export const lockUser = (tx, id) =>
  tx.one(sql`
    SELECT ${userColumns} FROM accounts JOIN users USING (id) WHERE id = ${id}
    FOR NO KEY UPDATE OF users`);

export const updateUser = (db, user) =>
  db.run(sql`
    UPDATE users
    SET display_name = ${user.displayName}, birth_date = ${user.birthDate},
      time_zone = ${user.timeZone}, language = ${user.language},
      reminders_enabled = ${user.remindersEnabled}
    WHERE id = ${user.id}`);

export const findAccount = (db, email) =>
  db.one(sql`SELECT id, password_hash FROM accounts WHERE email = ${email}`);

/** Keeps the password as it is until the transaction ends. Gives 0 if it has changed already. */
export const holdPassword = (tx, { id, passwordHash }) =>
  tx.run(sql`SELECT FROM accounts WHERE id = ${id} AND password_hash = ${passwordHash} FOR SHARE`);

export const updatePassword = (db, id, passwordHash) =>
  db.run(sql`UPDATE accounts SET password_hash = ${passwordHash} WHERE id = ${id}`);

export const updateEmail = (db, id, email) =>
  db.run(sql`UPDATE accounts SET email = ${email} WHERE id = ${id}`);

export const findSecurity = (db, id) =>
  db.one(sql`
    SELECT password_hash IS NOT NULL AS has_password,
      EXISTS (SELECT FROM authenticators WHERE account_id = id AND confirmed) AS two_step_on,
      (SELECT count(*) FROM recovery_codes WHERE account_id = id) AS recovery_codes_left
    FROM accounts WHERE id = ${id}`);

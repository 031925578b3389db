import sql from 'sql-template-tag';

const settingColumns = sql`reminders_enabled, remind_day_before, remind_hour_before, mail_enabled`;
const tokenColumns = sql`id, user_id, token, platform, updated_at`;

export const findSettings = (db, userId) =>
  db.one(sql`SELECT ${settingColumns} FROM users WHERE id = ${userId}`);

export const updateSettings = (db, userId, changes) =>
  db.one(sql`
    UPDATE users SET
      reminders_enabled = coalesce(${changes.remindersEnabled}, reminders_enabled),
      remind_day_before = coalesce(${changes.remindDayBefore}, remind_day_before),
      remind_hour_before = coalesce(${changes.remindHourBefore}, remind_hour_before),
      mail_enabled = coalesce(${changes.mailEnabled}, mail_enabled)
    WHERE id = ${userId}
    RETURNING ${settingColumns}`);

export const saveDeviceToken = (db, account, { token, platform }, now) =>
  db.one(sql`
    INSERT INTO device_tokens (device_id, user_id, token, platform, updated_at)
    VALUES (${account.deviceId}, ${account.id}, ${token}, ${platform}, ${now})
    ON CONFLICT (device_id) DO UPDATE SET
      token = excluded.token, platform = excluded.platform, updated_at = excluded.updated_at
    RETURNING ${tokenColumns}`);

export const findDeviceTokens = (db, userId) =>
  db.many(sql`SELECT ${tokenColumns} FROM device_tokens WHERE user_id = ${userId}`);

import sql from 'sql-template-tag';

export const deleteDevices = (db, accountId, exceptId) =>
  db.many(sql`
    DELETE FROM devices WHERE account_id = ${accountId} AND id IS DISTINCT FROM ${exceptId}
    RETURNING id`);

export const listDevices = (db, accountId) =>
  db.many(sql`SELECT id, signed_in_at FROM devices WHERE account_id = ${accountId}`);

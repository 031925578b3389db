import sql from 'sql-template-tag';

/** Gives the new file's id. */
export const insertFile = async (tx, ownerId, { purpose, mediaType, bytes }) => {
  const { id } = await tx.one(sql`
    INSERT INTO files (owner_id, purpose, media_type, bytes)
    VALUES (${ownerId}, ${purpose}, ${mediaType}, ${bytes})
    RETURNING id`);
  return id;
};

export const findFile = (db, id, purpose) =>
  db.one(sql`
    SELECT owner_id, media_type, bytes FROM files WHERE id = ${id} AND purpose = ${purpose}`);

export const listFilesOf = (db, ownerId) =>
  db.many(sql`
    SELECT id, purpose, media_type, bytes FROM files WHERE owner_id = ${ownerId} ORDER BY purpose`);

export const deleteUnusedFiles = (tx, ownerId) =>
  tx.send(sql`
    DELETE FROM files
    WHERE owner_id = ${ownerId} AND NOT EXISTS (
      SELECT FROM psychologists
      WHERE user_id = owner_id AND files.id IN (photo_id, credential_id, revised_credential_id)
    )`);

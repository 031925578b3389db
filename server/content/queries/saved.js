import sql from 'sql-template-tag';
import { andNewestPage, CARD } from './fragments.js';

/** Null unless the item is published. Saving again keeps the first time. */
export const insertSaved = (db, { userId, contentId, savedAt }) =>
  db.one(sql`
    INSERT INTO saved_content (user_id, content_id, saved_at)
    SELECT ${userId}, id, ${savedAt} FROM published_content WHERE id = ${contentId} FOR KEY SHARE
    ON CONFLICT (user_id, content_id) DO UPDATE SET saved_at = saved_content.saved_at
    RETURNING user_id, content_id, saved_at`);

export const deleteSaved = (db, userId, contentId) =>
  db.run(sql`DELETE FROM saved_content WHERE user_id = ${userId} AND content_id = ${contentId}`);

export const listSavedCards = (db, userId, after) =>
  db.many(sql`
    SELECT ${CARD}, content_id, saved_at
    FROM saved_content JOIN published_content ON id = content_id
    WHERE user_id = ${userId}
    ${andNewestPage(sql`saved_at`, sql`content_id`, after)}`);

/** The title is null for an item that has been unpublished since. */
export const listEverSaved = (db, userId) =>
  db.many(sql`
    SELECT content_id, title, saved_at
    FROM saved_content LEFT JOIN published_content ON id = content_id
    WHERE user_id = ${userId} ORDER BY saved_at, content_id`);

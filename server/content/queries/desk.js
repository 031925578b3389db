import { readingMinutes } from '@alento/domain/content.js';
import sql, { empty } from 'sql-template-tag';
import { andMatching, andNewestPage, CARD, ITEM, searchWordsOf } from './fragments.js';

const HAS_STATUS = { draft: sql`published_at IS NULL`, published: sql`published_at IS NOT NULL` };

export const listItems = (db, { status, language, after, ...filters }) =>
  db.many(sql`
    SELECT ${CARD}, updated_at FROM content_items
    WHERE ${HAS_STATUS[status] ?? sql`true`}
    ${language ? sql`AND language = ${language}` : empty} ${andMatching(filters)}
    ${andNewestPage(sql`updated_at`, sql`id`, after)}`);

export const findItem = (db, id) => db.one(sql`SELECT ${ITEM} FROM content_items WHERE id = ${id}`);

export const lockItem = (tx, id) =>
  tx.one(sql`SELECT ${ITEM}, video_file FROM content_items WHERE id = ${id} FOR UPDATE`);

export const findVideo = (db, videoKey) =>
  db.one(sql`
    SELECT video_file FROM content_items WHERE video_key = ${videoKey} AND video_file IS NOT NULL`);

export const insertDraft = (db, { modelWritten = false, ...draft }, now) =>
  db.one(sql`
    INSERT INTO content_items (type, language, topics, title, summary, search_words, body,
      reading_minutes, model_written, updated_at)
    VALUES (${draft.type}, ${draft.language}, ${draft.topics}, ${draft.title}, ${draft.summary},
      ${searchWordsOf(draft)}, ${draft.body}, ${readingMinutes(draft.body)}, ${modelWritten}, ${now})
    RETURNING ${ITEM}`);

const revise = (tx, id, now, assignments) =>
  tx.one(sql`
    UPDATE content_items SET ${assignments}, revision = revision + 1, updated_at = ${now}
    WHERE id = ${id} RETURNING ${ITEM}`);

export const updateText = (tx, id, draft, now) =>
  revise(
    tx,
    id,
    now,
    sql`language = ${draft.language}, topics = ${draft.topics}, title = ${draft.title},
      summary = ${draft.summary}, search_words = ${searchWordsOf(draft)}, body = ${draft.body},
      reading_minutes = ${readingMinutes(draft.body)}`,
  );

export const updateVideo = (tx, id, { videoFile, durationSec = null }, now) =>
  revise(
    tx,
    id,
    now,
    sql`video_file = ${videoFile}, duration_sec = ${durationSec}, video_key = DEFAULT`,
  );

export const markPublished = (tx, id, now) => revise(tx, id, now, sql`published_at = ${now}`);

/** The new key ends the video address that clients were given. */
export const markDraft = (tx, id, now) =>
  revise(tx, id, now, sql`published_at = NULL, video_key = DEFAULT`);

export const deleteItem = (tx, id) => tx.run(sql`DELETE FROM content_items WHERE id = ${id}`);

/** True for the one caller, ever, that gets to deliver this starter item. */
export const claimStarterItem = async (tx, name) =>
  (await tx.run(
    sql`INSERT INTO delivered_starter_items VALUES (${name}) ON CONFLICT DO NOTHING`,
  )) === 1;

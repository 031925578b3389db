import { TOPICS } from '@alento/domain/vocabulary.js';
import sql from 'sql-template-tag';
import { andMatching, andNewestPage, CARD, ITEM } from './fragments.js';

const listPublished = (db, languageRule, filters, after) =>
  db.many(sql`
    SELECT ${CARD} FROM published_content
    WHERE ${languageRule} ${andMatching(filters)}
    ${andNewestPage(sql`published_at`, sql`id`, after)}`);

export const listInLanguage = (db, language, filters, after) =>
  listPublished(db, sql`language = ${language}`, filters, after);

export const listInOtherLanguages = (db, language, filters, after) =>
  listPublished(db, sql`language <> ${language}`, filters, after);

export const listNewestOfEachTopic = (db, language) =>
  db.many(sql`
    SELECT DISTINCT ON (published_at, id) newest.*
    FROM unnest(${TOPICS}::text[]) AS topic, LATERAL (
      SELECT ${CARD} FROM published_content
      WHERE language = ${language} AND topic = ANY (topics)
      ORDER BY published_at DESC, id DESC LIMIT 3
    ) AS newest
    ORDER BY published_at DESC, id DESC`);

export const findPublishedItem = (db, id) =>
  db.one(sql`SELECT ${ITEM} FROM published_content WHERE id = ${id}`);

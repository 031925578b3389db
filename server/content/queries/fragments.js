import { foldText } from '@alento/domain/text.js';
import sql, { empty } from 'sql-template-tag';
import { PAGE_LIMIT } from '../../http/paging.js';

export const CARD = sql`
  id, type, language, title, summary, reading_minutes, duration_sec, model_written,
  revision, published_at, to_json(topics) AS topics,
  CASE WHEN published_at IS NULL THEN 'draft' ELSE 'published' END AS status,
  CASE WHEN video_file IS NOT NULL THEN '/videos/' || video_key END AS video_url`;

export const ITEM = sql`${CARD}, body`;

// Letters and digits only, so that nothing typed can act as a search operator.
const wordsOf = text => foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];

export const searchWordsOf = ({ title, summary }) =>
  sql`array_to_tsvector(${wordsOf(`${title} ${summary}`)}::text[])`;

const everyPrefix = typed =>
  wordsOf(typed)
    .map(word => `${word}:*`)
    .join(' & ');

/** Continues a WHERE clause with the filters that are set. */
export const andMatching = ({ topic, type, q }) => sql`
  ${topic ? sql`AND ${topic} = ANY (topics)` : empty}
  ${type ? sql`AND type = ${type}` : empty}
  ${q ? sql`AND search_words @@ ${everyPrefix(q)}::tsquery` : empty}`;

/** Ends a WHERE clause: the page that follows `after`, an `[instant, id]`, by these two columns. */
export const andNewestPage = (instantColumn, idColumn, after) => sql`
  ${after ? sql`AND (${instantColumn}, ${idColumn}) < (${after[0]}, ${after[1]})` : empty}
  ORDER BY ${instantColumn} DESC, ${idColumn} DESC
  LIMIT ${PAGE_LIMIT}`;

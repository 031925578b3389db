import sql, { join } from 'sql-template-tag';
import { PAGE_LIMIT } from '../http/paging.js';

const isListed = sql`status = 'approved' AND NOT leaving`;

// pg reads JSON much faster than it reads an array.
const cardColumns = sql`
  user_id AS id, listed_name AS display_name, photo_id, approach, price_cents, session_minutes,
  to_json(specialties) AS specialties, to_json(languages) AS languages, accepting_new_clients,
  CASE WHEN accepting_new_clients THEN next_free_at END AS next_free_at`;

const CONDITIONS = {
  q: words => sql`profile_words @@ search_query(${words})`,
  specialty: anyOf => sql`specialties && ${anyOf}`,
  approach: approach => sql`approach = ${approach}`,
  language: language => sql`languages @> ${[language]}`,
  minPriceCents: cents => sql`price_cents >= ${cents}`,
  maxPriceCents: cents => sql`price_cents <= ${cents}`,
  freeBy: instant => sql`find_order <= ${instant}`,
  after: ([order, id]) => sql`(find_order, user_id) > (${order}, ${id})`,
};

export const listCards = (db, filters, now) => {
  const conditions = Object.entries(filters)
    .filter(([, value]) => value !== undefined && value !== '')
    .map(([name, value]) => CONDITIONS[name](value));
  return db.many(
    sql`
      SELECT ${cardColumns}, next_free_stale_at <= ${now} AS stale
      FROM psychologists
      WHERE ${join([isListed, ...conditions], ' AND ')}
      ORDER BY find_order, user_id
      LIMIT ${PAGE_LIMIT}`,
    // A common word is best found by walking the list and a rare one through its index, so no
    // one plan suits every search.
    { prepared: conditions.length === 0 },
  );
};

/** A list of one, or of none. */
export const listProfile = (db, id, now) =>
  db.many(sql`
    SELECT ${cardColumns}, bio, registration_number, approved_at,
      next_free_stale_at <= ${now} AS stale
    FROM psychologists
    WHERE user_id = ${id} AND ${isListed}`);

import sql from 'sql-template-tag';

// Moving a session makes a new appointment, yet a calendar must see one event that changed. So an
// event is named after the first appointment of the chain, and counts the moves since.
export const moveHistory = sql`
  LEFT JOIN LATERAL (
    WITH RECURSIVE chain (id, earlier_id, moves) AS (
      SELECT appointments.id, appointments.rescheduled_from_id, 0
      UNION ALL
      SELECT earlier.id, earlier.rescheduled_from_id, chain.moves + 1
      FROM chain JOIN appointments AS earlier ON earlier.id = chain.earlier_id
    )
    SELECT id AS first_id, moves FROM chain WHERE earlier_id IS NULL
  ) AS history ON true`;

const entriesOf = userId => sql`
  SELECT history.first_id, history.moves, starts_at, ends_at, updated_at AS changed_at,
    status IN ('cancelled_client', 'cancelled_psychologist') AS cancelled
  FROM appointments ${moveHistory}
  WHERE (client_id = ${userId} OR psychologist_id = ${userId})
    AND NOT EXISTS (
      SELECT FROM appointments AS later WHERE later.rescheduled_from_id = appointments.id
    )`;

export const findCalendarEntry = (db, userId, appointmentId) =>
  db.one(sql`${entriesOf(userId)} AND appointments.id = ${appointmentId}`);

export const findCalendarEntries = (db, userId, since) =>
  db.many(sql`${entriesOf(userId)} AND starts_at >= ${since} ORDER BY starts_at`);

export const saveFeed = (db, userId, { digest, sealedSecret, createdAt }) =>
  db.run(sql`
    INSERT INTO calendar_feeds (user_id, digest, sealed_secret, created_at)
    VALUES (${userId}, ${digest}, ${sealedSecret}, ${createdAt})
    ON CONFLICT (user_id) DO UPDATE SET
      digest = excluded.digest, sealed_secret = excluded.sealed_secret,
      created_at = excluded.created_at`);

export const findFeed = (db, userId) =>
  db.one(sql`SELECT sealed_secret, created_at FROM calendar_feeds WHERE user_id = ${userId}`);

export const findFeedOwner = (db, digest) =>
  db.one(sql`
    SELECT users.id, users.language FROM calendar_feeds JOIN users ON users.id = user_id
    WHERE digest = ${digest}`);

export const deleteFeed = (db, userId) =>
  db.run(sql`DELETE FROM calendar_feeds WHERE user_id = ${userId}`);

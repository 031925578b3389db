import sql, { empty } from 'sql-template-tag';

const selectApplication = id => sql`
  SELECT user_id, listed_name AS display_name, photo_id, bio, specialties, approach, languages,
    price_cents, session_minutes, registration_number, credential_id, revised_registration_number,
    revised_credential_id, status, rejection_reason, suspension_reason, submitted_at, approved_at,
    application_version AS version,
    (SELECT email FROM accounts WHERE id = user_id),
    (SELECT media_type FROM files WHERE id = credential_id) AS credential_type,
    (SELECT media_type FROM files WHERE id = revised_credential_id) AS revised_credential_type
  FROM psychologists
  WHERE user_id = ${id}`;

export const findApplication = (db, id) => db.one(selectApplication(id));

export const lockApplication = (tx, id) => tx.one(sql`${selectApplication(id)} FOR NO KEY UPDATE`);

/** A first application has no row of its own to lock yet. */
export const lockApplicant = (tx, id) =>
  tx.run(sql`SELECT FROM users WHERE id = ${id} FOR NO KEY UPDATE`);

export const saveApplication = (tx, application) =>
  tx.send(sql`
    INSERT INTO psychologists (user_id, photo_id, bio, specialties, approach, languages, price_cents,
      registration_number, credential_id, revised_registration_number, revised_credential_id,
      status, rejection_reason, suspension_reason, submitted_at, approved_at)
    VALUES (${application.userId}, ${application.photoId}, ${application.bio},
      ${application.specialties}, ${application.approach}, ${application.languages},
      ${application.priceCents}, ${application.registrationNumber}, ${application.credentialId},
      ${application.revisedRegistrationNumber}, ${application.revisedCredentialId},
      ${application.status}, ${application.rejectionReason}, ${application.suspensionReason},
      ${application.submittedAt}, ${application.approvedAt})
    ON CONFLICT (user_id) DO UPDATE SET
      photo_id = excluded.photo_id, bio = excluded.bio, specialties = excluded.specialties,
      approach = excluded.approach, languages = excluded.languages,
      price_cents = excluded.price_cents, registration_number = excluded.registration_number,
      credential_id = excluded.credential_id,
      revised_registration_number = excluded.revised_registration_number,
      revised_credential_id = excluded.revised_credential_id, status = excluded.status,
      rejection_reason = excluded.rejection_reason, suspension_reason = excluded.suspension_reason,
      submitted_at = excluded.submitted_at, approved_at = excluded.approved_at,
      application_version = psychologists.application_version + 1`);

const isIn = queue =>
  queue === 'waiting'
    ? sql`(status = 'pending' OR revised_registration_number IS NOT NULL)`
    : sql`status = ${queue}`;

export const listQueue = (db, { queue, q, after }, limit) =>
  db.many(
    sql`
      SELECT user_id AS id, listed_name AS display_name, photo_id, status, submitted_at,
        coalesce(revised_registration_number, registration_number) AS registration_number,
        revised_registration_number IS NOT NULL AS has_revision
      FROM psychologists
      WHERE ${isIn(queue)}
        ${q ? sql`AND identity_words @@ search_query(${q})` : empty}
        ${after ? sql`AND (submitted_at, user_id) > (${after[0]}, ${after[1]})` : empty}
      ORDER BY submitted_at, user_id
      LIMIT ${limit}`,
    { prepared: false },
  );

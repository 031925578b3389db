import sql from 'sql-template-tag';

export const replaceCode = (db, { claimDigest, codeDigest }, { tries, minutes }) =>
  db.run(sql`
    INSERT INTO mailed_codes (claim_digest, code_digest, tries_left, expires_at)
    VALUES (${claimDigest}, ${codeDigest}, ${tries}, now() + make_interval(mins => ${minutes}))
    ON CONFLICT (claim_digest) DO UPDATE
    SET code_digest = excluded.code_digest, tries_left = excluded.tries_left,
      expires_at = excluded.expires_at`);

/** Compares and counts in one statement, so that guesses sent together get no extra tries. */
export const tryCode = (db, { claimDigest, codeDigest }) =>
  db.one(sql`
    UPDATE mailed_codes SET tries_left = tries_left - (code_digest <> ${codeDigest})::int
    WHERE claim_digest = ${claimDigest} AND tries_left > 0 AND expires_at > now()
    RETURNING code_digest = ${codeDigest} AS matches`);

export const deleteCode = (db, { claimDigest, codeDigest }) =>
  db.run(sql`
    DELETE FROM mailed_codes WHERE claim_digest = ${claimDigest} AND code_digest = ${codeDigest}`);

export const deleteClaim = (db, { claimDigest }) =>
  db.run(sql`DELETE FROM mailed_codes WHERE claim_digest = ${claimDigest}`);

export const deleteExpiredCodes = db =>
  db.run(sql`DELETE FROM mailed_codes WHERE expires_at <= now()`);

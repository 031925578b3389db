import { findKeyProof, insertKeyProof } from './queries.js';

/** Rejects any key but the first, since records sealed under two keys could never all be opened. */
export const checkDataKey = async ({ db, sealer }) => {
  await insertKeyProof(db, sealer.seal('Alento'));
  const { sealedProof } = await findKeyProof(db);
  try {
    sealer.open(sealedProof);
  } catch (cause) {
    throw new Error('DATA_KEY is not the key that sealed this database.', { cause });
  }
};

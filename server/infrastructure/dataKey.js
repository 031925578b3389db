import { findKeyProof, insertKeyProof } from './queries.js';

const WRONG_KEY =
  'DATA_KEY is not the key that sealed this database, so private records will not open. ' +
  'Stop this server and give it the original key.';

export const checkDataKey = async ({ db, sealer, log }) => {
  await insertKeyProof(db, sealer.seal('Alento'));
  const { sealedProof } = await findKeyProof(db);
  try {
    sealer.open(sealedProof);
  } catch {
    log.error(WRONG_KEY);
  }
};

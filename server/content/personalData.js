import { listEverSaved } from './queries/saved.js';

export const personalData = async ({ db }, user) => ({
  savedContent: await listEverSaved(db, user.id),
});

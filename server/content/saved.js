import { pageOf } from '../http/paging.js';
import { orNotFound } from './orNotFound.js';
import { deleteSaved, insertSaved, listSavedCards } from './queries/saved.js';

export const saveItem = async ({ db, clock }, client, contentId) =>
  orNotFound(await insertSaved(db, { userId: client.id, contentId, savedAt: clock.now() }));

export const unsaveItem = ({ db }, client, contentId) => deleteSaved(db, client.id, contentId);

export const listSaved = async ({ db }, client, { after }) =>
  pageOf(await listSavedCards(db, client.id, after), item => [item.savedAt, item.id]);

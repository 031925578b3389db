import { PAGE_SIZE, pageOf, wholeList } from '../http/paging.js';
import { orNotFound } from './orNotFound.js';
import {
  findPublishedItem,
  listInLanguage,
  listInOtherLanguages,
  listNewestOfEachTopic,
} from './queries/library.js';

const ownLanguageFirst = async (db, language, filters, after) => {
  const [lastLanguage, lastKey] = after ? [after[0], after.slice(1)] : [language];
  if (lastLanguage !== language) return listInOtherLanguages(db, language, filters, lastKey);
  const own = await listInLanguage(db, language, filters, lastKey);
  if (own.length > PAGE_SIZE) return own;
  return [...own, ...(await listInOtherLanguages(db, language, filters))];
};

/** Newest first in the reader's language, then newest first in the others. */
export const browseLibrary = async ({ db }, reader, { after, ...filters }) =>
  pageOf(await ownLanguageFirst(db, reader.language, filters, after), item => [
    item.language,
    item.publishedAt,
    item.id,
  ]);

/** The same for every reader of a language: each device picks its recommendations from these. */
export const listHighlights = async ({ db }, { language }) => {
  const own = await listNewestOfEachTopic(db, language);
  return wholeList(own.length > 0 ? own : await listInOtherLanguages(db, language, {}));
};

export const readPublishedItem = async ({ db }, id) => orNotFound(await findPublishedItem(db, id));

import { moodEntrySchema } from '@alento/domain/schemas/mood.js';
import { useInfiniteQuery } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { watchSignIn } from '../../store/account.js';
import {
  dropUnsentMood,
  loadUnsentMood,
  noteMoodFailure,
  useUnsentMood,
} from '../../store/unsentMood.js';
import { api } from '../client.js';
import { reportStorageFailure } from '../errors.js';
import { keptOffline } from '../offlineCache.js';
import { pagesOf, replaceInPages } from '../pages.js';

const MOOD = ['mood'];

/** The entries that the server holds. The first page covers the last 90 days. */
export const useSavedMood = () =>
  useInfiniteQuery({ queryKey: MOOD, ...pagesOf('/mood', moodEntrySchema), ...keptOffline });

/** Gives the entry that the edit's date has on the server afterwards, or null. */
const sendEdit = async ({ deleted, ...edit }) => {
  if (deleted) return api.delete('/mood', edit).then(() => null);
  return api.put('/mood', edit, { answer: moodEntrySchema }).catch(error => {
    if (error.code === 'entry_deleted') return null;
    throw error;
  });
};

const sendQueue = async sameSignIn => {
  if (!sameSignIn()) return;
  await loadUnsentMood();
  for (const edit of useUnsentMood.getState().edits) {
    if (!sameSignIn()) return;
    const [{ value: entry, reason: failure }] = await Promise.allSettled([sendEdit(edit)]);
    if (!sameSignIn() || failure?.code === 'offline') return;
    if (failure) {
      noteMoodFailure(edit, failure);
    } else {
      // The list first, so that the entry is in one place or the other at every moment.
      await replaceInPages(MOOD, ({ date }) => date === edit.date, entry);
      await dropUnsentMood([edit]);
    }
  }
};

const inTurn = pLimit(1);

/** Sends every unsent edit, after any round under way. A refused one stays for the next round. */
export const sendUnsentMood = () => {
  inTurn(sendQueue, watchSignIn()).catch(reportStorageFailure);
};

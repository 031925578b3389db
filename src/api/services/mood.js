import { moodEntrySchema } from '@alento/domain/schemas/mood.js';
import { useInfiniteQuery } from '@tanstack/react-query';
import { watchHolder } from '../../store/holder.js';
import {
  dropUnsentMood,
  loadUnsentMood,
  noteMoodFailure,
  useUnsentMood,
} from '../../store/unsentMood.js';
import { api } from '../client.js';
import { keptOffline, reportStorageFailure } from '../offlineCache.js';
import { pagesOf } from '../queryClient.js';
import { replaceInPages } from './cachedPages.js';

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

const sendQueue = async sameHolder => {
  if (!sameHolder()) return;
  await loadUnsentMood();
  for (const edit of useUnsentMood.getState().edits) {
    if (!sameHolder()) return;
    const [{ value: entry, reason: failure }] = await Promise.allSettled([sendEdit(edit)]);
    if (!sameHolder() || failure?.code === 'offline') return;
    if (failure) {
      noteMoodFailure(edit, failure);
    } else {
      // The list first, so that the entry is in one place or the other at every moment.
      await replaceInPages(MOOD, ({ date }) => date === edit.date, entry);
      await dropUnsentMood([edit]);
    }
  }
};

let lastRound = Promise.resolve();

/** Sends every unsent edit, after any round under way. A refused one stays for the next round. */
export const sendUnsentMood = () => {
  const sameHolder = watchHolder();
  lastRound = lastRound.then(() => sendQueue(sameHolder)).catch(reportStorageFailure);
};

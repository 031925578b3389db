import { isFutureDate, newestFirst } from '@alento/domain/mood.js';
import { toIso, toMs } from '@alento/domain/time.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { ApiError, throwStorageFailure } from '../../api/errors.js';
import { sendUnsentMood, useSavedMood } from '../../api/services/mood.js';
import { now } from '../../store/clock.js';
import { useOffline } from '../../store/connection.js';
import { queueMoodEdit, useUnsentMood } from '../../store/unsentMood.js';
import { useFormat } from '../useFormat.js';

/**
 * The client's mood: what the server holds, under the edits that it does not have yet, which are
 * marked `unsent`. `save` and `remove` resolve as soon as the edit is safe on the device.
 */
export const useMood = () => {
  const { timeZone } = useFormat();
  const query = useSavedMood();
  const { loaded, edits } = useUnsentMood();

  const { latestByDate, entries } = useMemo(() => {
    const versions = [...(query.data ?? []), ...edits.map(edit => ({ ...edit, unsent: true }))];
    const latest = new Map(versions.map(version => [version.date, version]));
    const alive = [...latest.values()].filter(version => !version.deleted);
    return { latestByDate: latest, entries: newestFirst(alive) };
  }, [query.data, edits]);

  const change = async (date, fields) => {
    // An edit must outrank the version it replaces, even when this device's clock is behind.
    const replacedAt = toMs(latestByDate.get(date)?.editedAt ?? 0);
    const editedAt = toIso(Math.max(now(), replacedAt + 1));
    await queueMoodEdit({ ...fields, id: uuid(), date, editedAt, timeZone }).catch(
      throwStorageFailure,
    );
    sendUnsentMood();
  };

  return {
    // Unsent entries are worth showing even when the server's list has never loaded.
    query: { ...query, data: query.data || entries.length > 0 ? entries : undefined },
    entries,
    /** False until it is known, as far as it can be, which days have an entry. */
    ready: loaded && (query.data !== undefined || query.isFetched),
    entryOn: date => entries.find(entry => entry.date === date),
    save: async (date, { score, tags = [], note }) => {
      if (isFutureDate(date, timeZone, now())) throw new ApiError({ code: 'future_date' });
      await change(date, { score, tags, note });
    },
    remove: date => change(date, { deleted: true }),
  };
};

export const useSavedMessage = () => {
  const { t } = useTranslation();
  return t(useOffline() ? 'wellbeing.mood.savedOffline' : 'wellbeing.mood.saved');
};

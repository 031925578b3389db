import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { capitalize, useFormat } from '../useFormat.js';

/** Gives `wordsOf(notice)`: its `{ title, body }` in the reader's language and zone. */
export const useNoticeWords = () => {
  const { t } = useTranslation();
  const format = useFormat();
  return useCallback(
    ({ kind, startsAt, previousStartsAt }) => {
      const times = {
        when: startsAt && format.instant(startsAt, 'short'),
        zone: startsAt && format.zone(startsAt),
        before: previousStartsAt && format.instant(previousStartsAt, 'short'),
      };
      return {
        title: t([`notifications.titles.${kind}`, 'notifications.titles.other']),
        body: capitalize(t([`notifications.bodies.${kind}`, 'notifications.bodies.other'], times)),
      };
    },
    [t, format],
  );
};

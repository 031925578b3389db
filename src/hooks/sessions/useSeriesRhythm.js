import { useTranslation } from 'react-i18next';
import { useFormat } from '../useFormat.js';

/** Gives a function that words a series as "Every week: Thursday at 10:00". */
export const useSeriesRhythm = () => {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ everyWeeks, nextStartsAt }) =>
    t('booking.series.rhythm', {
      every: t(`booking.series.every.${everyWeeks}`),
      weekday: format.dayOf(nextStartsAt, 'weekday'),
      time: format.time(nextStartsAt),
    });
};

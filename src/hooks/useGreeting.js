import { localTime } from '@alento/domain/time.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat.js';
import { useByClock } from './useNow.js';

const partOfDay = time => {
  if (time < '05:00' || time >= '18:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
};

export const useGreeting = () => {
  const { t } = useTranslation();
  const { timeZone } = useFormat();
  const part = useByClock(now => partOfDay(localTime(now, timeZone)));
  return t(`booking.greeting.${part}`);
};

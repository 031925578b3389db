import { formatPrice } from '@alento/domain/money.js';
import {
  deviceZone,
  formatDate,
  formatInstant,
  formatTime,
  formatZone,
  localDate,
} from '@alento/domain/time.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../store/account.js';
import { now } from '../store/clock.js';
import { useByClock } from './useNow.js';

/** Portuguese and Spanish write weekdays in lower case, which a line should not start with. */
export const capitalize = text => text.charAt(0).toUpperCase() + text.slice(1);

/** Dates, times and prices in the reader's language and the profile's zone. */
export const useFormat = () => {
  const { language } = useTranslation().i18n;
  const profileZone = useAccount(account => account.user?.timeZone);
  return useMemo(() => {
    const timeZone = profileZone ?? deviceZone();
    const time = instant => formatTime(instant, timeZone);
    return {
      timeZone,
      time,
      date: (date, style) => formatDate(date, language, style),
      dayOf: (instant, style) => formatDate(localDate(instant, timeZone), language, style),
      instant: (instant, style) => formatInstant(instant, timeZone, language, style),
      timeRange: ({ startsAt, endsAt }) => `${time(startsAt)} – ${time(endsAt)}`,
      zone: (instant = now()) => formatZone(timeZone, instant),
      price: ({ priceCents, currency }) => formatPrice(priceCents, currency, language),
    };
  }, [language, profileZone]);
};

/** Today's date in the profile's zone. */
export const useToday = () => {
  const { timeZone } = useFormat();
  return useByClock(instant => localDate(instant, timeZone));
};

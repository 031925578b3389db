import { freeSlots } from '@alento/domain/slots.js';
import { toIso } from '@alento/domain/time.js';
import { notFound } from '../http/errors.js';
import { wholeList } from '../http/paging.js';
import { loadCalendarFor } from './calendarQueries.js';
import { addToWaitlist } from './waitlistQueries.js';

export const spanAsIso = ({ startsAt, endsAt }) => ({
  startsAt: toIso(startsAt),
  endsAt: toIso(endsAt),
});

/** A psychologist who is not in Find has no calendar, as far as clients can tell. */
export const listedCalendarFor = async (db, pair, now) => {
  const calendar = await loadCalendarFor(db, pair, now);
  if (!calendar?.listed) throw notFound();
  return calendar;
};

export const readGrid = async ({ db, clock }, pair) => {
  const now = clock.now();
  const calendar = await listedCalendarFor(db, pair, now);
  const slots = calendar.openToClient ? freeSlots(calendar, now) : [];
  return { ...wholeList(slots.map(spanAsIso)), onWaitlist: calendar.onWaitlist };
};

export const joinWaitlist = async ({ db, clock }, pair) => {
  await listedCalendarFor(db, pair, clock.now());
  await addToWaitlist(db, pair);
};

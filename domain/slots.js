// The one slot rule, behind the grid, a card's next free slot and booking. A calendar is
// { timeZone, sessionMinutes, blocks, blockedDates, timeOff, booked, holds }.
import { BOOKING_HORIZON, BOOKING_NOTICE } from './policy.js';
import {
  addDays,
  datesFromTo,
  DAY,
  instantAt,
  localDate,
  MINUTE,
  toMs,
  weekdayOf,
} from './time.js';

export const BREAK_MINUTES = 10;

export const overlaps = (a, b) =>
  toMs(a.startsAt) < toMs(b.endsAt) && toMs(b.startsAt) < toMs(a.endsAt);

/** The first and last instants at which a slot may start. */
export const bookingWindow = now => ({
  from: toMs(now) + BOOKING_NOTICE,
  to: toMs(now) + BOOKING_HORIZON,
});

const spanOf = (date, { startTime, endTime }, timeZone) => ({
  startsAt: instantAt(date, startTime, timeZone),
  endsAt: instantAt(date, endTime, timeZone),
});

const workingSpans = ({ blocks, blockedDates, timeZone }, date) => {
  if (blockedDates.includes(date)) return [];
  const weekday = weekdayOf(date);
  return blocks
    .filter(block => block.weekday === weekday)
    .map(block => spanOf(date, block, timeZone));
};

// 09:00–12:00 with 50-minute sessions gives 09:00, 10:00 and 11:00.
const slotsOfSpan = (span, sessionMinutes) => {
  const length = sessionMinutes * MINUTE;
  const step = length + BREAK_MINUTES * MINUTE;
  const slots = [];
  for (let { startsAt } = span; startsAt + length <= span.endsAt; startsAt += step) {
    slots.push({ startsAt, endsAt: startsAt + length });
  }
  return slots;
};

// A clock gap moves a block's 02:30 end to 03:30, over a next block that starts at 03:00.
const withoutOverlaps = slots =>
  slots.reduce((kept, slot) => {
    if (kept.length === 0 || !overlaps(kept[kept.length - 1], slot)) kept.push(slot);
    return kept;
  }, []);

/** Every slot of the working hours that starts in the window, taken or not. */
export const workingSlots = (calendar, { from, to }) => {
  // The day before counts too: a gap at midnight can push its last slot into the window.
  const firstDate = addDays(localDate(from, calendar.timeZone), -1);
  const slots = datesFromTo(firstDate, localDate(to, calendar.timeZone))
    .flatMap(date => workingSpans(calendar, date))
    .flatMap(span => slotsOfSpan(span, calendar.sessionMinutes))
    .sort((a, b) => a.startsAt - b.startsAt);
  return withoutOverlaps(slots).filter(slot => slot.startsAt >= from && slot.startsAt <= to);
};

// A series holds its hour from `nextDate` on. Earlier dates became sessions or were given up.
const heldSpans = ({ holds, timeZone, sessionMinutes }, until) =>
  holds.flatMap(({ nextDate, time, everyWeeks }) => {
    const spans = [];
    for (
      let date = nextDate;
      instantAt(date, time, timeZone) < until;
      date = addDays(date, 7 * everyWeeks)
    ) {
      const startsAt = instantAt(date, time, timeZone);
      spans.push({ startsAt, endsAt: startsAt + sessionMinutes * MINUTE });
    }
    return spans;
  });

const timeOffSpans = ({ timeOff, timeZone }) => timeOff.map(off => spanOf(off.date, off, timeZone));

const freeSlotsIn = (calendar, window) => {
  const taken = [
    ...calendar.booked,
    ...timeOffSpans(calendar),
    ...heldSpans(calendar, window.to + DAY),
  ];
  return workingSlots(calendar, window).filter(slot => !taken.some(span => overlaps(span, slot)));
};

export const freeSlots = (calendar, now) => freeSlotsIn(calendar, bookingWindow(now));

export const findSlot = (calendar, startsAt, now) => {
  const { from, to } = bookingWindow(now);
  const start = toMs(startsAt);
  if (start < from || start > to) return undefined;
  return freeSlotsIn(calendar, { from: start, to: start })[0];
};

// Most calendars have one within days, which spares working out the rest.
const firstFreeSlotIn = (calendar, { from, to }) =>
  freeSlotsIn(calendar, { from, to: from + 3 * DAY })[0] ?? freeSlotsIn(calendar, { from, to })[0];

/** The grid's first slot, and the instant at which time alone may change that answer. */
export const nextFreeSlot = (calendar, now) => {
  const first = firstFreeSlotIn(calendar, bookingWindow(now));
  if (first) return { startsAt: first.startsAt, staleAt: first.startsAt - BOOKING_NOTICE + 1 };
  const { to: from } = bookingWindow(now);
  const beyond = { from, to: from + BOOKING_HORIZON };
  const firstBeyond = firstFreeSlotIn(calendar, beyond);
  return { startsAt: null, staleAt: (firstBeyond?.startsAt ?? beyond.to) - BOOKING_HORIZON };
};

/** Whether a booked session lies within the working hours, on the grid or not. */
export const isWithinHours = (calendar, session) => {
  const date = localDate(session.startsAt, calendar.timeZone);
  const holdsSession = span =>
    span.startsAt <= toMs(session.startsAt) && toMs(session.endsAt) <= span.endsAt;
  return (
    workingSpans(calendar, date).some(holdsSession) &&
    !timeOffSpans(calendar).some(span => overlaps(span, session))
  );
};

/** The grid as its reader sees it: each local date that the window touches, with its slots. */
export const slotsByDate = (slots, timeZone, now) => {
  const { from, to } = bookingWindow(now);
  const slotDates = slots.map(slot => localDate(slot.startsAt, timeZone));
  return datesFromTo(localDate(from, timeZone), localDate(to, timeZone)).map(date => ({
    date,
    slots: slots.filter((_, index) => slotDates[index] === date),
  }));
};

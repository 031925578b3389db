// The one slot rule, behind the grid, a card's next free slot and booking. A calendar is
// { timeZone, sessionMinutes, blocks, blockedDates, booked }.
import { BOOKING_HORIZON, BOOKING_NOTICE } from './policy.js';
import { addDays, datesFromTo, instantAt, localDate, MINUTE, toMs, weekdayOf } from './time.js';

export const BREAK_MINUTES = 10;

export const overlaps = (a, b) =>
  toMs(a.startsAt) < toMs(b.endsAt) && toMs(b.startsAt) < toMs(a.endsAt);

/** The first and last instants at which a slot may start. */
export const bookingWindow = now => ({
  from: toMs(now) + BOOKING_NOTICE,
  to: toMs(now) + BOOKING_HORIZON,
});

// 09:00–12:00 with 50-minute sessions gives 09:00, 10:00 and 11:00.
const slotsOfBlock = ({ timeZone, sessionMinutes }, date, block) => {
  const length = sessionMinutes * MINUTE;
  const blockEnd = instantAt(date, block.endTime, timeZone);
  const slots = [];
  for (
    let startsAt = instantAt(date, block.startTime, timeZone);
    startsAt + length <= blockEnd;
    startsAt += length + BREAK_MINUTES * MINUTE
  ) {
    slots.push({ startsAt, endsAt: startsAt + length });
  }
  return slots;
};

const slotsOfDate = (calendar, date) => {
  const weekday = weekdayOf(date);
  return calendar.blocks
    .filter(block => block.weekday === weekday)
    .flatMap(block => slotsOfBlock(calendar, date, block));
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
    .filter(date => !calendar.blockedDates.includes(date))
    .flatMap(date => slotsOfDate(calendar, date))
    .sort((a, b) => a.startsAt - b.startsAt);
  return withoutOverlaps(slots).filter(slot => slot.startsAt >= from && slot.startsAt <= to);
};

export const freeSlots = (calendar, now) =>
  workingSlots(calendar, bookingWindow(now)).filter(
    slot => !calendar.booked.some(session => overlaps(session, slot)),
  );

/** The grid as its reader sees it: each local date that the window touches, with its slots. */
export const slotsByDate = (slots, timeZone, now) => {
  const { from, to } = bookingWindow(now);
  const slotDates = slots.map(slot => localDate(slot.startsAt, timeZone));
  return datesFromTo(localDate(from, timeZone), localDate(to, timeZone)).map(date => ({
    date,
    slots: slots.filter((_, index) => slotDates[index] === date),
  }));
};

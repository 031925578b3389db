// A series is { nextDate, time, everyWeeks }, on the psychologist's wall clock.
import { workingSlots } from './slots.js';
import { addDays, daysBetween, instantAt, localDate, localTime, toMs } from './time.js';

/** Unannounced absences in a row that end a series. */
export const MISSES_THAT_END_A_SERIES = 2;

export const nextStart = ({ nextDate, time }, timeZone) => instantAt(nextDate, time, timeZone);

export const movedBy = (occurrences, series) => ({
  ...series,
  nextDate: addDays(series.nextDate, 7 * series.everyWeeks * occurrences),
});

export const startingAt = (instant, timeZone) => ({
  nextDate: localDate(instant, timeZone),
  time: localTime(instant, timeZone),
});

export const withoutPastDates = (series, timeZone, now) => {
  let rest = series;
  while (nextStart(rest, timeZone) <= toMs(now)) rest = movedBy(1, rest);
  return rest;
};

/** When a psychologist moves, the client keeps the hour they know, under its new local name. */
export const inNewZone = (series, timeZone) => ({
  ...series,
  ...startingAt(series.nextStartsAt, timeZone),
});

/** Whether the weekly hours have a slot at the series' time, in a week with no clock change. */
export const fitsHours = (series, { blocks, sessionMinutes }) => {
  const start = nextStart(series, 'UTC');
  const plainWeek = { timeZone: 'UTC', blocks, sessionMinutes, blockedDates: [] };
  return workingSlots(plainWeek, { from: start, to: start }).length > 0;
};

/** Two fortnightly series can share an hour by taking turns. */
export const collide = (a, b) =>
  a.time === b.time &&
  daysBetween(a.nextDate, b.nextDate) % (7 * Math.min(a.everyWeeks, b.everyWeeks)) === 0;

/** Whether a clock change puts the next occurrence at another hour of the client's day. */
export const shiftsForClient = (series, timeZone, clientZone) =>
  localTime(nextStart(series, timeZone), clientZone) !==
  localTime(nextStart(movedBy(-1, series), timeZone), clientZone);

/**
 * Sorts a psychologist's open series into those `kept`, under their new local time, and those
 * `lost` by moving to the zone. Around a clock change two hours can become one; the older keeps it.
 */
export const afterZoneChange = (openSeries, hours, timeZone) => {
  const [kept, lost] = [[], []];
  for (const series of openSeries) {
    const moved = inNewZone(series, timeZone);
    const taken = kept.some(other => other.status === 'accepted' && collide(other, moved));
    (fitsHours(moved, hours) && !taken ? kept : lost).push(moved);
  }
  return { kept, lost };
};

// All zone arithmetic and formatting. moment-timezone carries its own zone data, so phone, browser
// and server agree. An "instant" is a Date, an ISO string or milliseconds; a "date" is YYYY-MM-DD.
// This build covers five years either side of its release, at a third of the full one's size.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';
import 'moment/locale/es.js';
import 'moment/locale/pt-br.js';

// Importing a locale makes it the global one.
moment.locale('en');

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toMs = instant => (typeof instant === 'string' ? Date.parse(instant) : +instant);
export const toIso = instant => new Date(instant).toISOString();

/** The zone's name in its proper spelling, or null when there is no such zone. */
export const knownZone = name => moment.tz.zone(name)?.name ?? null;
// Not moment's guess, which names a city, and so a country, for a device that is simply on UTC.
export const deviceZone = () =>
  knownZone(Intl.DateTimeFormat().resolvedOptions().timeZone) ?? 'UTC';
export const countriesOfZone = zone => moment.tz.zone(zone).countries();
export const inhabitedZones = () =>
  [...new Set(moment.tz.countries().flatMap(country => moment.tz.zonesForCountry(country)))].sort();

const rulesOf = name => {
  const { untils, offsets } = moment.tz.zone(name);
  return [untils, offsets].join();
};

/** Whether two names, such as Asia/Calcutta and Asia/Kolkata, stand for one zone. */
export const sameZone = (one, other) => rulesOf(one) === rulesOf(other);

const minutesWest = (instant, zone) => moment.tz.zone(zone).utcOffset(toMs(instant));
const wallClock = (instant, zone) => toIso(toMs(instant) - minutesWest(instant, zone) * MINUTE);

export const localDate = (instant, zone) => wallClock(instant, zone).slice(0, 10);
export const localTime = (instant, zone) => wallClock(instant, zone).slice(11, 16);

export const addDays = (date, days) => toIso(Date.parse(date) + days * DAY).slice(0, 10);
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;
/** 0 is Sunday. */
export const weekdayOf = date => new Date(date).getUTCDay();
export const datesFromTo = (first, last) =>
  Array.from({ length: daysBetween(first, last) + 1 }, (_, index) => addDays(first, index));

const minuteOfDay = time => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/** A wall time in a clock gap moves forward; a repeated one takes the earlier instant. */
export const instantAt = (date, time, zone) => {
  const wall = Date.parse(date) + minuteOfDay(time) * MINUTE;
  return wall + moment.tz.zone(zone).parse(wall) * MINUTE;
};

export const ageOn = (birthDate, date) =>
  Number(date.slice(0, 4)) -
  Number(birthDate.slice(0, 4)) -
  (date.slice(5) < birthDate.slice(5) ? 1 : 0);

const formatOffset = (instant, zone) => {
  const offset = moment.tz(toMs(instant), zone).format('Z');
  return offset === '+00:00' ? 'UTC' : `UTC${offset.replace(/^([+-])0/, '$1').replace(':00', '')}`;
};

const isRepeatedWallTime = (instant, zone) => {
  const at = toMs(instant);
  const setBack = (minutesWest(at + 3 * HOUR, zone) - minutesWest(at - 3 * HOUR, zone)) * MINUTE;
  const readsTheSame = other => wallClock(other, zone) === wallClock(at, zone);
  return setBack > 0 && [at - setBack, at + setBack].some(readsTheSame);
};

/** "16:00", or "01:00 (UTC-4)" in the hour that a clock change repeats. */
export const formatTime = (instant, zone) =>
  isRepeatedWallTime(instant, zone)
    ? `${localTime(instant, zone)} (${formatOffset(instant, zone)})`
    : localTime(instant, zone);

/** "Berlin (UTC+2)", with the offset in force at the instant. */
export const formatZone = (zone, instant) => {
  const place = zone.split('/').pop().replace(/_/g, ' ');
  return place === 'UTC' ? place : `${place} (${formatOffset(instant, zone)})`;
};

const IBERIAN_DATES = {
  long: 'dddd, D [de] MMMM',
  short: 'ddd, D [de] MMM',
  dayMonth: 'D [de] MMM',
  withYear: 'D [de] MMMM [de] YYYY',
};
const DATE_PATTERNS = {
  en: { long: 'dddd, D MMMM', short: 'ddd, D MMM', dayMonth: 'D MMM', withYear: 'D MMMM YYYY' },
  'pt-BR': IBERIAN_DATES,
  es: IBERIAN_DATES,
};
const DATE_PARTS = { weekday: 'dddd', weekdayShort: 'ddd', day: 'D', month: 'MMM' };

/** `style` is a key of DATE_PATTERNS or DATE_PARTS. */
export const formatDate = (date, language, style = 'long') =>
  moment
    .utc(Date.parse(date))
    .locale(language)
    .format(DATE_PARTS[style] ?? DATE_PATTERNS[language][style]);

/** "Monday, 7 June, 16:00" */
export const formatInstant = (instant, zone, language, style = 'long') =>
  `${formatDate(localDate(instant, zone), language, style)}, ${formatTime(instant, zone)}`;

export const weekdayName = (weekday, language) => moment.localeData(language).weekdays()[weekday];

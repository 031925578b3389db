// An entry is `{ firstId, moves, startsAt, endsAt, changedAt, cancelled }`. Calendars are often
// shared, so an event holds a time and a neutral title, and nothing else.
import { toIso } from '@alento/domain/time.js';
import ICAL from 'ical.js';
import addressparser from 'nodemailer/lib/addressparser';
import { wording } from '../mail/wording.js';

const NAME = 'Alento';
const FEED_REFRESH = 'PT1H';

// ical.js takes jCal, in which a property is [name, parameters, type, value].
const property = type => (name, value) => [name, {}, type, value];
const [text, integer, duration, plain] = ['text', 'integer', 'duration', 'unknown'].map(property);
const instant = (name, value) => [name, {}, 'date-time', `${toIso(value).slice(0, 19)}Z`];
const person = (name, address, details) => [name, details, 'cal-address', `mailto:${address}`];

const titleIn = language => wording(language, 'notifications.calendarTitle');

const eventOf = ({ firstId, moves, startsAt, endsAt, changedAt, cancelled }, title) => [
  text('uid', firstId),
  integer('sequence', cancelled ? moves + 1 : moves),
  instant('dtstamp', changedAt),
  instant('dtstart', startsAt),
  instant('dtend', endsAt),
  text('summary', title),
  text('status', cancelled ? 'CANCELLED' : 'CONFIRMED'),
  text('class', 'PRIVATE'),
];

const calendarOf = (events, ...properties) =>
  ICAL.stringify([
    'vcalendar',
    [text('version', '2.0'), text('prodid', `-//${NAME}//${NAME}//EN`), ...properties],
    events.map(event => ['vevent', event, []]),
  ]);

export const entryFile = (entry, language) => calendarOf([eventOf(entry, titleIn(language))]);

export const feedFile = (entries, language) => {
  const title = titleIn(language);
  return calendarOf(
    entries.map(entry => eventOf(entry, title)),
    plain('name', NAME),
    plain('x-wr-calname', NAME),
    duration('refresh-interval', FEED_REFRESH),
    plain('x-published-ttl', FEED_REFRESH),
  );
};

/** nodemailer's `icalEvent`. The reader is the only attendee, so the other person is not named. */
export const invitation = (entry, { from, to, language }) => {
  const method = entry.cancelled ? 'CANCEL' : 'REQUEST';
  const [sender] = addressparser(from);
  const event = [
    ...eventOf(entry, titleIn(language)),
    person('organizer', sender.address, { cn: sender.name || NAME }),
    person('attendee', to, { role: 'REQ-PARTICIPANT', partstat: 'ACCEPTED', rsvp: 'FALSE' }),
  ];
  return { method, content: calendarOf([event], text('method', method)) };
};

// An entry is `{ firstId, moves, startsAt, endsAt, changedAt, cancelled }`. Calendars are often
// shared, so an event holds a time and a neutral title, and nothing else.
import ical from 'ical-generator';
import addressparser from 'nodemailer/lib/addressparser';
import { wording } from '../mail/wording.js';

const PRODUCT = { company: 'Alento', product: 'Alento' };
const FEED_REFRESH_SECONDS = 60 * 60;

const eventOf = ({ firstId, moves, startsAt, endsAt, changedAt, cancelled }, language) => ({
  id: firstId,
  sequence: cancelled ? moves + 1 : moves,
  stamp: changedAt,
  start: startsAt,
  end: endsAt,
  summary: wording(language, 'notifications.calendarTitle'),
  status: cancelled ? 'CANCELLED' : 'CONFIRMED',
  class: 'PRIVATE',
});

export const entryFile = (entry, language) =>
  ical({ prodId: PRODUCT, events: [eventOf(entry, language)] }).toString();

export const feedFile = (entries, language) =>
  ical({
    prodId: PRODUCT,
    name: PRODUCT.product,
    ttl: FEED_REFRESH_SECONDS,
    events: entries.map(entry => eventOf(entry, language)),
  }).toString();

/** nodemailer's `icalEvent`. The reader is the only attendee, so the other person is not named. */
export const invitation = (entry, { from, to, language }) => {
  const method = entry.cancelled ? 'CANCEL' : 'REQUEST';
  const [sender] = addressparser(from);
  const event = {
    ...eventOf(entry, language),
    organizer: { name: sender.name || PRODUCT.product, email: sender.address },
    attendees: [{ email: to, status: 'ACCEPTED', rsvp: false }],
  };
  return { method, content: ical({ prodId: PRODUCT, method, events: [event] }).toString() };
};

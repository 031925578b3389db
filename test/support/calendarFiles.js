// Not the library that writes our files, so that it cannot share their mistakes.
import ical from 'node-ical';

export const eventsIn = text =>
  Object.values(ical.sync.parseICS(text))
    .filter(({ type }) => type === 'VEVENT')
    .map(({ method, uid, sequence, status, summary, organizer, attendee = [], start, end }) => ({
      method,
      uid,
      status,
      summary,
      sequence: Number(sequence),
      organizer: organizer?.val,
      attendees: [attendee].flat().map(({ val }) => val),
      startsAt: start.toISOString(),
      endsAt: end.toISOString(),
    }));

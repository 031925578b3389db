import { isReminder, isStaleReminder } from '@alento/domain/reminders.js';
import { formatInstant, formatZone } from '@alento/domain/time.js';
import { invitation } from './calendarFile.js';

const CALENDAR_KINDS = ['booked', 'rescheduled', 'cancelled'];

// Missing one of these would leave someone waiting in an empty room.
const isAlwaysSent = ({ kind, ownAction }) =>
  (kind === 'cancelled' && !ownAction) || kind === 'profile_suspended';

const isOutdated = (notice, now) =>
  isStaleReminder(notice, now) || (isReminder(notice) && notice.status !== 'booked');

export const deservesMail = (notice, now) =>
  (notice.mailEnabled || isAlwaysSent(notice)) && !isOutdated(notice, now);

/** What `sendMail` takes, in the reader's language and zone. */
export const noticeMail = ({ publicUrl, mailFrom }, notice) => {
  const { id, kind, email: to, language, timeZone, startsAt, previousStartsAt } = notice;
  const worded = instant => instant && formatInstant(instant, timeZone, language);
  const entry = { ...notice, changedAt: notice.createdAt, cancelled: kind === 'cancelled' };
  return {
    to,
    language,
    template: `notifications.${kind}`,
    values: {
      when: worded(startsAt),
      before: worded(previousStartsAt),
      zone: startsAt && formatZone(timeZone, startsAt),
      link: `${publicUrl}/app/inbox`,
    },
    // The same on every try, so a mailbox can drop the copy that follows a crash in mid-send.
    messageId: `<${id}@${new URL(publicUrl).hostname}>`,
    ...(CALENDAR_KINDS.includes(kind) && {
      icalEvent: invitation(entry, { from: mailFrom, to, language }),
    }),
  };
};

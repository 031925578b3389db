import { HOUR, toMs } from './time.js';

// A reminder is useful from `lead` before the start until `usefulUntil` before it, and `setting`
// is the switch that turns it off.
const REMINDERS = {
  reminder_24h: { lead: 24 * HOUR, usefulUntil: HOUR, setting: 'remindDayBefore' },
  reminder_1h: { lead: HOUR, usefulUntil: 0, setting: 'remindHourBefore' },
};

const REMINDER_KINDS = Object.keys(REMINDERS);

export const isReminder = ({ kind }) => REMINDER_KINDS.includes(kind);

/** The reminders of a session that are still to come, as `{ kind, dueAt }` in milliseconds. */
export const remindersAhead = ({ startsAt }, now) =>
  REMINDER_KINDS.map(kind => ({ kind, dueAt: toMs(startsAt) - REMINDERS[kind].lead })).filter(
    ({ dueAt }) => dueAt > toMs(now),
  );

export const isStaleReminder = (notice, now) =>
  isReminder(notice) && toMs(now) >= toMs(notice.startsAt) - REMINDERS[notice.kind].usefulUntil;

/** Takes a reminder together with its reader's notification settings. */
export const isSwitchedOn = ({ kind, ...settings }) =>
  settings.remindersEnabled && settings[REMINDERS[kind].setting];

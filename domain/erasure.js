import { DAY, toMs } from './time.js';

export const ERASURE_DAYS = 30;
/** Reviewers are mailed when a request has this many days left. */
export const WARNING_DAYS = [7, 1];

// 31 January gives the last day of February.
const monthAfter = instant => {
  const date = new Date(instant);
  const day = date.getUTCDate();
  date.setUTCMonth(date.getUTCMonth() + 1);
  if (date.getUTCDate() !== day) date.setUTCDate(0);
  return date.getTime();
};

/** The GDPR allows one calendar month, which around February is less than thirty days. */
export const erasureDueAt = requestedAt =>
  Math.min(toMs(requestedAt) + ERASURE_DAYS * DAY, monthAfter(requestedAt));

/** A started day counts, so zero or less means overdue. */
export const daysLeft = ({ dueAt }, now) => Math.ceil((toMs(dueAt) - toMs(now)) / DAY);

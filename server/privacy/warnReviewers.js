import { WARNING_DAYS } from '@alento/domain/erasure.js';
import { formatInstant, formatZone } from '@alento/domain/time.js';
import { findUser } from '../auth/queries.js';
import { enqueue } from '../infrastructure/queue.js';
import { sendMail } from '../mail/sendMail.js';
import { findReviewers, markNewlyUrgent, summarizeOpenRequests } from './deletionQueries.js';

export const warnReviewers = ({ db, clock }) =>
  db.transaction(async tx => {
    if (!(await markNewlyUrgent(tx, WARNING_DAYS, clock.now()))) return;
    for (const { id } of await findReviewers(tx)) {
      await enqueue(tx, 'mailDeletionWarning', { userId: id });
    }
  });

/** Counts the requests as it is sent, and names nobody. */
export const mailDeletionWarning = async (services, { userId }) => {
  const reviewer = await findUser(services.db, userId);
  const { count, firstDueAt } = await summarizeOpenRequests(services.db);
  if (!reviewer || count === 0) return;
  const { email, timeZone, language } = reviewer;
  await sendMail(services, {
    to: email,
    language,
    template: 'privacy.deletionWarning',
    values: {
      waiting: count,
      due: formatInstant(firstDueAt, timeZone, language),
      zone: formatZone(timeZone, firstDueAt),
      link: `${services.settings.publicUrl}/app/deletions`,
    },
  });
};

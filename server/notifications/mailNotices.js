// The notice's row records whether its mail has gone; a job only says "look now". So a job that
// dies with its process loses nothing: the next sweep queues another.
import { DAY } from '@alento/domain/time.js';
import { enqueue } from '../infrastructure/queue.js';
import { isUndeliverable, sendMail } from '../mail/sendMail.js';
import { deservesMail, noticeMail } from './noticeMail.js';
import {
  abandonFailedMail,
  claimMail,
  isMailWaiting,
  reopenMail,
  settleMail,
} from './queries/outbox.js';

const MAILS_PER_JOB = 4;
const RETRY_FOR = 5 * DAY;

export const queueMail = tx => enqueue(tx, 'mailNotices', {});

const queueWaitingMail = async db => {
  if (await isMailWaiting(db)) await queueMail(db);
};

/** Tells whether the notice is done with. */
const tryMailing = async (services, notice) => {
  if (!deservesMail(notice, services.clock.now())) return true;
  try {
    await sendMail(services, noticeMail(services.settings, notice));
    return true;
  } catch (err) {
    services.log.warn({ err }, 'mail not sent');
    return isUndeliverable(err);
  }
};

export const mailNotices = async services => {
  const notices = await claimMail(services.db, MAILS_PER_JOB);
  if (notices.length === 0) return;
  const done = await Promise.all(notices.map(notice => tryMailing(services, notice)));
  const ids = notices.map(notice => notice.id);
  const failedIds = ids.filter((id, index) => !done[index]);
  await settleMail(services.db, ids, failedIds);
  await queueWaitingMail(services.db);
};

export const retryUnsentMail = async ({ db, clock }) => {
  await abandonFailedMail(db, new Date(clock.now() - RETRY_FOR));
  await reopenMail(db);
  await queueWaitingMail(db);
};

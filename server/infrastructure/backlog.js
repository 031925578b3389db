import { MINUTE } from '@alento/domain/time.js';
import { summarizeUnsentMail } from './queries.js';
import { summarizeStuckJobs } from './queue.js';

const MAIL_DUE_WITHIN = 5 * MINUTE;

/** Work that has failed or is overdue, as a list of `{ work, count, since, cause, retrying }`. */
export const readBacklog = async ({ db, clock }) => {
  const jobs = await summarizeStuckJobs(db);
  const mail = await summarizeUnsentMail(db, new Date(clock.now() - MAIL_DUE_WITHIN));
  return mail ? [{ work: 'notice mail', ...mail, cause: 'unsent', retrying: true }, ...jobs] : jobs;
};

export const logBacklog = async services => {
  const backlog = await readBacklog(services);
  if (backlog.length > 0) services.log.warn({ backlog }, 'work is held up');
};

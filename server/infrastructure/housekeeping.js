import { DAY, localDate } from '@alento/domain/time.js';
import {
  deleteTimeOffBefore,
  deleteDeliveredMessages,
  deleteExpiredRateLimits,
} from './queries.js';
import { deleteSpentJobs, unlockAbandonedJobs } from './queue.js';

const TIME_OFF_KEPT_FOR = 30 * DAY;

export const dropExpiredRows = async ({ db, clock }) => {
  await deleteDeliveredMessages(db);
  await deleteExpiredRateLimits(db);
  await deleteTimeOffBefore(db, localDate(clock.now() - TIME_OFF_KEPT_FOR, 'UTC'));
};

export const tidyQueue = async ({ db }) => {
  await unlockAbandonedJobs(db);
  await deleteSpentJobs(db);
};

import { DAY, localDate } from '@alento/domain/time.js';
import {
  deleteAbsencesBefore,
  deleteDeliveredMessages,
  deleteExpiredRateLimits,
} from './queries.js';
import { deleteSpentJobs, unlockAbandonedJobs } from './queue.js';

const ABSENCES_KEPT_FOR = 30 * DAY;

export const dropExpiredRows = async ({ db, clock }) => {
  await deleteDeliveredMessages(db);
  await deleteExpiredRateLimits(db);
  await deleteAbsencesBefore(db, localDate(clock.now() - ABSENCES_KEPT_FOR, 'UTC'));
};

export const tidyQueue = async ({ db }) => {
  await unlockAbandonedJobs(db);
  await deleteSpentJobs(db);
};

import { DAY } from '@alento/domain/time.js';
import { notFound } from '../http/errors.js';
import { PAGE_SIZE, pageOf } from '../http/paging.js';
import { deleteNoticesBefore, findNotices, markReadThrough } from './queries/inbox.js';

const KEPT_FOR = 90 * DAY;
const DROPPED_PER_SWEEP = 5000;

export const withoutPosition = ({ position, ...notice }) => notice;

export const readInbox = async ({ db }, userId, after) => {
  const found = await findNotices(db, userId, { before: after?.[0], limit: PAGE_SIZE + 1 });
  const { items, next } = pageOf(found, notice => [notice.position]);
  return { items: items.map(withoutPosition), next };
};

/** Marks a notice and all older ones, so one that arrives meanwhile stays unread. */
export const markRead = async ({ db }, userId, noticeId) => {
  if (!(await markReadThrough(db, userId, noticeId))) throw notFound();
};

export const dropOldNotices = ({ db, clock }) =>
  deleteNoticesBefore(db, new Date(clock.now() - KEPT_FOR), DROPPED_PER_SWEEP);

import { isStaleReminder } from '@alento/domain/reminders.js';
import { kindOf } from '../config/noticeKinds.js';
import { ports } from '../ports/index.js';
import { now } from '../store/clock.js';
import { refresh } from './queryClient.js';

/**
 * Refreshes the lists that each notice touches, and calls `onNews` with those worth interrupting
 * for. What came before the app opened is left to the bell, and after a gap only the newest is
 * news, since it may undo the others. One's own actions arrive already read.
 */
export const followNotices = onNews => {
  const seen = new Set();
  let caughtUp = false;

  return ports.push.onMessage(({ type, notices }) => {
    const isHistory = type === 'latest' && !caughtUp;
    caughtUp ||= type === 'latest';
    const unseen = notices.filter(({ id }) => !seen.has(id));
    if (unseen.length === 0) return;

    unseen.forEach(({ id }) => seen.add(id));
    refresh('notices', ...new Set(unseen.flatMap(notice => kindOf(notice).touches)));
    const [newest] = unseen;
    if (!isHistory && !newest.read && !isStaleReminder(newest, now())) onNews(newest);
  });
};

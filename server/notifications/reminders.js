import { isStaleReminder, isSwitchedOn } from '@alento/domain/reminders.js';
import { notify, notifyAll } from './announce.js';
import { findRemindersOf, takeDueReminders } from './queries/reminders.js';

const BATCH_SIZE = 200;
const TEST_LIMIT = { name: 'test-reminder', tries: 5, seconds: 10 * 60 };

const isWorthSending = (reminder, now) =>
  reminder.status === 'booked' && isSwitchedOn(reminder) && !isStaleReminder(reminder, now);

// Taking a reminder and storing its notices commit together, so each is sent exactly once however
// many workers sweep, and wherever one of them dies.
const sendBatch = services =>
  services.db.transaction(async tx => {
    const now = services.clock.now();
    const due = await takeDueReminders(tx, now, BATCH_SIZE);
    const wanted = due.filter(reminder => isWorthSending(reminder, now));
    await notifyAll(services, tx, wanted);
    return due.length;
  });

export const sendDueReminders = async services => {
  if (await sendBatch(services)) await sendDueReminders(services);
};

/** What the user's devices should schedule for themselves, soonest first. */
export const pendingReminders = async ({ db, clock }, userId) =>
  (await findRemindersOf(db, userId, clock.now()))
    .filter(isSwitchedOn)
    .map(({ kind, appointmentId, startsAt, dueAt }) => ({ kind, appointmentId, startsAt, dueAt }));

export const sendTestReminder = async (services, userId) => {
  await services.limit(TEST_LIMIT, userId);
  await services.db.transaction(tx => notify(services, tx, { userId, kind: 'test_reminder' }));
};

import { isStaleReminder, wantsReminder } from '@alento/domain/reminders.js';
import { notifyAll } from './announce.js';
import { takeDueReminders } from './queries/reminders.js';

const BATCH_SIZE = 200;

const isWorthSending = (reminder, now) =>
  reminder.status === 'booked' &&
  wantsReminder(reminder, reminder.kind) &&
  !isStaleReminder(reminder, now);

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

import { dropOldNotices } from './inbox.js';
import { liveSocket } from './liveSocket.js';
import { mailNotices, retryUnsentMail } from './mailNotices.js';
import { sendDueReminders } from './reminders.js';
import { routes } from './routes.js';

export default {
  routes,
  sockets: [liveSocket],
  tasks: { mailNotices },
  sweeps: [sendDueReminders, retryUnsentMail, dropOldNotices],
};

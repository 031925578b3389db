import { mailNotices, retryUnsentMail } from './mailNotices.js';
import { sendDueReminders } from './sendDueReminders.js';

export default { tasks: { mailNotices }, sweeps: [sendDueReminders, retryUnsentMail] };

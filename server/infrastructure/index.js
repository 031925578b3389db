import { logBacklog } from './backlog.js';
import { dropExpiredRows, tidyQueue } from './housekeeping.js';
import { routes } from './routes.js';

export default { routes, sweeps: [dropExpiredRows, tidyQueue, logBacklog] };

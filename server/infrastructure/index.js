import { logBacklog } from './backlog.js';
import { checkDataKey } from './dataKey.js';
import { dropExpiredRows, tidyQueue } from './housekeeping.js';
import { routes } from './routes.js';

export default { routes, prepare: checkDataKey, sweeps: [dropExpiredRows, tidyQueue, logBacklog] };

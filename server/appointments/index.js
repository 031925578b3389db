import { settleSessions } from './attendance.js';
import { routes } from './routes.js';

export default { routes, sweeps: [settleSessions] };

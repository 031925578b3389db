import { sweepNextFree } from './nextFree.js';
import { routes } from './routes.js';

export default { routes, sweeps: [sweepNextFree] };

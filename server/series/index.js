import { endAbandonedSeries } from './endSeries.js';
import { bookEnteringOccurrences } from './occurrences.js';
import { routes } from './routes.js';

export default { routes, sweeps: [endAbandonedSeries, bookEnteringOccurrences] };

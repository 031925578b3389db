import { listAllSeries } from './queries.js';

export const personalData = async ({ db }, user) => ({ series: await listAllSeries(db, user) });

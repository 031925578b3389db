import { listSessions } from './listQueries.js';
import { presentSession } from './readSessions.js';

export const personalData = async (services, user) => {
  const rows = await listSessions(services.db, user, {}, services.clock.now());
  return { appointments: rows.map(row => presentSession(services, row)) };
};

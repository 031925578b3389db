import { openDatabase } from '../db/database.js';
import { readBacklog } from '../infrastructure/backlog.js';
import { realClock } from '../infrastructure/clock.js';
import { createLog } from '../infrastructure/log.js';

const HELD_UP = 1;
const UNKNOWN = 2;

const backlogAt = databaseUrl => {
  if (!databaseUrl) throw new Error('DATABASE_URL is not set.');
  const db = openDatabase(databaseUrl, createLog('warn'));
  return readBacklog({ db, clock: realClock }).finally(db.close);
};

const describe = ({ work, count, since, cause, retrying }) =>
  `${work}: ${count} since ${since.toISOString()} (${cause}), ${retrying ? 'will be tried again' : 'given up'}`;

try {
  const backlog = await backlogAt(process.env.DATABASE_URL);
  console.log(backlog.map(describe).join('\n') || 'No job or mail is held up.');
  if (backlog.length > 0) process.exitCode = HELD_UP;
} catch (error) {
  console.error(`The backlog could not be read. ${error.message || error.code}`);
  process.exitCode = UNKNOWN;
}

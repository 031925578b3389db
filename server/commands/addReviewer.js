import { email } from '@alento/domain/schemas/fields.js';
import { makeReviewer } from '../auth/makeReviewer.js';
import { openDatabase } from '../db/database.js';
import { migrate } from '../db/migrate.js';
import { realClock } from '../infrastructure/clock.js';
import { createLog } from '../infrastructure/log.js';

const addReviewer = async (databaseUrl, [typed, ...others]) => {
  const { data: address } = email.safeParse(typed);
  if (!address || others.length > 0) {
    throw new Error('Give one address, as in: npm run reviewer:add -- name@example.com');
  }
  if (!databaseUrl)
    throw new Error('Set DATABASE_URL to an address like postgres://user@host/alento');

  const log = createLog('warn');
  await migrate(databaseUrl, log);
  const db = openDatabase(databaseUrl, log);
  const { role } = await makeReviewer({ db, clock: realClock }, address).finally(db.close);
  if (role !== 'reviewer') {
    throw new Error(`${address} belongs to a ${role}. A reviewer needs an address of their own.`);
  }
  return address;
};

try {
  const address = await addReviewer(process.env.DATABASE_URL, process.argv.slice(2));
  console.log(`${address} is a reviewer, and can sign in with a mailed code.`);
} catch (error) {
  console.error(`No reviewer was added. ${error.message || error.code}`);
  process.exitCode = 1;
}

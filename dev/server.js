import closeWithGrace from 'close-with-grace';
import { sweepNextFree } from '../server/availability/nextFree.js';
import { prepareFeatures } from '../server/features.js';
import { createLog } from '../server/infrastructure/log.js';
import { startJobs } from '../server/jobs.js';
import { watchBrowserEntry } from './buildBrowserEntry.js';
import { DEV_DATABASE_URL, ensureDatabase } from './database.js';
import { loadDemoOnce } from './demo/index.js';
import { forgetNextFreeSlots } from './dueWork.js';
import { TEST_LOGINS, TEST_PASSWORD } from './logins.js';
import { localPath, startDevStack } from './stack.js';

await ensureDatabase(DEV_DATABASE_URL).catch(error => {
  console.error(`PostgreSQL could not be reached (${error.message || error.code}).
Start it, or set DATABASE_URL to a server where you may create databases:

  DATABASE_URL=postgres://user:password@localhost:5432/alento_dev npm run dev`);
  process.exit(1);
});

const port = Number(process.env.PORT ?? 3000);
const browserAppDirectory = localPath(`app-${port}`);
const log = createLog('warn');
const [stack, watcher] = await Promise.all([
  startDevStack({ settings: { databaseUrl: DEV_DATABASE_URL, port }, log, browserAppDirectory }),
  watchBrowserEntry('dev/browser', browserAppDirectory),
]);
await prepareFeatures(stack.services);
await loadDemoOnce(stack.services);
// The last run may have left the clock in the future.
await forgetNextFreeSlots(stack.services);
await sweepNextFree(stack.services);
const jobs = await startJobs(stack.services);

console.log(`
Alento is running at ${stack.url}/dev/

Test logins, with the password "${TEST_PASSWORD}":
${Object.entries(TEST_LOGINS)
  .map(([role, email]) => `  ${role.padEnd(14)}${email}`)
  .join('\n')}
`);

closeWithGrace({ delay: 5000, logger: false }, async ({ err }) => {
  if (err) console.error(err);
  await Promise.all([watcher.close(), jobs.stop()]);
  await stack.close();
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { databaseNamed, dropDatabase } from '../../dev/database.js';
import { moveClock, runQueuedJobs } from '../../dev/dueWork.js';
import { addPsychologist, addSession, addUser } from '../../dev/records.js';
import { localPath, startDevStack } from '../../dev/stack.js';
import { createLog } from '../../server/infrastructure/log.js';
import { contractOf } from './contract.js';
import { httpClient, ok } from './httpClient.js';

/** A Monday. Every test server's clock is held here until the test moves it. */
export const START = '2027-02-01T08:00:00.000Z';

export const DEV_BUILD = localPath('test-dev-build');
export const RELEASE_BUILD = localPath('test-release-build');

const ERROR_LEVEL = 50;

export const newDatabaseUrl = () =>
  databaseNamed(`alento_test_${randomUUID().replaceAll('-', '')}`);

/**
 * The real server on a database of its own. No worker runs: jobs wait for `moveClock` or `mailTo`.
 * Closing fails if the server logged an error that the test did not take with `takeErrors`.
 */
export const startTestServer = async ({
  now = START,
  settings,
  browserAppDirectory = DEV_BUILD,
} = {}) => {
  const logLines = [];
  const errors = [];
  const log = createLog('info', {
    write: line => {
      logLines.push(line);
      if (JSON.parse(line).level >= ERROR_LEVEL) errors.push(JSON.parse(line));
    },
  });
  const own = {
    databaseUrl: newDatabaseUrl(),
    mediaDir: await mkdtemp(join(tmpdir(), 'alento-media-')),
  };
  const { url, services, inbox, close } = await startDevStack({
    settings: { ...own, ...settings },
    log,
    browserAppDirectory,
  });
  services.clock.set(now);

  const holdToContract = contractOf(await ok(httpClient(url).get('/openapi.json')));
  const withToken = accessToken => httpClient(url, accessToken, holdToContract);
  const visitor = withToken(null);

  /** The user's fields and tokens, with `get`, `post` and so on that call as them. */
  const signIn = async email => {
    const { user, ...tokens } = await ok(visitor.post('/dev/sign-in', { email }));
    return { email, ...user, ...tokens, ...withToken(tokens.accessToken) };
  };
  const signedInAs = async added => signIn((await added).email);

  return {
    url,
    services,
    db: services.db,
    inbox,
    logLines,
    takeErrors: () => errors.splice(0),
    visitor,
    withToken,
    signIn,
    addClient: details => signedInAs(addUser(services, { ...details })),
    addReviewer: details =>
      signedInAs(addUser(services, { displayName: 'Robin Vale', ...details, role: 'reviewer' })),
    addPsychologist: details => signedInAs(addPsychologist(services, details)),
    addSession: details => addSession(services, details),
    moveClock: instant => moveClock(services, instant),
    mailTo: async address => {
      await runQueuedJobs(services);
      return inbox.to(address);
    },
    close: async () => {
      await close();
      await Promise.all([dropDatabase(own.databaseUrl), rm(own.mediaDir, { recursive: true })]);
      assert.deepEqual(errors, [], 'The server logged errors');
    },
  };
};

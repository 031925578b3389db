import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { SECOND } from '@alento/domain/time.js';
import sql from 'sql-template-tag';
import { openDatabase } from '../../../server/db/database.js';
import { withoutDatabase } from '../../support/faults.js';
import { ok, refused } from '../../support/httpClient.js';
import { startTestServer } from '../../support/testServer.js';

const QUERY_CANCELED = '57014';

const server = await startTestServer();
const { db, settings, log } = server.services;
after(server.close);

test('statements and idle transactions have time limits', async () => {
  const limits = await db.one(sql`
    SELECT current_setting('statement_timeout') AS statement,
      current_setting('idle_in_transaction_session_timeout') AS idle`);
  assert.deepEqual(limits, { statement: '15s', idle: '30s' });
});

test('a statement that runs past its limit takes the whole transaction with it', async () => {
  const slow = db.transaction(async tx => {
    await tx.run(sql`INSERT INTO rate_limits (key) VALUES ('half done')`);
    await tx.run(sql`SET LOCAL statement_timeout = 50`);
    await tx.run(sql`SELECT pg_sleep(60)`);
  });
  await assert.rejects(slow, { code: QUERY_CANCELED });
  assert.equal(await db.run(sql`SELECT FROM rate_limits WHERE key = 'half done'`), 0);
});

test('with every connection in use, a query gives up after ten seconds', async t => {
  const crowded = openDatabase(settings.databaseUrl, log);
  const { pool } = crowded;
  const held = await Promise.all(Array.from({ length: pool.options.max }, () => pool.connect()));
  t.after(() => {
    held.forEach(connection => connection.release());
    return crowded.close();
  });

  t.mock.timers.enable({ apis: ['setTimeout'] });
  const waiting = crowded.run(sql`SELECT 1`);
  t.mock.timers.tick(10 * SECOND);
  t.mock.timers.reset();
  await assert.rejects(waiting, /timeout exceeded/);
});

test('health answers 503 while the database is away, and 200 once it is back', async () => {
  await withoutDatabase(server, () =>
    refused(server.visitor.get('/health'), 503, 'database_unavailable'),
  );
  await ok(server.visitor.get('/health'));
});

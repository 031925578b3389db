import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import sql from 'sql-template-tag';
import { dropDatabase, ensureDatabase } from '../../../dev/database.js';
import { openDatabase } from '../../../server/db/database.js';
import { createLog } from '../../../server/infrastructure/log.js';
import { newDatabaseUrl } from '../../support/testServer.js';

const url = newDatabaseUrl();
await ensureDatabase(url);
const db = openDatabase(url, createLog('silent'));
await db.run(sql`CREATE TABLE numbers (value integer PRIMARY KEY)`);

beforeEach(() => db.run(sql`DELETE FROM numbers`));
after(async () => {
  await db.close();
  await dropDatabase(url);
});

const DUPLICATE = { constraint: 'numbers_pkey' };
const insert = value => sql`INSERT INTO numbers VALUES (${value})`;
const count = queries => queries.run(sql`SELECT FROM numbers`);

const sendingAll = (statements, finish) =>
  db.transaction(async tx => {
    for (const statement of statements) await tx.send(statement);
    return finish?.(tx);
  });

test('statements that nobody waits for run in order and are committed', async () => {
  assert.equal(await sendingAll([insert(1), sql`DELETE FROM numbers`, insert(1)], count), 1);
  await sendingAll([insert(2)]);
  assert.equal(await count(db), 2);
});

test('one that fails undoes the transaction, and its own error is thrown', async () => {
  await assert.rejects(sendingAll([insert(1), insert(1)]), DUPLICATE);
  await assert.rejects(sendingAll([insert(1), insert(1), insert(2)], count), DUPLICATE);
  assert.equal(await count(db), 0);
});

test('a connection lost with statements under way commits nothing and is replaced', async () => {
  const hangUp = sql`SELECT pg_terminate_backend(pg_backend_pid())`;
  // Either the database's farewell or the socket's failure may be noticed first.
  const lost = { code: /^(57P01|EPIPE|ECONNRESET)$/ };
  await assert.rejects(sendingAll([insert(1), hangUp, insert(2)]), lost);
  assert.equal(await count(db), 0);
});

test("instants are read to the millisecond, whatever the database's zone", async () => {
  const instant = new Date('2027-03-04T05:06:07.089Z');
  for (const zone of ['UTC', 'Asia/Kathmandu', 'America/St_Johns', 'Pacific/Kiritimati']) {
    const row = await sendingAll([sql`SELECT set_config('TimeZone', ${zone}, true)`], tx =>
      tx.one(sql`SELECT ${instant}::timestamptz AS instant`),
    );
    assert.deepEqual(row, { instant });
  }
});

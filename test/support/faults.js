// Faults in a test server's own database. Other databases on the same PostgreSQL are left alone.
import { setTimeout as pause } from 'node:timers/promises';
import pg from 'pg';
import sql from 'sql-template-tag';
import { databaseNamed } from '../../dev/database.js';

const PATIENCE_MS = 60_000;

/** Asks until the answer is truthy, for what happens in another process and sends no signal. */
export const until = async (description, ask, everyMs = 50) => {
  const deadline = AbortSignal.timeout(PATIENCE_MS);
  while (!(await ask())) {
    if (deadline.aborted) throw new Error(`Gave up waiting until ${description}.`);
    await pause(everyMs);
  }
};

/** Ends every connection to the database, and refuses new ones while `meanwhile` runs. */
export const withoutDatabase = async ({ db }, meanwhile) => {
  const { name } = await db.one(sql`SELECT current_database() AS name`);
  const admin = new pg.Client(databaseNamed('postgres'));
  const allowConnections = allowed =>
    admin.query(`ALTER DATABASE ${pg.escapeIdentifier(name)} ALLOW_CONNECTIONS ${allowed}`);
  await admin.connect();
  try {
    await allowConnections(false);
    await until('every connection has ended', async () => {
      const { rowCount } = await admin.query(
        sql`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
          WHERE datname = ${name} AND backend_type = 'client backend'`,
      );
      return rowCount === 0;
    });
    await meanwhile();
  } finally {
    await allowConnections(true);
    await admin.end();
  }
};

/**
 * Holds up every write to the table while `meanwhile` runs, which is handed a function that waits
 * until a writer is stuck.
 */
export const withTableLocked = ({ db }, table, meanwhile) =>
  db.transaction(async tx => {
    await tx.run({ text: `LOCK TABLE ${pg.escapeIdentifier(table)} IN SHARE MODE` });
    const waitingWriters = sql`
      SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = database
      WHERE datname = current_database() AND relation = ${table}::regclass AND NOT granted`;
    await meanwhile(() => until(`a write to ${table} waits`, () => tx.run(waitingWriters)));
  });

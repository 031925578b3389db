import { userInfo } from 'node:os';
import pg from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@localhost/alento_dev`;

const NO_SUCH_DATABASE = '3D000';

/** The address of another database on the same server. */
export const databaseNamed = (name, serverUrl = DEV_DATABASE_URL) =>
  Object.assign(new URL(serverUrl), { pathname: `/${name}` }).href;

const nameOf = url => pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

const runOn = async (url, statement) => {
  const connection = new pg.Client(url);
  await connection.connect();
  try {
    await connection.query(statement);
  } finally {
    await connection.end();
  }
};

export const ensureDatabase = async url => {
  try {
    await runOn(url, 'SELECT 1');
  } catch (error) {
    if (error.code !== NO_SUCH_DATABASE) throw error;
    await runOn(databaseNamed('postgres', url), `CREATE DATABASE ${nameOf(url)}`);
  }
};

export const dropDatabase = url =>
  runOn(databaseNamed('postgres', url), `DROP DATABASE IF EXISTS ${nameOf(url)} WITH (FORCE)`);

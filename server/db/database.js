import pg from 'pg';

// Left to itself, pg turns a date into midnight in the host's zone.
pg.types.setTypeParser(pg.types.builtins.DATE, date => date);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
// Several times faster than pg's own parser, which shows in lists.
pg.types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, instant => new Date(instant));

const camelCase = name => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

// Naming a statement lets each connection parse and plan it once.
const statements = new Map();
const statementFor = text => {
  if (!statements.has(text)) statements.set(text, { name: `statement_${statements.size}` });
  return statements.get(text);
};

/**
 * Each method takes a `sql` template. Rows come back with camelCase keys. `prepared: false` is for
 * a query whose best plan depends on its values.
 */
const queriesOn = connection => {
  const many = async ({ text, values }, { prepared = true } = {}) => {
    const statement = statementFor(text);
    const { rows, fields } = await connection.query({
      name: prepared ? statement.name : undefined,
      text,
      values,
      rowMode: 'array',
    });
    statement.keys ??= fields.map(field => camelCase(field.name));
    // An object that is given many keys one by one is slow to read ever after.
    statement.blankRow ??= Object.fromEntries(statement.keys.map(key => [key, null]));
    return rows.map(cells => {
      const row = { ...statement.blankRow };
      statement.keys.forEach((key, column) => (row[key] = cells[column]));
      return row;
    });
  };
  return {
    many,
    /** The first row, or null. */
    one: async query => (await many(query))[0] ?? null,
    /** The number of rows changed. */
    run: async ({ text, values }) =>
      (await connection.query({ name: statementFor(text).name, text, values })).rowCount,
  };
};

/**
 * Hands `work` the usual methods and `send`, which is for a statement whose answer is not needed.
 * It runs in its turn, but nobody waits for it: if it fails, so does the transaction.
 */
const transact = async (pool, work) => {
  const connection = await pool.connect();
  const queries = queriesOn(connection);
  const outcomes = [];
  const follow = answer => void outcomes.push(answer.catch(error => error));
  const firstFailure = async () =>
    (await Promise.all(outcomes)).find(outcome => outcome instanceof Error);

  let brokenBy;
  try {
    follow(connection.query('BEGIN'));
    const result = await work({ ...queries, send: query => follow(queries.run(query)) });
    follow(connection.query('COMMIT'));
    const failure = await firstFailure();
    if (failure) throw failure;
    return result;
  } catch (error) {
    await connection.query('ROLLBACK').catch(failure => (brokenBy = failure));
    throw (await firstFailure()) ?? error;
  } finally {
    connection.release(brokenBy);
  }
};

export const openDatabase = (connectionString, log) => {
  const pool = new pg.Pool({
    connectionString,
    max: 10,
    pipeline: true,
    connectionTimeoutMillis: 10_000,
    statement_timeout: 15_000,
    idle_in_transaction_session_timeout: 30_000,
    // The two above are kept by the database, so they do not help when it goes silent.
    query_timeout: 20_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  const reportLoss = err => log.warn({ err }, 'database connection lost');
  // The pool watches idle connections only; one lost in use would otherwise crash the process.
  pool.on('connect', connection => connection.on('error', reportLoss));
  pool.on('error', reportLoss);

  const queries = queriesOn(pool);
  return {
    ...queries,
    send: queries.run,
    transaction: work => transact(pool, work),
    pool,
    close: () => pool.end(),
  };
};

import sql, { join, raw } from 'sql-template-tag';

const tablesOf = async db => {
  const tables = await db.many(sql`
    SELECT format('%I.%I', schemaname, tablename)::regclass::text AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);
  return tables.map(({ name }) => name);
};

const fromEach = (tables, columns) =>
  join(
    tables.map(name => sql`SELECT ${name}::text AS table, ${columns} FROM ${raw(name)} whole`),
    ' UNION ALL ',
    '',
    ' ORDER BY 1',
  );

/** Every row of every table, the job queue's included, as `{ table, row }`. */
export const dumpOf = async db => db.many(fromEach(await tablesOf(db), sql`whole::text AS row`));

/** Gives a function whose result changes whenever any row does. */
export const fingerprinterFor = async (db, { except }) => {
  const tables = (await tablesOf(db)).filter(name => !except.includes(name));
  const query = fromEach(tables, sql`sum(hashtext(whole::text))`);
  return () => db.many(query);
};

/** The tables of a dump in which the text stands, as itself or inside a bytea. */
export const tablesHolding = (dump, text) => {
  const spellings = [text.toLowerCase(), Buffer.from(text).toString('hex')];
  const holding = dump.filter(({ row }) => spellings.some(one => row.toLowerCase().includes(one)));
  return [...new Set(holding.map(({ table }) => table))];
};

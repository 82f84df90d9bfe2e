import { PostgresAdapter } from 'kysely';

const BULK_SIZES = [50, 10, 1];

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** Locks the selected rows until commit. SQLite has one writer, so it needs no row locks. */
export const locking = (db, query) => (isPostgres(db) ? query.forUpdate() : query);

/** As `locking`, but leaves rows that another server has to that server. */
export const lockingFree = (db, query) => (isPostgres(db) ? query.forUpdate().skipLocked() : query);

class Placeholder {
  constructor(index, name) {
    Object.assign(this, { index, name });
  }
}

const placeholders = (index) => new Proxy({}, { get: (_, name) => new Placeholder(index, name) });

function compiledOnce(build) {
  const byDialect = new Map();
  return async (db, sources) => {
    const dialect = isPostgres(db);
    if (!byDialect.has(dialect)) byDialect.set(dialect, build(db).compile());
    const compiled = byDialect.get(dialect);
    const parameters = compiled.parameters.map((value) =>
      value instanceof Placeholder ? sources[value.index][value.name] : value,
    );
    return (await db.executeQuery({ ...compiled, parameters })).rows;
  };
}

/**
 * A query that is built once, since building costs more than running it. `build(db, given)` uses
 * `given.name` where a value goes. The result takes `(db, { name })` and gives the rows.
 */
export function prepared(build) {
  const run = compiledOnce((db) => build(db, placeholders(0)));
  return (db, values) => run(db, [values]);
}

/** Inserts any number of rows with a few prepared queries. `finish` adds to the insert. */
export function bulkInsert(table, columns, finish = (query) => query) {
  const row = (_, index) =>
    Object.fromEntries(columns.map((name) => [name, new Placeholder(index, name)]));
  const inserts = BULK_SIZES.map((length) => ({
    length,
    run: compiledOnce((db) => finish(db.insertInto(table).values(Array.from({ length }, row)))),
  }));
  return async (db, rows) => {
    const returned = [];
    let done = 0;
    for (const { length, run } of inserts) {
      for (; done + length <= rows.length; done += length) {
        returned.push(...(await run(db, rows.slice(done, done + length))));
      }
    }
    return returned;
  };
}

/** A number as text that sorts in the same order. */
export const sortable = (number) => String(number).padStart(15, '0');

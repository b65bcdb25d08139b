import {sql, type Expression, type RawBuilder} from 'kysely';
import type {Db} from './tables';

/** SQLite binds 32,766 values at most, and no table has more than 16 columns. */
const ROWS_IN_STATEMENT = 2000;

/** Runs a statement for as many rows at a time as SQLite takes, and not at all for none. */
export async function inBatches<T>(
  rows: readonly T[],
  statement: (batch: T[]) => {execute(): Promise<unknown>},
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_IN_STATEMENT) {
    await statement(rows.slice(start, start + ROWS_IN_STATEMENT)).execute();
  }
}

/** A list of any length for `in`, bound as one value. */
export function anyOf<T extends string | number>(
  values: Iterable<T>,
): RawBuilder<T> {
  return sql`(select value from json_each(${JSON.stringify([...values])}))`;
}

/**
 * Runs a query of thousands of rows. Each column leaves SQLite as one JSON text, which is
 * quicker than value by value. JSON would round a fraction, so no column may hold one.
 */
export async function readColumns<Row, Name extends keyof Row & string>(
  db: Db,
  query: Expression<Row>,
  names: Name[],
): Promise<{[Column in Name]: Row[Column][]}> {
  const texts = names.map(
    name => sql`json_group_array(${sql.ref(name)}) as ${sql.ref(name)}`,
  );
  const {rows} = await sql<
    Record<Name, string>
  >`select ${sql.join(texts)} from ${query}`.execute(db);
  const columns = names.map(name => [name, JSON.parse(rows[0][name])]);
  return Object.fromEntries(columns);
}

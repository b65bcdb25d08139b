import {sql, type RawBuilder} from 'kysely';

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

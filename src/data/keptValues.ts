/** Small values that stay on this phone and are never synced. Both of its databases have the table. */
import {sql, type QueryExecutorProvider} from 'kysely';

export async function readValue<T>(
  db: QueryExecutorProvider,
  key: string,
): Promise<T | null> {
  const {rows} = await sql<{
    value: string;
  }>`select value from keptValues where key = ${key}`.execute(db);
  return rows.length > 0 ? JSON.parse(rows[0].value) : null;
}

export async function writeValue(
  db: QueryExecutorProvider,
  key: string,
  value: unknown,
): Promise<void> {
  await sql`replace into keptValues (key, value) values (${key}, ${JSON.stringify(value)})`.execute(
    db,
  );
}

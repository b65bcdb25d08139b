import {
  CompiledQuery,
  Kysely,
  sql,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
} from 'kysely';

import {Refusal} from '@i18n/refusal';
import type {SqlConnection, SqlValue} from '@/services/database';

/** The statements that take a database from one format version to the next. */
export type Migration = string[];

/** Lends the one connection to one caller at a time, so that no query joins another's transaction. */
function driverFor(file: SqlConnection): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<R>(query: CompiledQuery): Promise<QueryResult<R>> {
      return {
        rows: (await file.query(
          query.sql,
          query.parameters as SqlValue[],
        )) as R[],
      };
    },
    streamQuery(): never {
      throw new Error('The books are read in pages, not streams');
    },
  };
  const run = async (statement: string): Promise<void> => {
    await connection.executeQuery(CompiledQuery.raw(statement));
  };
  const waiting: (() => void)[] = [];
  let lent = false;

  async function acquireConnection(): Promise<DatabaseConnection> {
    if (lent) await new Promise<void>(resolve => waiting.push(resolve));
    lent = true;
    return connection;
  }

  async function releaseConnection(): Promise<void> {
    const next = waiting.shift();
    if (next) next();
    else lent = false;
  }

  return {
    init: async () => {},
    acquireConnection,
    releaseConnection,
    beginTransaction: () => run('begin immediate'),
    commitTransaction: () => run('commit'),
    // On a full disk SQLite has already rolled back, and saying so again would hide the real error.
    rollbackTransaction: () => run('rollback').catch(() => {}),
    // Closing waits its turn: on a phone it frees a running query's memory under it.
    destroy: () =>
      acquireConnection()
        .then(() => file.close())
        .finally(releaseConnection),
  };
}

async function migrate<T>(
  db: Kysely<T>,
  migrations: Migration[],
): Promise<void> {
  const {rows} = await sql<{user_version: number}>`pragma user_version`.execute(
    db,
  );
  const found = rows[0].user_version;
  if (found > migrations.length) throw new Refusal('problems.newerFormat');

  for (let version = found + 1; version <= migrations.length; version++) {
    await db.transaction().execute(async tx => {
      for (const statement of migrations[version - 1])
        await sql.raw(statement).execute(tx);
      await sql`pragma user_version = ${sql.lit(version)}`.execute(tx);
    });
  }
}

/** Does the first work on a newly opened database. A failure closes it, so that it can be opened again. */
export async function prepareOrClose<T>(
  db: Kysely<T>,
  prepare: () => Promise<void>,
): Promise<void> {
  try {
    await prepare();
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

/** Gives typed SQL on a file, brought up to the newest format. */
export async function connect<T>(
  file: SqlConnection,
  migrations: Migration[],
): Promise<Kysely<T>> {
  const db = new Kysely<T>({
    dialect: {
      createDriver: () => driverFor(file),
      createAdapter: () => new SqliteAdapter(),
      createIntrospector: kysely => new SqliteIntrospector(kysely),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
  await prepareOrClose(db, async () => {
    await sql`pragma journal_mode = wal`.execute(db);
    // A sale that was acknowledged must outlive a flat battery.
    await sql`pragma synchronous = full`.execute(db);
    // A page of a restore touches every item and party. With less room, SQLite writes those to disk several times over.
    await sql`pragma cache_size = -32000`.execute(db);
    await sql`pragma temp_store = memory`.execute(db);
    await migrate(db, migrations);
  });
  return db;
}

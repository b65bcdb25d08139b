import Database from 'better-sqlite3';
import {Kysely, SqliteDialect} from 'kysely';

import type {Store} from '@backend/tables';

/** Stands in for PostgreSQL. The server's own migrations and queries run on it unchanged. */
export function memoryStore(): Store {
  return new Kysely({
    dialect: new SqliteDialect({database: new Database(':memory:')}),
  });
}

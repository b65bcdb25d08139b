import {Kysely, PostgresDialect, sql} from 'kysely';
import {Pool} from 'pg';

import type {Store} from './tables';

export function connectPostgres(url: string): Store {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: 5000,
    statement_timeout: 25_000,
    query_timeout: 30_000,
    // A copy of the server that vanishes in the middle of a push must not keep the shop locked.
    idle_in_transaction_session_timeout: 25_000,
  });
  // A broken connection fails the query that is using it, and the pool replaces it.
  // With no listener, its error event would also end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return new Kysely({dialect: new PostgresDialect({pool})});
}

/** A dump keeps neither a table's object id nor the transaction that wrote a row, and this row is never written again. */
export async function readDatabaseMark(db: Store): Promise<string> {
  const {rows} = await sql<{mark: string}>`
    select concat(tableoid, '.', xmin) as mark from kysely_migration order by name limit 1
  `.execute(db);
  return rows[0].mark;
}

/** Socket errors, and PostgreSQL's classes for a lost connection, exhausted resources, a timeout and a shutdown. */
const OUTAGE_CODE =
  /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E\w+UNREACH|08|25P03|53|57)/;
/** pg's own connection errors have no code. */
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client has encountered a connection error)/;

export function isDatabaseOutage(error: {
  code?: string;
  message: string;
}): boolean {
  return (
    OUTAGE_CODE.test(error.code ?? '') || OUTAGE_MESSAGE.test(error.message)
  );
}

import {Kysely, PostgresDialect} from 'kysely';
import {Pool} from 'pg';

import type {Store} from './tables';

export function connectPostgres(url: string): Store {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: 5000,
    query_timeout: 30_000,
  });
  // A broken connection fails the query that is using it, and the pool replaces it.
  // With no listener, its error event would also end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return new Kysely({dialect: new PostgresDialect({pool})});
}

/** Socket errors, and PostgreSQL's classes for a lost connection, exhausted resources and a shutdown. */
const OUTAGE_CODE =
  /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E\w+UNREACH|08|53|57P)/;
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

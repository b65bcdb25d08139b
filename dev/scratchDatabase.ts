import {randomUUID} from 'node:crypto';
import {userInfo} from 'node:os';
import {Client} from 'pg';

const SERVER_URL =
  process.env.TEST_DATABASE_URL ??
  `postgres://${userInfo().username}@127.0.0.1:5432/postgres`;

export async function runOnPostgres(statement: string): Promise<void> {
  const client = new Client({
    connectionString: SERVER_URL,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: Error) => {
    throw new Error(
      `PostgreSQL cannot be reached (${error.message}). Start it, or set TEST_DATABASE_URL.`,
    );
  });
  await client.query(statement).finally(() => client.end());
}

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database of its own on the PostgreSQL at `TEST_DATABASE_URL`, for a test or the benchmark. */
export async function scratchDatabase(): Promise<ScratchDatabase> {
  const name = `jamabaki_${randomUUID().replaceAll('-', '')}`;
  await runOnPostgres(`create database ${name}`);
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => runOnPostgres(`drop database ${name} with (force)`),
  };
}

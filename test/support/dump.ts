import {execFileSync} from 'node:child_process';

function run(program, args, input?) {
  try {
    return execFileSync(program, args, {
      input,
      encoding: 'utf8',
      maxBuffer: 100_000_000,
      stdio: 'pipe',
    });
  } catch (error) {
    if (error.code !== 'ENOENT') throw error;
    throw new Error(
      `${program} is not on the PATH. It comes with PostgreSQL's client programs.`,
    );
  }
}

export const dumpOf = databaseUrl =>
  run('pg_dump', ['--clean', '--if-exists', databaseUrl]);

export const loadDump = (databaseUrl, dump) =>
  run(
    'psql',
    ['--single-transaction', '--set=ON_ERROR_STOP=1', '--file=-', databaseUrl],
    dump,
  );

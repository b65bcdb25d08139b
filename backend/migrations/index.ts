import {Migrator, sql, type Migration} from 'kysely';

import type {Store} from '../tables';
import {accounts} from './001-accounts';
import {sync} from './002-sync';
import {sessions} from './003-sessions';

function running(statements: string[]): Migration {
  return {
    async up(db) {
      for (const statement of statements) await sql.raw(statement).execute(db);
    },
  };
}

/** A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': running(accounts),
  '002-sync': running(sync),
  '003-sessions': running(sessions),
};

/** Safe to run from several copies of the server at once: Kysely takes a lock. */
export async function migrate(db: Store): Promise<void> {
  const {error} = await new Migrator({
    db,
    provider: {getMigrations: async () => MIGRATIONS},
  }).migrateToLatest();
  if (error) throw error;
}

import Database from 'better-sqlite3';

import type {SqlConnection} from '@/services/database';

/** The phone's SQLite, for Node. */
export function sqliteFile(path: string): SqlConnection {
  const db = new Database(path);
  return {
    async query(sql, values) {
      const statement = db.prepare(sql);
      if (statement.reader) return statement.all(values);
      statement.run(values);
      return [];
    },
    async close() {
      db.close();
    },
  };
}

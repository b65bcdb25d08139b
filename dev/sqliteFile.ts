import Database from 'better-sqlite3';

import type {SqlConnection, SqlValue} from '@/services/database';

function named(names: string[], values: SqlValue[]): Record<string, SqlValue> {
  const row: Record<string, SqlValue> = {};
  for (let at = 0; at < names.length; at++) row[names[at]] = values[at];
  return row;
}

/** The phone's SQLite, for Node. */
export function sqliteFile(path: string): SqlConnection {
  const db = new Database(path);
  return {
    async query(sql, values) {
      const statement = db.prepare(sql);
      if (!statement.reader) {
        statement.run(values);
        return [];
      }
      // As in expo-sqlite, values leave native code as arrays and get their names in JavaScript.
      const names = statement.columns().map(column => column.name);
      return (statement.raw().all(values) as SqlValue[][]).map(row =>
        named(names, row),
      );
    },
    async close() {
      db.close();
    },
  };
}

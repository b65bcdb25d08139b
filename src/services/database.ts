export type SqlValue = string | number | null;

/** One open SQLite file. */
export interface SqlConnection {
  /** Runs one statement, and gives the rows that it returns, if any. */
  query(sql: string, values: SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}

/** Opens a database by its file name, and makes it if there is none. */
export type OpenDatabase = (name: string) => Promise<SqlConnection>;

import type {SharedStatement} from '@domain/statementRound';
import type {Books} from './books';
import {readValue, writeValue} from './keptValues';

/** The last one of each party, by its id. */
export type SharedStatements = Partial<Record<string, SharedStatement>>;

const KEY = 'sharedStatements';

export async function readSharedStatements({
  db,
}: Pick<Books, 'db'>): Promise<SharedStatements> {
  return (await readValue<SharedStatements>(db, KEY)) ?? {};
}

export function noteSharedStatement(
  books: Books,
  partyId: string,
  shared: SharedStatement,
): Promise<void> {
  return books.db.transaction().execute(async db =>
    writeValue(db, KEY, {
      ...(await readSharedStatements({db})),
      [partyId]: shared,
    }),
  );
}

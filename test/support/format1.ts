import {sql} from 'kysely';

import {sqliteFile} from '@dev/sqliteFile';
import {BOOK_MIGRATIONS} from '@/data/migrations';
import {connect} from '@/data/sqlite';

/** Copies books into a file that has only the first format's tables and columns. */
export async function copyAsFormat1(from, to) {
  const old = await connect(sqliteFile(to), BOOK_MIGRATIONS.slice(0, 1));
  await sql`attach ${from} as newer`.execute(old);
  for (const {name, columns} of await old.introspection.getTables()) {
    const kept = columns
      .map(column => column.name)
      .filter(column => column !== 'tries');
    await old
      .insertInto(name)
      .columns(kept)
      .expression(old.selectFrom(`newer.${name}`).select(kept))
      .execute();
  }
  await old.destroy();
}

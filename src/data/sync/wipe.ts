import {sql} from 'kysely';

import type {PhotoFiles} from '@/services/photos';
import type {Books} from '../books';
import {readValue, writeValue} from '../keptValues';
import type {Db} from '../tables';
import {nameChanges, type NamedChange} from './named';
import {changeOf} from './outbox';
import {PULLED_TABLES} from './startAgain';

const KEY = 'unsentWhenRemoved';
const OWN_TABLES = [
  'outbox',
  'sentOps',
  'refusedOps',
  'photoJobs',
  'keptValues',
] as const;

/** The last version of each record that the server never took. */
async function readUnsent(db: Db): Promise<NamedChange[]> {
  const columns = ['seq', 'recordId', 'tableName', 'payload'] as const;
  const ops = await db
    .selectFrom('refusedOps')
    .select(columns)
    .unionAll(db.selectFrom('outbox').select(columns))
    .orderBy('seq')
    .execute();
  const latest = new Map(ops.map(op => [op.recordId, changeOf(op)]));
  return nameChanges(db, [...latest.values()]);
}

async function listPhotos(db: Db): Promise<string[]> {
  const {rows} = await sql<{storagePath: string | null}>`
    select storagePath from photoJobs
    union select body ->> 'logoUrl' from shops
    union select coalesce(body ->> 'storagePath', body ->> 'logoUrl') from versions
  `.execute(db);
  return rows.flatMap(row => row.storagePath ?? []);
}

/** Wipes a removed member's books and photos, and gives their unsent changes, which alone are kept. It can be run again. */
export async function wipeBooks(
  {db}: Books,
  photoFiles: Pick<PhotoFiles, 'remove'>,
): Promise<NamedChange[]> {
  for (const storagePath of await listPhotos(db))
    await photoFiles.remove(storagePath);
  await sql`pragma secure_delete = on`.execute(db);
  return db.transaction().execute(async tx => {
    const unsent =
      (await readValue<NamedChange[]>(tx, KEY)) ?? (await readUnsent(tx));
    for (const table of [...PULLED_TABLES, ...OWN_TABLES])
      await tx.deleteFrom(table).execute();
    await writeValue(tx, KEY, unsent);
    return unsent;
  });
}

export function discardUnsent({db}: Books): Promise<void> {
  return writeValue(db, KEY, []);
}

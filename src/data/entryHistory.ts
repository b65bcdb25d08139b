import {sql} from 'kysely';

import type {Entry, NamedEntry} from '@domain/records';
import type {Books} from './books';
import {withNames} from './entries';
import {readRecord, readRecords} from './records';
import type {BookTables, Db} from './tables';
import {readVersions, type Version} from './versions';

export interface DetailedEntry extends NamedEntry {
  /** The unit of each line's item, in the lines' order. */
  units: string[];
}

export interface EntryWithHistory {
  entry: DetailedEntry;
  /** Oldest first. */
  versions: Version<DetailedEntry>[];
}

/** Adds names and units to any versions of entries, whether or not they stand in the book. */
export async function withDetails(
  db: Db,
  entries: readonly Entry[],
): Promise<DetailedEntry[]> {
  const asRows = sql<BookTables['entries']>`(
    select key, value as body, value ->> 'partyId' as partyId,
      value ->> 'walletId' as walletId, value ->> 'toWalletId' as toWalletId
    from json_each(${JSON.stringify(entries)})
  )`;
  const named = await withNames(
    db.selectFrom(asRows.as('entries')).orderBy(sql`key`),
  );
  const items = await readRecords(
    db,
    'items',
    entries.flatMap(entry => entry.lines.flatMap(line => line.itemId ?? [])),
  );
  return named.map(entry => ({
    ...entry,
    units: entry.lines.map(line => items.get(line.itemId ?? '')?.unit ?? ''),
  }));
}

export function readEntryWithHistory(
  books: Books,
  entryId: string,
): Promise<EntryWithHistory> {
  return books.db.connection().execute(async db => {
    const versions = await readVersions<Entry>(db, entryId);
    const [entry, ...records] = await withDetails(db, [
      await readRecord(db, 'entries', entryId),
      ...versions.map(version => version.record),
    ]);
    return {
      entry,
      versions: versions.map((version, at) => ({
        ...version,
        record: records[at],
      })),
    };
  });
}

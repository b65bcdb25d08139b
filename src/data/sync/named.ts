import type {Change} from '@domain/records';
import {withDetails, type DetailedEntry} from '../entryHistory';
import type {Db} from '../tables';

export type NamedChange =
  | Exclude<Change, {table: 'entries'}>
  | {table: 'entries'; record: DetailedEntry};

/** Adds names to the entries among unsent changes. A party may itself be one of the changes, and not in the books. */
export async function nameChanges(
  db: Db,
  changes: Change[],
): Promise<NamedChange[]> {
  const entries = await withDetails(
    db,
    changes.flatMap(({table, record}) => (table === 'entries' ? [record] : [])),
  );
  const byVersion = new Map(entries.map(entry => [entry.versionId, entry]));
  const partyNames = new Map<string | null, string>(
    changes.flatMap(({table, record}) =>
      table === 'parties' ? [[record.id, record.name]] : [],
    ),
  );

  return changes.map(change => {
    if (change.table !== 'entries') return change;
    const entry = byVersion.get(change.record.versionId) as DetailedEntry;
    const partyName = entry.partyName ?? partyNames.get(entry.partyId) ?? null;
    return {table: 'entries', record: {...entry, partyName}};
  });
}

import {saveAll} from '@/data/save';
import type {DuplicateCandidate} from '@domain/duplicates';
import type {UnsavedChange} from '@domain/records';
import type {Translate} from '@i18n/translate';
import type {Books} from '@/data/books';
import {findDuplicate} from '@/data/duplicates';
import {askToSaveAnyway} from './askToSaveAnyway';
import {EntryRow} from './EntryRow';

/** True if the entry may be saved: it repeats nothing, or the user saw the earlier one and said to go on. */
async function confirmNotDuplicate(
  books: Books,
  entry: DuplicateCandidate,
  t: Translate,
): Promise<boolean> {
  const duplicate = await findDuplicate(books, entry);
  if (!duplicate) return true;
  const {reason, earlier} = duplicate;
  return askToSaveAnyway(
    t,
    t(`ledger.${reason}`, {name: earlier.partyName ?? ''}),
    <EntryRow entry={earlier} />,
  );
}

/** Saves all of the changes or, if an entry seems a repeat and the user thinks better of it, none. Says whether it did. */
export async function saveUnlessRepeat(
  books: Books,
  changes: UnsavedChange[],
  t: Translate,
): Promise<boolean> {
  for (const {table, record} of changes)
    if (table === 'entries' && !(await confirmNotDuplicate(books, record, t)))
      return false;
  await saveAll(books, changes);
  return true;
}

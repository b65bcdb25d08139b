import type {DuplicateCandidate} from '@domain/duplicates';
import type {Translate} from '@i18n/translate';
import type {Books} from '@/data/books';
import {findDuplicate} from '@/data/duplicates';
import {ask} from '@/store/dialog';
import {RowGroup} from '../ui/Card';
import {EntryRow} from './EntryRow';

/** True if the entry may be saved: it repeats nothing, or the user saw the earlier one and said to go on. */
export async function confirmNotDuplicate(
  books: Books,
  entry: DuplicateCandidate,
  t: Translate,
): Promise<boolean> {
  const duplicate = await findDuplicate(books, entry);
  if (!duplicate) return true;
  return ask({
    title: t('ledger.duplicateTitle'),
    message: t(`ledger.${duplicate.reason}`, {
      name: duplicate.earlier.partyName ?? '',
    }),
    detail: (
      <RowGroup>
        <EntryRow entry={duplicate.earlier} />
      </RowGroup>
    ),
    yes: t('common.saveAnyway'),
  });
}

import type {Item} from '@domain/records';
import {searchKey} from '@domain/text';
import type {Translate} from '@i18n/translate';
import type {Books} from '@/data/books';
import {listItems} from '@/data/items';
import {askToSaveAnyway} from '../ledger/askToSaveAnyway';
import {StockedItemRow} from './StockedItemRow';

/** True if the item may be saved: no other has its name, or the user saw the other and said to go on. */
export async function confirmNameIsNew(
  books: Books,
  item: Pick<Item, 'id' | 'name'>,
  t: Translate,
): Promise<boolean> {
  const nameKey = searchKey(item.name);
  const twin = (await listItems(books)).find(
    other => other.id !== item.id && other.nameKey === nameKey,
  );
  if (!twin) return true;
  return askToSaveAnyway(
    t,
    t('items.sameName'),
    <StockedItemRow item={twin} />,
  );
}

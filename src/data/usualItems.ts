import type {BillKind} from '@domain/bills';
import {groupBy} from '@domain/groupBy';
import type {Entry} from '@domain/records';
import type {Books} from './books';
import {latestFirst} from './entries';
import {listItems, type StockedItem} from './items';
import {fromBodies} from './records';

const RECENT_ENTRIES = 150;

/** Every item, starting with those most often on recent bills of a kind. */
export async function listUsualItemsFirst(
  books: Books,
  kind: BillKind,
): Promise<StockedItem[]> {
  const recent = fromBodies<Entry>(
    await latestFirst(books.db).select('body').limit(RECENT_ENTRIES).execute(),
  );
  const linesByItem = groupBy(
    recent
      .filter(entry => entry.kind === kind && entry.status === 'active')
      .flatMap(entry => entry.lines),
    line => line.itemId,
  );
  const timesBilled = (item: StockedItem): number =>
    linesByItem.get(item.id)?.length ?? 0;
  return (await listItems(books)).sort(
    (a, b) => timesBilled(b) - timesBilled(a),
  );
}

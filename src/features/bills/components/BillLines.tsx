import {useState, type ReactNode} from 'react';

import {
  addItemLine,
  freeLine,
  itemLine,
  putLine,
  type BillKind,
} from '@domain/bills';
import {LIMITS} from '@domain/limits';
import type {Line} from '@domain/records';
import {FieldFrame} from '@/components/form/FieldFrame';
import {RowGroup} from '@/components/ui/Card';
import {Notice} from '@/components/ui/Notice';
import type {StockedItem} from '@/data/items';
import {useBooks} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';
import {AddToBillSheet} from './AddToBillSheet';
import {ItemShortcuts} from './ItemShortcuts';
import {LineRow} from './LineRow';
import {LineSheet} from './LineSheet';

interface Props {
  kind: BillKind;
  lines: Line[];
  items: StockedItem[];
  error?: string;
  onChange(lines: Line[]): void;
}

/** A bill's lines, and the ways to add one. */
export function BillLines({
  kind,
  lines,
  items,
  error,
  onChange,
}: Props): ReactNode {
  const t = useWords();
  const {newId} = useBooks();
  const [openLine, setOpenLine] = useState<Line | null>(null);
  const [searching, setSearching] = useState(false);

  const unitOf = (line: Line): string =>
    items.find(item => item.id === line.itemId)?.unit ?? '';

  function addItem(item: StockedItem): void {
    setSearching(false);
    const line = itemLine(newId(), kind, item);
    // A delivery is rarely of one unit at the old cost, so a purchase asks first.
    if (kind === 'purchase' || line.unitPrice === 0) setOpenLine(line);
    else onChange(addItemLine(lines, line));
  }

  function addFreeText(text: string): void {
    setSearching(false);
    setOpenLine(freeLine(newId(), text, 0));
  }

  function put(line: Line): void {
    setOpenLine(null);
    onChange(putLine(lines, line));
  }

  function remove({id}: Line): void {
    setOpenLine(null);
    onChange(lines.filter(line => line.id !== id));
  }

  return (
    <>
      {lines.length < LIMITS.linesInBill ? (
        <ItemShortcuts
          items={items}
          onSearch={() => setSearching(true)}
          onItem={addItem}
        />
      ) : (
        <Notice
          wash="late"
          text={t('bills.full', {most: LIMITS.linesInBill})}
        />
      )}
      {lines.length > 0 && (
        <FieldFrame hideLabel label={t('ledger.goods')} error={error}>
          <RowGroup>
            {lines.map(line => (
              <LineRow
                key={line.id}
                line={line}
                unit={unitOf(line)}
                onOpen={setOpenLine}
                onChange={put}
                onRemove={remove}
              />
            ))}
          </RowGroup>
        </FieldFrame>
      )}
      {openLine && (
        <LineSheet
          kind={kind}
          line={openLine}
          unit={unitOf(openLine)}
          isNew={!lines.some(line => line.id === openLine.id)}
          onDone={put}
          onRemove={remove}
          onClose={() => setOpenLine(null)}
        />
      )}
      {searching && (
        <AddToBillSheet
          kind={kind}
          items={items}
          onItem={addItem}
          onFreeText={addFreeText}
          onClose={() => setSearching(false)}
        />
      )}
    </>
  );
}

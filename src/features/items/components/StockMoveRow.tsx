import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import type {Quantity} from '@domain/quantity';
import type {Item} from '@domain/records';
import {entrySubject, entryTitle} from '@i18n/describe';
import {signed} from '@/components/ledger/signed';
import {FigureRow} from '@/components/ui/FigureRow';
import type {StockHistoryRow} from '@/data/stockHistory';
import {useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';

interface Props {
  item: Item;
  row: StockHistoryRow;
}

/** One of an item's movements, with the stock that it left. */
export function StockMoveRow({
  item,
  row: {entry, lineNo, change, qty},
}: Props): ReactNode {
  const t = useWords();
  const format = useFormat();
  const {navigate} = useNavigation();
  const inUnits = (figure: Quantity): string =>
    format.quantity(figure, item.unit);

  if (!entry) {
    return (
      <FigureRow
        title={t('items.openingStock')}
        detail={t('items.atPrice', {amount: format.money(item.openingCost)})}
        figure={inUnits(qty)}
      />
    );
  }

  const day = format.nearDay(entry.date);
  const words =
    entry.kind === 'stock_count'
      ? {title: entryTitle(entry, t), detail: format.parts(day, entry.note)}
      : {
          title: entrySubject(entry, t),
          detail: format.parts(
            entry.twinPhone && format.phone(entry.twinPhone),
            day,
            entryTitle(entry, t),
            t('items.atPrice', {
              amount: format.money(entry.lines[lineNo].unitPrice),
            }),
          ),
        };
  return (
    <FigureRow
      {...words}
      figure={signed(change, inUnits)}
      figureTone={change > 0 ? 'good' : 'ink'}
      underFigure={t('items.running', {quantity: inUnits(qty)})}
      onPress={() => navigate('Entry', {entryId: entry.id})}
    />
  );
}

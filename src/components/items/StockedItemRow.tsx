import type {ReactNode} from 'react';

import {stockLevel} from '@domain/stock';
import type {StockedItem} from '@/data/items';
import {useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';
import {Badge} from '../ui/Badge';
import {FigureRow} from '../ui/FigureRow';

/** An item with its stock and cost, for a member who may see them. */
export function StockedItemRow({
  item,
  onPress,
}: {
  item: StockedItem;
  onPress?(): void;
}): ReactNode {
  const t = useWords();
  const format = useFormat();
  const level = stockLevel(item.qty, item.lowStockAt);
  return (
    <FigureRow
      title={item.name}
      detail={t('items.sellsAt', {amount: format.money(item.salePrice)})}
      figure={format.quantity(item.qty, item.unit)}
      figureTone={level === 'enough' ? 'ink' : 'bad'}
      underFigure={t('items.costs', {
        amount: format.money(Math.round(item.avgCost)),
      })}
      onPress={onPress}>
      {level !== 'enough' && <Badge wash="bad" text={t(`items.${level}`)} />}
    </FigureRow>
  );
}

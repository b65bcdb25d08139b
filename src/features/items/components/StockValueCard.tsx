import type {ReactNode} from 'react';

import {sumOf} from '@domain/decimals';
import {stockValue, type Stock} from '@domain/stock';
import {DarkCard} from '@/components/ui/Card';
import {Figure} from '@/components/ui/Figure';
import {Text} from '@/components/ui/Text';
import {useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';

export function StockValueCard({items}: {items: Stock[]}): ReactNode {
  const t = useWords();
  const format = useFormat();
  return (
    <DarkCard>
      <Text size="label" tone="faint">
        {format.parts(
          t('items.stockValue'),
          t('ledger.items', {count: items.length}),
        )}
      </Text>
      <Figure size="hero" tone="white">
        {format.money(sumOf(items, stockValue))}
      </Figure>
    </DarkCard>
  );
}

import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {Paisa} from '@domain/money';
import {stockLevel, stockValue} from '@domain/stock';
import {DarkCard} from '@/components/ui/Card';
import {Figure} from '@/components/ui/Figure';
import {Text} from '@/components/ui/Text';
import type {StockedItem} from '@/data/items';
import {useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';

export function StockCard({item}: {item: StockedItem}): ReactNode {
  const t = useWords();
  const format = useFormat();
  const level = stockLevel(item.qty, item.lowStockAt);
  return (
    <DarkCard>
      <Text size="label" tone="faint">
        {t('items.inStock')}
      </Text>
      <Figure size="hero" tone={level === 'enough' ? 'white' : 'badBright'}>
        {format.quantity(item.qty, item.unit)}
      </Figure>
      {level !== 'enough' && (
        <Text size="label" tone="badBright">
          {t(level === 'low' ? 'items.low' : 'items.negativeAdvice')}
        </Text>
      )}
      <View className="mt-3 flex-row flex-wrap gap-x-4 gap-y-2 border-t border-label pt-3">
        <Fact label={t('items.salePrice')} amount={item.salePrice} />
        <Fact
          label={t('items.averageCost')}
          amount={Math.round(item.avgCost)}
        />
        <Fact label={t('items.stockValue')} amount={stockValue(item)} />
      </View>
    </DarkCard>
  );
}

function Fact({label, amount}: {label: string; amount: Paisa}): ReactNode {
  const {money} = useFormat();
  return (
    <View accessible className="max-w-full grow">
      <Text size="caption" tone="faint">
        {label}
      </Text>
      <Text size="label" tone="white">
        {money(amount)}
      </Text>
    </View>
  );
}

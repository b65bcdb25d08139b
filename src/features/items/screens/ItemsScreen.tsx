import {useNavigation} from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Plus from 'lucide-react-native/icons/plus';
import {useMemo, useState, type ReactNode} from 'react';
import {View} from 'react-native';

import {searchItems} from '@domain/itemSearch';
import {LEVELS_SHOWN, stockLevel} from '@domain/stock';
import {SearchBox} from '@/components/form/SearchBox';
import {StockedItemRow} from '@/components/items/StockedItemRow';
import {Blank, NoMatch} from '@/components/ui/Blank';
import {Button} from '@/components/ui/Button';
import {RowGroup} from '@/components/ui/Card';
import {Chips} from '@/components/ui/Chips';
import {FloatingButton} from '@/components/ui/FloatingButton';
import {List} from '@/components/ui/List';
import {Screen} from '@/components/ui/Screen';
import {listItems} from '@/data/items';
import {useRead} from '@/hooks/useRead';
import {useWords} from '@/hooks/useWords';
import {StockValueCard} from '../components/StockValueCard';

type Shown = keyof typeof LEVELS_SHOWN;

export function ItemsScreen(): ReactNode {
  const t = useWords();
  const {navigate} = useNavigation();
  const [filter, setFilter] = useState<Shown>('all');
  const [typed, setTyped] = useState('');
  const items = useRead(['items'], listItems);
  const shown = useMemo(
    () =>
      items.data &&
      searchItems(items.data, typed).filter(item =>
        LEVELS_SHOWN[filter].includes(stockLevel(item.qty, item.lowStockAt)),
      ),
    [items.data, filter, typed],
  );
  const adding = {
    icon: Plus,
    label: t('items.add'),
    onPress: (): void => navigate('ItemForm'),
  };

  if (items.data?.length === 0) {
    return (
      <Screen root title={t('tabs.items')}>
        <Blank
          icon={Package}
          title={t('items.emptyTitle')}
          message={t('items.emptyBody')}>
          <Button {...adding} />
        </Blank>
      </Screen>
    );
  }

  const showsAll = filter === 'all' && typed === '';
  const noneInFilter = (
    <Blank
      icon={PackageCheck}
      title={t(filter === 'low' ? 'items.noneLow' : 'items.noneNegative')}>
      <Button
        look="secondary"
        label={t('items.showAll')}
        onPress={() => setFilter('all')}
      />
    </Blank>
  );
  return (
    <Screen root fixed title={t('tabs.items')}>
      <View className="gap-2 px-5 pb-2">
        <SearchBox
          label={t('items.search')}
          defaultValue={typed}
          onChangeText={setTyped}
        />
        <Chips<Shown>
          scroll
          label={t('parties.show')}
          choices={[
            {value: 'all', label: t('common.all')},
            {value: 'low', label: t('items.low')},
            {value: 'negative', label: t('items.negative')},
          ]}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <List
        key={filter}
        reading={items}
        rows={shown}
        keyOf={item => item.id}
        renderRow={item => (
          <RowGroup>
            <StockedItemRow
              item={item}
              onPress={() => navigate('Item', {itemId: item.id})}
            />
          </RowGroup>
        )}
        header={showsAll && shown && <StockValueCard items={shown} />}
        empty={typed ? <NoMatch /> : noneInFilter}
        underFloatingButton
      />
      <FloatingButton {...adding} />
    </Screen>
  );
}

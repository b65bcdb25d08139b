import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactNode} from 'react';

import type {Day} from '@domain/days';
import {Blank} from '@/components/ui/Blank';
import {Button} from '@/components/ui/Button';
import {RowGroup} from '@/components/ui/Card';
import {IconButton} from '@/components/ui/IconButton';
import {List} from '@/components/ui/List';
import {LoadedScreen, Screen} from '@/components/ui/Screen';
import {readItem} from '@/data/items';
import {readStockHistory} from '@/data/stockHistory';
import {useCan} from '@/hooks/useBooks';
import {usePagedRead, useRead} from '@/hooks/useRead';
import {useWords} from '@/hooks/useWords';
import type {ScreenProps} from '@/navigation/routes';
import {StockCard} from '../components/StockCard';
import {StockMoveRow} from '../components/StockMoveRow';

export function ItemScreen({
  route,
  navigation,
}: ScreenProps<'Item'>): ReactNode {
  const {itemId} = route.params;
  const t = useWords();
  const can = useCan();
  const reading = useRead(['item', itemId], books => readItem(books, itemId));
  const history = usePagedRead(
    ['stockHistory', itemId],
    (books, beforeDay?: Day) => readStockHistory(books, itemId, beforeDay),
  );

  const edit = can('manageStock') && (
    <IconButton
      icon={Pencil}
      label={t('items.edit')}
      onPress={() => navigation.navigate('ItemForm', {itemId})}
    />
  );
  const count = can('manageStock') && (
    <Button
      icon={ClipboardCheck}
      label={t('items.count')}
      onPress={() => navigation.navigate('StockCount', {itemId})}
    />
  );

  return (
    <LoadedScreen reading={reading}>
      {item => (
        <Screen fixed title={item.name} actions={edit} footer={count}>
          <List
            reading={history}
            rows={history.data}
            keyOf={({entry, lineNo}) =>
              entry ? `${entry.id} ${lineNo}` : 'opening'
            }
            renderRow={row => (
              <RowGroup>
                <StockMoveRow item={item} row={row} />
              </RowGroup>
            )}
            header={<StockCard item={item} />}
            empty={
              <Blank
                icon={PackageOpen}
                title={t('items.noMovesTitle')}
                message={t('items.noMovesBody')}
              />
            }
          />
        </Screen>
      )}
    </LoadedScreen>
  );
}

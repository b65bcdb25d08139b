import PackagePlus from 'lucide-react-native/icons/package-plus';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import {useState, type ReactNode} from 'react';

import {usualPrice, type BillKind} from '@domain/bills';
import {searchItems} from '@domain/itemSearch';
import {SearchBox} from '@/components/form/SearchBox';
import {RowGroup} from '@/components/ui/Card';
import {FigureRow} from '@/components/ui/FigureRow';
import {MenuRow} from '@/components/ui/MenuRow';
import {FirstMatches, SearchSheetBody} from '@/components/ui/SearchSheet';
import {Sheet} from '@/components/ui/Sheet';
import type {StockedItem} from '@/data/items';
import {useCan, useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';
import {NewItemSheet} from './NewItemSheet';

interface Props {
  kind: BillKind;
  items: StockedItem[];
  onItem(item: StockedItem): void;
  onFreeText(text: string): void;
  onClose(): void;
}

/** Finds an item, or adds one. It is a sheet so that the matches have room above a small phone's keyboard. */
export function AddToBillSheet({
  kind,
  items,
  onItem,
  onFreeText,
  onClose,
}: Props): ReactNode {
  const t = useWords();
  const can = useCan();
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const [adding, setAdding] = useState(false);
  const name = typed.trim();

  const otherWays = (
    <RowGroup>
      <MenuRow
        icon={PencilLine}
        label={t('bills.freeLine')}
        detail={name || t('bills.freeLineHint')}
        onPress={() => onFreeText(name)}
      />
      {can('manageStock') && (
        <MenuRow
          icon={PackagePlus}
          label={t('bills.newItem')}
          detail={name}
          onPress={() => setAdding(true)}
        />
      )}
    </RowGroup>
  );

  return (
    <>
      <Sheet title={t('bills.addToBill')} onClose={onClose}>
        <SearchSheetBody>
          <SearchBox
            autoFocus
            label={t('bills.search')}
            defaultValue={typed}
            onChangeText={setTyped}
          />
          {name === '' && otherWays}
          <FirstMatches
            rows={searchItems(items, typed)}
            renderRow={item => (
              <FigureRow
                key={item.id}
                title={item.name}
                detail={
                  can('seeStock')
                    ? t('bills.inStock', {
                        quantity: format.quantity(item.qty, item.unit),
                      })
                    : item.unit
                }
                figure={format.money(usualPrice(kind, item))}
                onPress={() => onItem(item)}
              />
            )}
          />
          {name !== '' && otherWays}
        </SearchSheetBody>
      </Sheet>
      {adding && (
        <NewItemSheet
          name={name}
          onSaved={onItem}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}

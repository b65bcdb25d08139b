import {useState, type ReactNode} from 'react';

import {searchItems} from '@domain/itemSearch';
import {SearchBox} from '@/components/form/SearchBox';
import {StockedItemRow} from '@/components/items/StockedItemRow';
import {NoMatch} from '@/components/ui/Blank';
import {Loaded} from '@/components/ui/Loaded';
import {FirstMatches, SearchSheetBody} from '@/components/ui/SearchSheet';
import {Sheet} from '@/components/ui/Sheet';
import {listItems, type StockedItem} from '@/data/items';
import {useRead} from '@/hooks/useRead';
import {useWords} from '@/hooks/useWords';

interface Props {
  onPick(itemId: string): void;
  onClose(): void;
}

export function ChooseItemSheet({onPick, onClose}: Props): ReactNode {
  const t = useWords();
  const [typed, setTyped] = useState('');
  const reading = useRead(['items'], listItems);

  function renderMatches(items: StockedItem[]): ReactNode {
    const found = searchItems(items, typed);
    if (found.length === 0) return <NoMatch />;
    return (
      <FirstMatches
        rows={found}
        renderRow={item => (
          <StockedItemRow
            key={item.id}
            item={item}
            onPress={() => onPick(item.id)}
          />
        )}
      />
    );
  }

  return (
    <Sheet title={t('items.choose')} onClose={onClose}>
      <SearchSheetBody>
        <SearchBox
          label={t('items.search')}
          defaultValue={typed}
          onChangeText={setTyped}
        />
        <Loaded reading={reading}>{renderMatches}</Loaded>
      </SearchSheetBody>
    </Sheet>
  );
}

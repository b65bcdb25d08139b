import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {Icon} from '@/components/ui/Icon';
import {PillButton} from '@/components/ui/PillButton';
import {SideScroll} from '@/components/ui/SideScroll';
import {Text} from '@/components/ui/Text';
import type {StockedItem} from '@/data/items';
import {useWords} from '@/hooks/useWords';

const USUAL_ITEMS = 10;

interface Props {
  /** The usual ones first. */
  items: StockedItem[];
  onSearch(): void;
  onItem(item: StockedItem): void;
}

/** The way into the item search, with the shop's usual items a tap away under it. */
export function ItemShortcuts({items, onSearch, onItem}: Props): ReactNode {
  const t = useWords();
  return (
    <View className="gap-2">
      <Pressable
        role="button"
        onPress={() => onSearch()}
        className="min-h-14 flex-row items-center gap-2.5 rounded-xl border border-border bg-white px-4 active:bg-pressed">
        <Icon glyph={Search} tone="muted" />
        <Text tone="muted" className="shrink">
          {t('bills.search')}
        </Text>
      </Pressable>
      {items.length > 0 && (
        <SideScroll>
          {items.slice(0, USUAL_ITEMS).map(item => (
            <PillButton
              key={item.id}
              icon={Plus}
              label={item.name}
              name={t('bills.addNamed', {name: item.name})}
              onPress={() => onItem(item)}
            />
          ))}
        </SideScroll>
      )}
    </View>
  );
}

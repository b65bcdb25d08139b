import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import Package from 'lucide-react-native/icons/package';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import type {MessageKey} from '@i18n/messages';
import {Icon, type Glyph} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {useWords} from '@/hooks/useWords';
import type {TabParams} from './routes';

const TABS: Record<keyof TabParams, {label: MessageKey; icon: Glyph}> = {
  Home: {label: 'tabs.home', icon: House},
  Parties: {label: 'tabs.parties', icon: Users},
  Items: {label: 'tabs.items', icon: Package},
  Cashbook: {label: 'tabs.cashbook', icon: Wallet},
  Reports: {label: 'tabs.reports', icon: ChartColumn},
  More: {label: 'tabs.more', icon: Menu},
};

/** Our own bar, because the library's has a fixed height that clips Urdu and large text. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const t = useWords();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-white px-1"
      style={{paddingBottom: insets.bottom}}>
      {state.routes.map((route, at) => {
        const {label, icon} = TABS[route.name as keyof TabParams];
        const tone = at === state.index ? 'accent' : 'muted';
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={at === state.index}
            onPress={() => navigation.navigate(route.name)}
            className="min-h-14 min-w-11 grow items-center justify-center gap-0.5 py-1.5 active:opacity-60">
            <Icon glyph={icon} tone={tone} size={22} />
            <Text size="tab" tone={tone} maxFontSizeMultiplier={1.3}>
              {t(label)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

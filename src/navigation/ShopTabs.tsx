import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';

import {CrashGuard} from '@/components/ui/CrashGuard';
import {CashbookScreen} from '@/features/cashbook/screens/CashbookScreen';
import {HomeScreen} from '@/features/home/screens/HomeScreen';
import {ItemsScreen} from '@/features/items/screens/ItemsScreen';
import {PartiesScreen} from '@/features/parties/screens/PartiesScreen';
import {ReportsScreen} from '@/features/reports/screens/ReportsScreen';
import {MoreScreen} from '@/features/settings/screens/MoreScreen';
import {useCan} from '@/hooks/useBooks';
import type {TabParams} from './routes';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function ShopTabs(): ReactNode {
  const can = useCan();
  return (
    <Tabs.Navigator
      screenOptions={{headerShown: false}}
      screenLayout={({children}) => <CrashGuard>{children}</CrashGuard>}
      tabBar={props => <TabBar {...props} />}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      {can('manageParties') && (
        <Tabs.Screen name="Parties" component={PartiesScreen} />
      )}
      {can('manageStock') && (
        <Tabs.Screen name="Items" component={ItemsScreen} />
      )}
      {can('viewReports') && (
        <Tabs.Screen name="Cashbook" component={CashbookScreen} />
      )}
      {can('viewReports') && (
        <Tabs.Screen name="Reports" component={ReportsScreen} />
      )}
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}

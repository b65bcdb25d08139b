import {billRoutes} from '@/features/bills/routes';
import {cashbookRoutes} from '@/features/cashbook/routes';
import {itemRoutes} from '@/features/items/routes';
import {partyRoutes} from '@/features/parties/routes';
import {settingsRoutes} from '@/features/settings/routes';
import {statementRoutes} from '@/features/statements/routes';
import type {Routes} from './routes';
import {ShopTabs} from './ShopTabs';

export const shopRoutes: Routes = {
  Tabs: {component: ShopTabs},
  ...partyRoutes,
  ...billRoutes,
  ...itemRoutes,
  ...cashbookRoutes,
  ...statementRoutes,
  ...settingsRoutes,
};

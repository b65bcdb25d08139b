import type {Routes} from '@/navigation/routes';
import {AboutScreen} from './screens/AboutScreen';
import {ShopDetailsScreen} from './screens/ShopDetailsScreen';

export const settingsRoutes: Routes = {
  ShopDetails: {component: ShopDetailsScreen},
  About: {component: AboutScreen},
};

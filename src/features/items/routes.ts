import {AS_SHEET, type Routes} from '@/navigation/routes';
import {ItemFormScreen} from './screens/ItemFormScreen';
import {ItemScreen} from './screens/ItemScreen';
import {StockCountSheet} from './screens/StockCountSheet';

export const itemRoutes: Routes = {
  Item: {component: ItemScreen},
  ItemForm: {component: ItemFormScreen},
  StockCount: {component: StockCountSheet, options: AS_SHEET},
};

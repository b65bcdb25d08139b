import type {Routes} from '@/navigation/routes';
import {DocumentsScreen} from './screens/DocumentsScreen';
import {SearchScreen} from './screens/SearchScreen';

export const searchRoutes: Routes = {
  Search: {component: SearchScreen},
  Documents: {component: DocumentsScreen},
};

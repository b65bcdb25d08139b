import type {Routes} from '@/navigation/routes';
import {PhotoScreen} from './screens/PhotoScreen';
import {ScanScreen} from './screens/ScanScreen';

export const scannerRoutes: Routes = {
  Scan: {component: ScanScreen},
  Photo: {component: PhotoScreen},
};

import type {Routes} from '@/navigation/routes';
import {PrinterScreen} from './screens/PrinterScreen';

export const printingRoutes: Routes = {
  Printer: {component: PrinterScreen},
};

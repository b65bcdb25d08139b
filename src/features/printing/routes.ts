import type {Routes} from '@/navigation/routes';

export const printingRoutes: Routes = {};

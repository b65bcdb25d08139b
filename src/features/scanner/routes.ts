import type {Routes} from '@/navigation/routes';

export const scannerRoutes: Routes = {};

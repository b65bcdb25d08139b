import type {Routes} from '@/navigation/routes';

export const billRoutes: Routes = {};

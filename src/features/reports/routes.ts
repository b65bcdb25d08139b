import type {Routes} from '@/navigation/routes';

export const reportRoutes: Routes = {};

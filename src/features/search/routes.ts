import type {Routes} from '@/navigation/routes';

export const searchRoutes: Routes = {};

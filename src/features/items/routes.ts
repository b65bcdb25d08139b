import type {Routes} from '@/navigation/routes';

export const itemRoutes: Routes = {};

import type {Routes} from '@/navigation/routes';

export const staffRoutes: Routes = {};

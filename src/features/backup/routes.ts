import type {Routes} from '@/navigation/routes';

export const backupRoutes: Routes = {};

import type {Routes} from '@/navigation/routes';

export const desktopRoutes: Routes = {};

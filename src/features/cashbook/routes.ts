import type {Routes} from '@/navigation/routes';

export const cashbookRoutes: Routes = {};

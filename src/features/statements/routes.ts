import type {Routes} from '@/navigation/routes';

export const statementRoutes: Routes = {};

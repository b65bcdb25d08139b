import type {Routes} from '@/navigation/routes';

export const voiceRoutes: Routes = {};

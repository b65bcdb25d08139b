import type {Routes} from '@/navigation/routes';
import {BackupScreen} from './screens/BackupScreen';
import {RemovedScreen} from './screens/RemovedScreen';
import {RestoringScreen} from './screens/RestoringScreen';

export const backupRoutes: Routes = {Backup: {component: BackupScreen}};
export const restoreRoutes: Routes = {Restore: {component: RestoringScreen}};
export const removedRoutes: Routes = {Removed: {component: RemovedScreen}};

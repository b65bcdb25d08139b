import type {Routes} from '@/navigation/routes';
import {BackupScreen} from './screens/BackupScreen';
import {RemovedScreen} from './screens/RemovedScreen';
import {RestoreScreen} from './screens/RestoreScreen';

export const backupRoutes: Routes = {Backup: {component: BackupScreen}};
export const restoreRoutes: Routes = {Restore: {component: RestoreScreen}};
export const removedRoutes: Routes = {Removed: {component: RemovedScreen}};

import {backupRoutes} from '@/features/backup/routes';
import {billRoutes} from '@/features/bills/routes';
import {cashbookRoutes} from '@/features/cashbook/routes';
import {desktopRoutes} from '@/features/desktop/routes';
import {itemRoutes} from '@/features/items/routes';
import {partyRoutes} from '@/features/parties/routes';
import {printingRoutes} from '@/features/printing/routes';
import {reportRoutes} from '@/features/reports/routes';
import {scannerRoutes} from '@/features/scanner/routes';
import {searchRoutes} from '@/features/search/routes';
import {settingsRoutes} from '@/features/settings/routes';
import {staffRoutes} from '@/features/staff/routes';
import {statementRoutes} from '@/features/statements/routes';
import {voiceRoutes} from '@/features/voice/routes';
import type {Routes} from './routes';
import {ShopTabs} from './ShopTabs';

export const shopRoutes: Routes = {
  Tabs: {component: ShopTabs},
  ...partyRoutes,
  ...billRoutes,
  ...itemRoutes,
  ...cashbookRoutes,
  ...statementRoutes,
  ...reportRoutes,
  ...voiceRoutes,
  ...scannerRoutes,
  ...searchRoutes,
  ...backupRoutes,
  ...staffRoutes,
  ...desktopRoutes,
  ...printingRoutes,
  ...settingsRoutes,
};

import type {Routes} from '@/navigation/routes';
import {LinkDesktopScreen} from './screens/LinkDesktopScreen';
import {LinkScannerScreen} from './screens/LinkScannerScreen';

export const desktopRoutes: Routes = {
  LinkDesktop: {component: LinkDesktopScreen},
  LinkScanner: {component: LinkScannerScreen},
};

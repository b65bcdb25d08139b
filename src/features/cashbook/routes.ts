import {AS_SHEET, type Routes} from '@/navigation/routes';
import {CashEntrySheet} from './screens/CashEntrySheet';
import {CountCashSheet} from './screens/CountCashSheet';
import {TransferSheet} from './screens/TransferSheet';
import {WalletFormScreen} from './screens/WalletFormScreen';

export const cashbookRoutes: Routes = {
  CashEntry: {component: CashEntrySheet, options: AS_SHEET},
  Transfer: {component: TransferSheet, options: AS_SHEET},
  CountCash: {component: CountCashSheet, options: AS_SHEET},
  WalletForm: {component: WalletFormScreen},
};

import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Clock from 'lucide-react-native/icons/clock';
import Package from 'lucide-react-native/icons/package';
import Scale from 'lucide-react-native/icons/scale';

export const REPORTS = {
  cashFlow: {route: 'CashFlowReport', icon: ArrowDownUp},
  ageing: {route: 'AgeingReport', icon: Clock},
  stock: {route: 'StockReport', icon: Package},
  balances: {route: 'BalancesReport', icon: Scale},
} as const;

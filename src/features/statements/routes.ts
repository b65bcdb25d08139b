import type {Routes} from '@/navigation/routes';
import {StatementRoundScreen} from './screens/StatementRoundScreen';
import {StatementScreen} from './screens/StatementScreen';

export const statementRoutes: Routes = {
  Statement: {component: StatementScreen},
  StatementRound: {component: StatementRoundScreen},
};

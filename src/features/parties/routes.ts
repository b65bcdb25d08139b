import {AS_SHEET, type Routes} from '@/navigation/routes';
import {DealingSheet} from './screens/DealingSheet';
import {PartyFormScreen} from './screens/PartyFormScreen';
import {PartyScreen} from './screens/PartyScreen';

export const partyRoutes: Routes = {
  Party: {component: PartyScreen},
  PartyForm: {component: PartyFormScreen},
  Dealing: {component: DealingSheet, options: AS_SHEET},
};

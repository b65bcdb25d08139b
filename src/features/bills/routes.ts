import {AS_SHEET, type Routes} from '@/navigation/routes';
import {BillEditorScreen} from './screens/BillEditorScreen';
import {ConflictScreen} from './screens/ConflictScreen';
import {EntryScreen} from './screens/EntryScreen';
import {WalkInSheet} from './screens/WalkInSheet';

export const billRoutes: Routes = {
  BillEditor: {component: BillEditorScreen},
  WalkInSale: {component: WalkInSheet, options: AS_SHEET},
  Entry: {component: EntryScreen},
  Conflict: {component: ConflictScreen},
};

import type {Routes} from '@/navigation/routes';
import {MemberFormScreen} from './screens/MemberFormScreen';
import {PhonesScreen} from './screens/PhonesScreen';
import {StaffScreen} from './screens/StaffScreen';

export const staffRoutes: Routes = {
  Staff: {component: StaffScreen},
  MemberForm: {component: MemberFormScreen},
  Phones: {component: PhonesScreen},
};

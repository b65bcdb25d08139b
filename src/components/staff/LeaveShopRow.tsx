import DoorOpen from 'lucide-react-native/icons/door-open';
import type {ReactNode} from 'react';

import {useWords} from '@/hooks/useWords';
import {MenuRow} from '../ui/MenuRow';
import {useLeaveShop} from './useLeaveShop';

export function LeaveShopRow(): ReactNode {
  const t = useWords();
  const leaving = useLeaveShop();
  return (
    <MenuRow
      danger
      icon={DoorOpen}
      label={t('staff.leave')}
      onPress={leaving.run}
    />
  );
}

import CloudOff from 'lucide-react-native/icons/cloud-off';

import {removeMember} from '@/api/staff';
import {countUnsent} from '@/data/sync/status';
import {useApi} from '@/hooks/useApi';
import {useOpenShop} from '@/hooks/useBooks';
import {useServices} from '@/hooks/useServices';
import {useBackupStatus} from '@/hooks/useSync';
import {useTask, type Task} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import {ask} from '@/store/dialog';
import {endMembership} from '@/store/session';
import {Notice} from '../ui/Notice';

export function useLeaveShop(): Task<[]> {
  const t = useWords();
  const api = useApi();
  const {token} = useServices();
  const {shop, member} = useOpenShop();
  const count = useBackupStatus(countUnsent);

  return useTask(async () => {
    const sure = await ask({
      title: t('staff.leaveTitle', {shop: shop.name}),
      message: t('staff.leaveBody'),
      detail: count > 0 && (
        <Notice
          wash="late"
          icon={CloudOff}
          text={t('staff.leaveUnsent', {count})}
        />
      ),
      yes: t('staff.leaveIt'),
      danger: true,
    });
    if (!sure) return;
    await removeMember(api, member.id);
    await endMembership(token);
  });
}

import CloudOff from 'lucide-react-native/icons/cloud-off';

import {removeMember} from '@/api/staff';
import {useApi} from '@/hooks/useApi';
import {useOpenShop} from '@/hooks/useBooks';
import {useTask, type Task} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import {ask} from '@/store/dialog';
import {Notice} from '../ui/Notice';

export function useLeaveShop(): Task<[]> {
  const t = useWords();
  const api = useApi();
  const {books, shop, member} = useOpenShop();

  return useTask(async () => {
    const {count} = await books.db
      .selectFrom('outbox')
      .select(({fn}) => fn.countAll<number>().as('count'))
      .executeTakeFirstOrThrow();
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
    if (sure) await removeMember(api, member.id);
  });
}

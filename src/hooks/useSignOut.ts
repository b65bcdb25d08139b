import {endSession} from '@/api/account';
import {countUnsent} from '@/data/sync/status';
import {ask} from '@/store/dialog';
import {signOut} from '@/store/session';
import {useApi} from './useApi';
import {useOpenShop} from './useBooks';
import {useServices} from './useServices';
import {useSync} from './useSync';
import {useTask, type Task} from './useTask';
import {useWords} from './useWords';

/** Asks first, with a warning if anything is not backed up. */
export function useSignOut(): Task<[]> {
  const t = useWords();
  const api = useApi();
  const {status} = useSync();
  const {token} = useServices();
  const {member, format} = useOpenShop();

  return useTask(async () => {
    const phone = format.phone(member.phone);
    const count = countUnsent(status.getState());
    const sure = await ask({
      title: t('settings.signOutTitle'),
      message:
        count > 0
          ? t('settings.signOutUnsent', {count, phone})
          : t('settings.signOutBody', {phone}),
      yes: t('settings.signOut'),
      danger: count > 0,
    });
    if (!sure) return;
    await signOut(token, countUnsent(status.getState()));
    // With no signal the server is not told, but the token is gone from the phone either way.
    endSession(api).catch(() => {});
  });
}

import {useQuery} from '@tanstack/react-query';
import {
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import {fetchMe} from '@/api/account';
import {Splash} from '@/components/ui/Splash';
import {countUnsent} from '@/data/sync/status';
import {useApi} from '@/hooks/useApi';
import {OpenShopContext, useBooks, useOpenShop} from '@/hooks/useBooks';
import {useServices} from '@/hooks/useServices';
import {SyncContext, useSync, useBackupStatus} from '@/hooks/useSync';
import {endMembership, refreshMe, signOut} from '@/store/session';
import {showFailure} from '@/store/toast';
import {useRunningSync} from './useRunningSync';

/** Keeps the open books in step with the server, for the screens inside it. */
export function SyncProvider({children}: PropsWithChildren): ReactNode {
  const sync = useRunningSync();
  if (!sync) return <Splash />;
  return (
    <SyncContext value={sync}>
      <SyncedShop>{children}</SyncedShop>
    </SyncContext>
  );
}

function SyncedShop({children}: PropsWithChildren): ReactNode {
  useFreshMe();
  useSessionEnd();
  const open = useOpenShop();
  const perms = useBackupStatus(status => status.perms);
  // Screens go by the permissions that the books were pulled with, so a figure never shows before its entries arrive.
  const synced = useMemo(
    () => (perms ? {...open, member: {...open.member, perms}} : open),
    [open, perms],
  );
  return <OpenShopContext value={synced}>{children}</OpenShopContext>;
}

const ASK_WHO_EVERY_MS = 120_000;

/** Asks who works in the shop whenever a pull shows a new phone or new permissions, and now and then for new names. */
function useFreshMe(): void {
  const api = useApi();
  const {memberId} = useBooks();
  const phones = useBackupStatus(status => status.phones);
  const perms = useBackupStatus(status => status.perms);
  const {data: me} = useQuery({
    queryKey: ['me', memberId, phones, perms],
    queryFn: () => fetchMe(api),
    refetchInterval: ASK_WHO_EVERY_MS,
  });
  useEffect(() => {
    if (me) refreshMe(me);
  }, [me]);
}

function useSessionEnd(): void {
  const {token} = useServices();
  const {status} = useSync();
  const problem = useBackupStatus(now => now.problem);
  useEffect(() => {
    if (problem === 'server.removed') endMembership(token).catch(showFailure);
    if (problem === 'server.unauthorized') {
      showFailure(null, problem);
      signOut(token, countUnsent(status.getState())).catch(showFailure);
    }
  }, [problem, status, token]);
}

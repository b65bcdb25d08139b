import type {ReactNode} from 'react';

import {setupRoutes, signInRoutes} from '@/features/auth/routes';
import {removedRoutes, restoreRoutes} from '@/features/backup/routes';
import {useBackupStatus} from '@/hooks/useSync';
import {BooksProvider} from '@/providers/BooksProvider';
import {SyncProvider} from '@/providers/SyncProvider';
import {useSession} from '@/store/session';
import {RouteStack} from './RouteStack';
import {shopRoutes} from './shopRoutes';

/** The session's state picks the screens: sign-in, shop setup, or the shop. */
export function SessionRoutes(): ReactNode {
  const me = useSession(session => session.me);
  const removedFrom = useSession(session => session.removedFrom);
  if (removedFrom)
    return (
      <BooksProvider key={removedFrom.member.id} membership={removedFrom}>
        <RouteStack routes={removedRoutes} />
      </BooksProvider>
    );
  if (!me) return <RouteStack key="signIn" routes={signInRoutes} />;
  if (!me.member) return <RouteStack key="setup" routes={setupRoutes} />;
  return (
    <BooksProvider key={me.member.id} membership={me}>
      <SyncProvider>
        <ShopRoutes />
      </SyncProvider>
    </BooksProvider>
  );
}

/** No balance shows until the phone has every entry behind it. */
function ShopRoutes(): ReactNode {
  const isWhole = useBackupStatus(status => status.isWhole);
  return isWhole ? (
    <RouteStack key="shop" routes={shopRoutes} />
  ) : (
    <RouteStack key="restore" routes={restoreRoutes} />
  );
}

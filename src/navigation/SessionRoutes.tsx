import type {ReactNode} from 'react';

import {setupRoutes, signInRoutes} from '@/features/auth/routes';
import {BooksProvider} from '@/providers/BooksProvider';
import {useSession} from '@/store/session';
import {RouteStack} from './RouteStack';
import {shopRoutes} from './shopRoutes';

/** The session's state picks the screens: sign-in, shop setup, or the shop. */
export function SessionRoutes(): ReactNode {
  const me = useSession(session => session.me);
  if (!me) return <RouteStack key="signIn" routes={signInRoutes} />;
  if (!me.member) return <RouteStack key="setup" routes={setupRoutes} />;
  return (
    <BooksProvider key={me.member.id} membership={me}>
      <RouteStack routes={shopRoutes} />
    </BooksProvider>
  );
}

import {create} from 'zustand';

import type {Me} from '@domain/members';
import type {Secret} from '@/services';

export interface Session {
  /** The server's last word on who is signed in. It is kept, so the app opens with no network. */
  me: Me | null;
  /** The id of the shop being set up, so that trying again makes no second shop. */
  newShopId: string | null;
}

export const useSession = create<Session>(() => ({me: null, newShopId: null}));

/** Apart from the session, because only the keychain may keep it. */
export const useToken = create<{token: string | null}>(() => ({token: null}));

export async function signIn(
  keychain: Secret,
  token: string,
  me: Me,
): Promise<void> {
  await keychain.write(token);
  useToken.setState({token});
  useSession.setState({me, newShopId: null});
}

/** The member's books stay on the phone, encrypted, for when the same number signs in again. */
export async function signOut(keychain: Secret): Promise<void> {
  await keychain.clear();
  useSession.setState({me: null, newShopId: null});
  useToken.setState({token: null});
}

/** An iPhone's keychain outlives the app, so a token counts only together with its session. */
export function resumeSession(token: string | null): void {
  if (token && useSession.getState().me) useToken.setState({token});
  else useSession.setState({me: null});
}

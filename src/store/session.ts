import {create} from 'zustand';

import type {Me, Membership} from '@domain/members';
import type {Secret} from '@/services';

/** The books of a member who is signed out. */
export interface Parked {
  membership: Membership;
  /** How many of their changes have not reached the server. */
  unsent: number;
}

export interface Session {
  /** The server's last word on who is signed in. It is kept, so the app opens with no network. */
  me: Me | null;
  /** The id of the shop being set up, so that trying again makes no second shop. */
  newShopId: string | null;
  parked: Parked[];
  /** The shop that the member was removed from, until they have been told. */
  removedFrom: Membership | null;
}

export const useSession = create<Session>(() => ({
  me: null,
  newShopId: null,
  parked: [],
  removedFrom: null,
}));

/** Apart from the session, because only the keychain may keep it. */
export const useToken = create<{token: string | null}>(() => ({token: null}));

export async function signIn(
  keychain: Secret,
  token: string,
  me: Me,
): Promise<void> {
  await keychain.write(token);
  useToken.setState({token});

  const {parked} = useSession.getState();
  const own = parked.find(
    ({membership: {member}}) =>
      member.phone === me.phone || member.id === me.member?.id,
  );
  const wasRemoved =
    own?.membership.member.role === 'staff' &&
    own.membership.member.id !== me.member?.id;
  useSession.setState({
    me,
    newShopId: null,
    parked: parked.filter(each => each !== own),
    removedFrom: wasRemoved ? own.membership : null,
  });
}

/** The member's books stay on the phone, encrypted, for when the same number signs in again. */
export async function signOut(keychain: Secret, unsent = 0): Promise<void> {
  await keychain.clear();
  useSession.setState(({me, parked}) => ({
    me: null,
    newShopId: null,
    parked: me?.member ? [...parked, {membership: me, unsent}] : parked,
  }));
  useToken.setState({token: null});
}

/** For when the server says that the member no longer works in the shop. */
export function endMembership(keychain: Secret): Promise<void> {
  const {me} = useSession.getState();
  if (me?.member) useSession.setState({me: null, removedFrom: me});
  return signOut(keychain);
}

export function refreshMe(me: Me): void {
  const current = useSession.getState().me?.member;
  if (current && current.id === me.member?.id) useSession.setState({me});
}

/** An iPhone's keychain outlives the app, so a token counts only together with its session. */
export function resumeSession(token: string | null): void {
  if (token && useSession.getState().me) useToken.setState({token});
  else useSession.setState({me: null});
}

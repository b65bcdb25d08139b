import type {Instant} from './days';
import type {Shop} from './records';

export const PERMISSIONS = [
  'sell',
  'collect',
  'parties',
  'stock',
  'reports',
  'editDelete',
] as const;
export type Permission = (typeof PERMISSIONS)[number];
export type Perms = Record<Permission, boolean>;

export const OWNER_PERMS: Perms = {
  sell: true,
  collect: true,
  parties: true,
  stock: true,
  reports: true,
  editDelete: true,
};

/** Where an invitation starts. */
export const SELL_ONLY: Perms = {
  sell: true,
  collect: false,
  parties: false,
  stock: false,
  reports: false,
  editDelete: false,
};

/** Money is given and got on a party's page, so `collect` brings `parties` with it. */
export function withNeededPerms(perms: Perms): Perms {
  return {...perms, parties: perms.parties || perms.collect};
}

/** Sets one toggle, and any other that has to follow it. */
export function togglePerm(
  perms: Perms,
  permission: Permission,
  on: boolean,
): Perms {
  if (permission === 'parties' && !on)
    return {...perms, parties: false, collect: false};
  return withNeededPerms({...perms, [permission]: on});
}

export interface Member {
  id: string;
  shopId: string;
  phone: string;
  /** What the owner calls them. */
  name: string | null;
  role: 'owner' | 'staff';
  perms: Perms;
  status: 'invited' | 'active' | 'removed';
}

/** A member, as `/members` gives one to the owner. */
export interface ListedMember extends Member {
  /** When a phone of theirs last reached the server, to the minute. Null until they join. */
  lastSyncedAt: Instant | null;
}

/** A row of `GET /phones`. */
export interface SignedInPhone {
  id: string;
  memberId: string;
  /** Its make and model, if it gave them at sign-in. */
  device: string | null;
  billLetter: string | null;
  signedInAt: Instant;
  lastSeenAt: Instant;
  /** It is the phone that asked. */
  current: boolean;
}

/** Enough of a member to say who made an entry. */
export type Colleague = Pick<Member, 'id' | 'name' | 'phone' | 'role'>;

/** A signed-in phone's place in a shop. */
export interface Membership {
  member: Member;
  shop: Shop;
  /** Starts the numbers of this phone's sales, so that two phones never print the same one. */
  billLetter: string;
  /** Everyone who has worked in the shop. */
  colleagues: Colleague[];
}

/** The answer to `GET /me`. A new number has no shop yet. */
export type Me = {phone: string} & (
  Membership | {member: null; shop: null; billLetter: null; colleagues: []}
);

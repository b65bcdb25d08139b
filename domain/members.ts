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

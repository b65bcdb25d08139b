import {SELL_ONLY} from '@domain/members';
import type {Api} from '@/api/client';
import {inviteMember} from '@/api/staff';
import {LOGINS} from '../logins';

const CLERK_NAME = 'Hamza';

export async function addSampleStaff(owner: Api): Promise<void> {
  await inviteMember(owner, {
    phone: LOGINS.clerk.phone,
    name: CLERK_NAME,
    perms: SELL_ONLY,
  });
}

import {
  PERMISSIONS,
  type Member,
  type Permission,
  type Perms,
} from '@domain/members';
import {inviteMember} from '@/api/staff';
import type {Phone} from './Phone';
import {apiOf} from './sync';

export interface TypedClerk {
  phone: string;
  name?: string;
  may: Permission[];
}

/** From any tab. */
export async function openStaff(phone: Phone): Promise<void> {
  await phone.tap(phone.t('tabs.more'), phone.t('settings.staff'));
}

/** In a clerk's form, without saving. `collect` needs `parties` beside it. */
export async function setPermissions(
  phone: Phone,
  may: Permission[],
): Promise<void> {
  for (const permission of PERMISSIONS)
    await phone
      .control(`${phone.t(`staff.${permission}`)}…`)
      .setChecked(may.includes(permission));
}

/** From Staff, where it also ends. */
export async function inviteClerk(
  phone: Phone,
  clerk: TypedClerk,
): Promise<void> {
  const {t} = phone;
  await phone.tap(t('staff.invite'));
  await phone.type(t('common.phone'), clerk.phone);
  await phone.type(t('common.name'), clerk.name ?? '');
  await setPermissions(phone, clerk.may);
  await phone.tap(t('staff.sendInvite'));
  await phone.sees(t('staff.phones'));
}

/** Invites a clerk through the API, whatever screen the owner is on. */
export async function addClerk(
  owner: Phone,
  {phone, name, may}: TypedClerk,
): Promise<Member> {
  const perms = Object.fromEntries(
    PERMISSIONS.map(each => [each, may.includes(each)]),
  ) as Perms;
  return inviteMember(await apiOf(owner), {phone, name: name ?? null, perms});
}

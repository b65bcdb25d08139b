import {z} from 'zod';

import type {ListedMember, Member, SignedInPhone} from '@domain/members';
import {answerOf, type Api} from './client';
import {doneShape, rowShape} from './shapes';

export type MemberFields = Pick<Member, 'phone' | 'name' | 'perms'>;

export function fetchMembers(api: Api): Promise<ListedMember[]> {
  return answerOf(api.get<ListedMember[]>('/members'), z.array(rowShape));
}

export function inviteMember(
  api: Api,
  fields: MemberFields,
): Promise<ListedMember> {
  return answerOf(api.post<ListedMember>('/members', fields), rowShape);
}

export function changeMember(
  api: Api,
  memberId: string,
  fields: MemberFields,
): Promise<ListedMember> {
  return answerOf(
    api.patch<ListedMember>(`/members/${memberId}`, fields),
    rowShape,
  );
}

export async function removeMember(api: Api, memberId: string): Promise<void> {
  await answerOf(api.delete(`/members/${memberId}`), rowShape);
}

export function fetchPhones(api: Api): Promise<SignedInPhone[]> {
  return answerOf(api.get<SignedInPhone[]>('/phones'), z.array(rowShape));
}

export async function signOutPhone(api: Api, phoneId: string): Promise<void> {
  await answerOf(api.delete(`/phones/${phoneId}`), doneShape);
}

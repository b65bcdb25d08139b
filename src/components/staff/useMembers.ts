import type {Colleague, ListedMember} from '@domain/members';
import {fetchMembers} from '@/api/staff';
import {useCan, useOpenShop} from '@/hooks/useBooks';
import type {Reading} from '@/hooks/useRead';
import {useServerRead} from '@/hooks/useServerRead';
import {useWords} from '@/hooks/useWords';

/** The shop's members. Only the owner's phone asks for them. */
export function useMembers(): Reading<ListedMember[]> {
  const can = useCan();
  return useServerRead('members', fetchMembers, can('manageStaff'));
}

/** What the signed-in member calls each of the others. */
export function useMemberName(): (member: Colleague) => string {
  const t = useWords();
  const {member: self, format} = useOpenShop();
  return ({id, name, phone}) =>
    id === self.id ? t('staff.you') : (name ?? format.phone(phone));
}

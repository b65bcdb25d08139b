import {z} from 'zod';

import {nameField, optional, phoneField, problem} from '@domain/fields';
import {PERMISSIONS, SELL_ONLY, type Perms} from '@domain/members';
import {formatPhone} from '@domain/phone';
import type {MemberFields} from '@/api/staff';

export interface TypedMember {
  phone: string;
  name: string;
  perms: Perms;
}

/** `taken` has the numbers of the shop's other members. */
export function memberFormSchema(
  country: string,
  taken: string[],
): z.ZodType<MemberFields, TypedMember> {
  return z.object({
    phone: phoneField(country).refine(
      phone => !taken.includes(phone),
      problem('staff.alreadyHere'),
    ),
    name: optional(nameField, null),
    perms: z.record(z.enum(PERMISSIONS), z.boolean()),
  });
}

export function typedMember(member?: MemberFields): TypedMember {
  if (!member) return {phone: '', name: '', perms: SELL_ONLY};
  return {
    phone: formatPhone(member.phone),
    name: member.name ?? '',
    perms: member.perms,
  };
}

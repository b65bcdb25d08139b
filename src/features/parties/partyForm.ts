import {z} from 'zod';

import type {Day} from '@domain/days';
import {
  amountOrZeroField,
  creditDaysField,
  dayField,
  nameField,
  optional,
  phoneField,
} from '@domain/fields';
import {plainAmount} from '@domain/money';
import {formatPhone} from '@domain/phone';
import {PARTY_TYPES, type Party, type PartyType} from '@domain/records';

export type PartyFields = Pick<
  Party,
  'name' | 'phone' | 'type' | 'creditDays' | 'openingBalance' | 'openingDate'
>;

export type Debtor = 'party' | 'shop';

export interface TypedParty {
  name: string;
  phone: string;
  type: PartyType;
  creditDays: string;
  opening: string;
  /** Who owes the opening balance. Null until chosen, when it follows the type. */
  debtor: Debtor | null;
  openingDate: Day;
}

export function debtorOf({
  debtor,
  type,
}: Pick<TypedParty, 'debtor' | 'type'>): Debtor {
  return debtor ?? (type === 'customer' ? 'party' : 'shop');
}

export function partyFormSchema(
  country: string,
  today: Day,
): z.ZodType<PartyFields, TypedParty> {
  return z
    .object({
      name: nameField,
      phone: optional(phoneField(country), null),
      type: z.enum(PARTY_TYPES),
      creditDays: creditDaysField,
      opening: optional(amountOrZeroField, 0),
      debtor: z.enum(['party', 'shop']).nullable(),
      openingDate: dayField(today),
    })
    .transform(({opening, debtor, openingDate, ...party}) => {
      if (opening === 0)
        return {...party, openingBalance: 0, openingDate: null};
      return {
        ...party,
        openingBalance:
          debtorOf({debtor, type: party.type}) === 'party' ? opening : -opening,
        openingDate,
      };
    });
}

export function typedParty(party: PartyFields, today: Day): TypedParty {
  const hasOpening = party.openingBalance !== 0;
  const debtor = party.openingBalance > 0 ? 'party' : 'shop';
  return {
    name: party.name,
    phone: party.phone ? formatPhone(party.phone) : '',
    type: party.type,
    creditDays: String(party.creditDays),
    opening: hasOpening ? plainAmount(Math.abs(party.openingBalance)) : '',
    debtor: hasOpening ? debtor : null,
    openingDate: party.openingDate ?? today,
  };
}

import {z} from 'zod';

import {nameField, phoneField, textField, type Field} from '@domain/fields';
import {LIMITS} from '@domain/limits';

type ShopShape = Record<'name' | 'phone' | 'address', Field<string>> & {
  logoUrl: z.ZodNullable<z.ZodString>;
};

/** The rules of `ShopFields`. */
export function shopFormSchema(country: string): z.ZodObject<ShopShape> {
  return z.object({
    name: nameField,
    phone: phoneField(country),
    address: textField(LIMITS.address),
    logoUrl: z.string().nullable(),
  });
}

import {z} from 'zod';

import {
  amountOrZeroField,
  nameField,
  optional,
  textField,
} from '@domain/fields';
import {LIMITS} from '@domain/limits';

/** The rules of `ItemFields`. */
export const itemFormSchema = z.object({
  name: nameField,
  unit: textField(LIMITS.unit),
  salePrice: optional(amountOrZeroField, 0),
});

export type TypedItem = z.input<typeof itemFormSchema>;
export type ItemBasics = z.output<typeof itemFormSchema>;

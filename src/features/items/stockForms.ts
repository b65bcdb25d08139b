import {z} from 'zod';

import type {Day} from '@domain/days';
import {
  amountOrZeroField,
  dayField,
  optional,
  problem,
  quantityOrZeroField,
  textField,
} from '@domain/fields';
import {LIMITS} from '@domain/limits';
import {plainAmount} from '@domain/money';
import {plainQuantity, type Quantity} from '@domain/quantity';
import {itemFormSchema} from '@/components/items/itemForm';

export const stockedItemSchema = itemFormSchema
  .extend({
    openingQty: optional(quantityOrZeroField, 0),
    openingCost: optional(amountOrZeroField, null),
    lowStockAt: optional(quantityOrZeroField, null),
  })
  // Stock taken as free would pull down the average cost of every later purchase.
  .refine(item => item.openingQty === 0 || item.openingCost !== null, {
    path: ['openingCost'],
    error: problem('items.costEmpty'),
  })
  .transform(item => ({...item, openingCost: item.openingCost ?? 0}));

export type StockedItemFields = z.output<typeof stockedItemSchema>;

export function typedStockedItem(
  item: StockedItemFields,
): z.input<typeof stockedItemSchema> {
  const hasOpening = item.openingQty > 0 || item.openingCost > 0;
  return {
    name: item.name,
    unit: item.unit,
    salePrice: item.salePrice > 0 ? plainAmount(item.salePrice) : '',
    openingQty: hasOpening ? plainQuantity(item.openingQty) : '',
    openingCost: hasOpening ? plainAmount(item.openingCost) : '',
    lowStockAt: item.lowStockAt === null ? '' : plainQuantity(item.lowStockAt),
  };
}

export interface CountFields {
  qty: Quantity;
  date: Day;
  note: string;
}

export function countFormSchema(
  today: Day,
): z.ZodType<CountFields, Record<keyof CountFields, string>> {
  return z.object({
    qty: quantityOrZeroField,
    date: dayField(today),
    note: textField(LIMITS.note),
  });
}

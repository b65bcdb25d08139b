import {z} from 'zod';

import type {Day} from '@domain/days';
import {owedAgainst, type Dealing} from '@domain/dealings';
import {amountField, dayField, problem, textField} from '@domain/fields';
import {LIMITS} from '@domain/limits';
import type {Paisa} from '@domain/money';

export interface DatedDealing extends Dealing {
  date: Day;
  note: string;
}

export type TypedDealing = Omit<DatedDealing, 'amount'> & {amount: string};

/** `balance` is the party's, without this dealing. */
export function dealingFormSchema(
  balance: Paisa,
  today: Day,
): z.ZodType<DatedDealing, TypedDealing> {
  return z
    .object({
      direction: z.enum(['gave', 'got']),
      amount: amountField,
      means: z.string(),
      goods: textField(LIMITS.description),
      reference: textField(LIMITS.billNo),
      date: dayField(today),
      note: textField(LIMITS.note),
    })
    .refine(
      ({means, amount, direction}) =>
        means !== 'discount' || amount <= owedAgainst(direction, balance),
      {
        path: ['amount'],
        error: problem('dealings.discountTooLarge'),
      },
    );
}

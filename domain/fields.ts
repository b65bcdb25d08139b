/** Form fields: each reads what was typed into the stored value, or fails with the key of a message. */
import {z} from 'zod';

import type {MessageKey} from '@i18n/messages';
import type {Day} from './days';
import {
  readDecimal,
  type DecimalProblem,
  type DecimalReading,
} from './decimals';
import {EARLIEST_DAY, LIMITS} from './limits';
import {readAmount} from './money';
import {readPhone} from './phone';
import {readQuantity} from './quantity';
import {tidyLine} from './text';

export type Field<T> = z.ZodType<T, string>;

/** Zod takes any text as a message. This holds it to the keys that have translations. */
export const problem = (key: MessageKey): string => key;

type NumberMessages = Record<'empty' | 'tooPrecise' | 'tooLarge', MessageKey>;

function numberField(
  read: (typed: string) => DecimalReading,
  max: number,
  own: NumberMessages,
): Field<number> {
  const messages: Record<DecimalProblem, MessageKey> = {
    notNumber: 'problems.notNumber',
    negative: 'problems.negative',
    ambiguousComma: 'problems.ambiguousComma',
    ...own,
  };
  return z.string().transform((typed, context) => {
    const reading = read(typed);
    if ('value' in reading && reading.value <= max) return reading.value;
    context.addIssue({
      code: 'custom',
      message: 'problem' in reading ? messages[reading.problem] : own.tooLarge,
    });
    return z.NEVER;
  });
}

/** Lets a field be left blank, which gives `blank`. */
export function optional<T, B>(field: Field<T>, blank: B): Field<T | B> {
  return z
    .string()
    .transform(typed => (tidyLine(typed) === '' ? null : typed))
    .pipe(field.nullable())
    .transform(value => value ?? blank);
}

export const amountOrZeroField = numberField(readAmount, LIMITS.amount, {
  empty: 'problems.amountEmpty',
  tooPrecise: 'problems.amountTooPrecise',
  tooLarge: 'problems.amountTooLarge',
});
export const amountField = amountOrZeroField.refine(
  amount => amount > 0,
  problem('problems.zero'),
);

export const quantityOrZeroField = numberField(readQuantity, LIMITS.quantity, {
  empty: 'problems.quantityEmpty',
  tooPrecise: 'problems.quantityTooPrecise',
  tooLarge: 'problems.quantityTooLarge',
});
export const quantityField = quantityOrZeroField.refine(
  qty => qty > 0,
  problem('problems.zero'),
);

export const creditDaysField = numberField(
  typed => readDecimal(typed, 0),
  LIMITS.creditDays,
  {
    empty: 'problems.creditDays',
    tooPrecise: 'problems.creditDays',
    tooLarge: 'problems.creditDays',
  },
);

/** One line of text, which may be empty. */
export function textField(max: number): Field<string> {
  return z
    .string()
    .transform(tidyLine)
    .refine(text => text.length <= max, problem('problems.tooLong'));
}

export const nameField: Field<string> = z
  .string()
  .transform(tidyLine)
  .refine(name => name !== '', problem('problems.nameEmpty'))
  .refine(name => name.length <= LIMITS.name, problem('problems.nameTooLong'));

export function phoneField(country: string): Field<string> {
  return z
    .string()
    .transform(typed => readPhone(typed, country))
    .pipe(z.string(problem('problems.phone')));
}

export function dayField(today: Day): Field<Day> {
  return z
    .string()
    .refine(day => day <= today, problem('problems.futureDay'))
    .refine(day => day >= EARLIEST_DAY, problem('problems.dayTooOld'));
}

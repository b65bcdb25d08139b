import {z} from 'zod';

import type {Day} from '@domain/days';
import {amountField, dayField, textField} from '@domain/fields';
import {LIMITS} from '@domain/limits';
import {tidyLine} from '@domain/text';
import type {MessageKey} from '@i18n/messages';
import {
  discountField,
  figuresOf,
  paidField,
  type Bill,
  type TypedBill,
} from './billForm';

type Problems = Partial<Record<keyof TypedBill, MessageKey>>;

function problemIn(field: z.ZodType, typed: unknown): MessageKey | undefined {
  return field.safeParse(typed).error?.issues[0].message as
    MessageKey | undefined;
}

function fieldProblems(bill: TypedBill, today: Day): Problems {
  return {
    date: problemIn(dayField(today), bill.date ?? today),
    billNo: problemIn(textField(LIMITS.billNo), bill.billNo),
    amount:
      bill.lines.length === 0 ? problemIn(amountField, bill.amount) : undefined,
    discount: problemIn(discountField, bill.discount),
    paid: bill.paidInFull ? undefined : problemIn(paidField, bill.paid),
    note: problemIn(textField(LIMITS.note), bill.note),
  };
}

/** The first way in which fields that each read well disagree. */
function sumProblem(bill: TypedBill): Problems {
  const {subtotal, total, paid, unpaid} = figuresOf(bill);
  if (bill.lines.some(line => line.qty === 0))
    return {lines: 'problems.quantityEmpty'};
  if (bill.lines.some(line => line.qty > LIMITS.quantity))
    return {lines: 'problems.quantityTooLarge'};
  if (subtotal > LIMITS.amount) return {lines: 'problems.amountTooLarge'};
  if (subtotal === 0) return {lines: 'bills.totalZero'};
  if (total === 0) return {discount: 'bills.discountTooLarge'};
  if (paid > 0 && bill.walletId === null)
    return {walletId: 'bills.walletNeeded'};
  if (unpaid > 0 && bill.partyId === null)
    return {partyId: `bills.partyNeeded_${bill.kind}`};
  return {};
}

function readBill(bill: TypedBill, today: Day): Bill {
  const {total, discount, paid, change, onAccount} = figuresOf(bill);
  const fields = {
    id: bill.id,
    kind: bill.kind,
    source: bill.source,
    partyId: bill.partyId,
    walletId: paid > 0 ? bill.walletId : null,
    date: bill.date ?? today,
    billNo: tidyLine(bill.billNo) || null,
    lines: bill.lines,
    note: tidyLine(bill.note),
    total,
    discount,
    paid,
  };
  return {fields, change, onAccount};
}

export function billSchema(today: Day): z.ZodType<Bill, TypedBill> {
  return z
    .custom<TypedBill>()
    .superRefine((bill, context) => {
      const inFields = fieldProblems(bill, today);
      const problems = Object.values(inFields).some(Boolean)
        ? inFields
        : sumProblem(bill);
      for (const [field, message] of Object.entries(problems))
        if (message) context.addIssue({code: 'custom', path: [field], message});
    })
    .transform(bill => readBill(bill, today));
}

import type {ReactNode} from 'react';
import {useWatch, type Control} from 'react-hook-form';

import {dealingFields} from '@domain/dealings';
import {partyEffect} from '@domain/entries';
import {amountField} from '@domain/fields';
import type {Paisa} from '@domain/money';
import {BalanceAfter} from '../ledger/BalanceAfter';
import type {DatedDealing, TypedDealing} from './dealingForm';

interface Props {
  control: Control<TypedDealing, unknown, DatedDealing>;
  name: string;
  /** The party's balance without this dealing. */
  balance: Paisa;
}

/** The balance that a dealing would leave, as it is typed. */
export function DealingBalance({control, name, balance}: Props): ReactNode {
  const [direction, typedAmount, means] = useWatch({
    control,
    name: ['direction', 'amount', 'means'],
  });
  const amount = amountField.safeParse(typedAmount).data ?? 0;
  const effect = partyEffect({
    ...dealingFields({direction, amount, means, goods: '', reference: ''}, ''),
    status: 'active',
  });
  return <BalanceAfter name={name} balance={balance + effect} />;
}

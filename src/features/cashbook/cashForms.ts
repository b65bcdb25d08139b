import {z} from 'zod';

import type {Day} from '@domain/days';
import {
  amountField,
  amountOrZeroField,
  dayField,
  problem,
  textField,
} from '@domain/fields';
import {LIMITS} from '@domain/limits';
import {plainAmount, type Paisa} from '@domain/money';
import type {Entry, Wallet} from '@domain/records';
import {defaultWallet} from '@domain/wallets';

export interface CashFields {
  amount: Paisa;
  walletId: string;
  date: Day;
  note: string;
}

export interface TransferFields extends CashFields {
  toWalletId: string;
}

type Typed<Fields> = Record<keyof Fields, string>;

export function cashFormSchema(
  today: Day,
  hasParty: boolean,
): z.ZodType<CashFields, Typed<CashFields>> {
  return z.object({
    amount: amountField,
    walletId: z.string(),
    date: dayField(today),
    note: textField(LIMITS.note).refine(
      note => hasParty || note !== '',
      problem('cashbook.noteEmpty'),
    ),
  });
}

export function typedCash(
  wallets: Wallet[],
  today: Day,
  entry?: Entry,
): Typed<CashFields> {
  return {
    amount: entry ? plainAmount(entry.total) : '',
    walletId: entry?.walletId ?? defaultWallet(wallets)?.id ?? '',
    date: entry?.date ?? today,
    note: entry?.note ?? '',
  };
}

export function transferFormSchema(
  today: Day,
): z.ZodType<TransferFields, Typed<TransferFields>> {
  return z.object({
    amount: amountField,
    walletId: z.string(),
    toWalletId: z.string(),
    date: dayField(today),
    note: textField(LIMITS.note),
  });
}

export function typedTransfer(
  wallets: Wallet[],
  today: Day,
  entry?: Entry,
): Typed<TransferFields> {
  const typed = typedCash(wallets, today, entry);
  const other = wallets.find(wallet => wallet.id !== typed.walletId);
  return {...typed, toWalletId: entry?.toWalletId ?? other?.id ?? ''};
}

export const cashCountSchema = z.object({
  counted: amountOrZeroField,
  walletId: z.string(),
});

export type CashCountFields = z.output<typeof cashCountSchema>;

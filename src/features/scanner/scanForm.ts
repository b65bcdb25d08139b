import type {Control} from 'react-hook-form';
import {z} from 'zod';

import type {BillKind} from '@domain/bills';
import type {Day} from '@domain/days';
import {
  amountField,
  dayField,
  optional,
  problem,
  textField,
} from '@domain/fields';
import {LIMITS} from '@domain/limits';
import type {Paisa} from '@domain/money';
import type {AttachmentKind, Entry, Wallet} from '@domain/records';
import {defaultWallet} from '@domain/wallets';

const SCAN_KINDS = ['sale', 'purchase', 'payment_in', 'payment_out'] as const;
export type ScanKind = (typeof SCAN_KINDS)[number];

export interface TypedScan extends Pick<
  Entry,
  'partyId' | 'walletId' | 'date' | 'note'
> {
  paper: AttachmentKind;
  amount: string;
  billNo: string;
  /** For a bill. */
  terms: 'credit' | 'paid';
  /** For a receipt or a voucher. It starts unanswered, since a wrong guess would move a balance the wrong way. */
  direction: 'payment_in' | 'payment_out' | null;
  /** For a receipt or a voucher. */
  onAccount: 'yes' | 'no';
}

type ScanMoney = Pick<Entry, 'partyId' | 'total' | 'paid' | 'walletId'>;

export interface Scan {
  paper: AttachmentKind;
  fields: ScanMoney & Pick<Entry, 'kind' | 'billNo' | 'date' | 'note'>;
}

export type ScanControl = Control<TypedScan, unknown, Scan>;

export function blankScan(
  paper: AttachmentKind,
  wallets: readonly Wallet[],
  today: Day,
): TypedScan {
  return {
    paper,
    partyId: null,
    amount: '',
    billNo: '',
    date: today,
    terms: 'credit',
    direction: null,
    onAccount: 'yes',
    walletId: defaultWallet(wallets)?.id ?? null,
    note: '',
  };
}

/** Null for a receipt or a voucher. */
export function billKindOf({paper}: TypedScan): BillKind | null {
  if (paper === 'supplier_invoice') return 'purchase';
  return paper === 'handwritten' ? 'sale' : null;
}

export function kindOf(scan: TypedScan): ScanKind | null {
  return billKindOf(scan) ?? scan.direction;
}

export function movesBalance(scan: TypedScan): boolean {
  return billKindOf(scan) ? scan.terms === 'credit' : scan.onAccount === 'yes';
}

export function movesWallet(scan: TypedScan): boolean {
  return billKindOf(scan) === null || scan.terms === 'paid';
}

/** Cash in or Cash out, which has a note in place of a party. */
export function isCashOnly(scan: TypedScan): boolean {
  return billKindOf(scan) === null && scan.onAccount === 'no';
}

/** An answer to a question that the form no longer shows counts for nothing. */
export function moneyOf(scan: TypedScan, total: Paisa): ScanMoney {
  return {
    partyId: isCashOnly(scan) ? null : scan.partyId,
    total,
    paid: movesWallet(scan) ? total : 0,
    walletId: movesWallet(scan) ? scan.walletId : null,
  };
}

/** Which fields are needed depends on the choices made so far. */
export function scanSchema(
  scan: TypedScan,
  today: Day,
): z.ZodType<Scan, TypedScan> {
  const fields = z.object({
    direction: z
      .unknown()
      .pipe(z.enum(SCAN_KINDS, problem('scanner.directionNeeded'))),
    partyId: movesBalance(scan)
      ? z.string(problem('scanner.partyNeeded'))
      : z.unknown(),
    walletId: movesWallet(scan)
      ? z.string(problem('bills.walletNeeded'))
      : z.unknown(),
    amount: amountField,
    billNo: optional(textField(LIMITS.billNo), null),
    date: dayField(today),
    note: isCashOnly(scan)
      ? textField(LIMITS.note).refine(
          note => note !== '',
          problem('cashbook.noteEmpty'),
        )
      : z.string().transform(() => ''),
  });
  // A bill is not asked its direction: its kind of paper gives it.
  const answers: z.input<typeof fields> = {...scan, direction: kindOf(scan)};
  return z
    .custom<TypedScan>()
    .transform(() => answers)
    .pipe(fields)
    .transform(({direction: kind, amount, billNo, date, note}) => ({
      paper: scan.paper,
      fields: {kind, billNo, date, note, ...moneyOf(scan, amount)},
    }));
}

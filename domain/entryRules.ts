import {lineAddsUp, subtotalOf} from './lines';
import type {Entry, EntryKind, Unsaved} from './records';

/** What must hold of an entry, and the sentence that says so when it doesn't. */
type Rule = [holds: (entry: Unsaved<Entry>) => boolean, message: string];

const hasTotal: Rule = [entry => entry.total > 0, 'the total must be above 0'];
const hasNoLines: Rule = [
  entry => entry.lines.length === 0,
  'this kind of entry has no lines',
];
const hasNoParty: Rule = [
  entry => entry.partyId === null,
  'this kind of entry has no party',
];
const hasNoDiscount: Rule = [
  entry => entry.discount === 0,
  'only a bill has a discount',
];
const isPaidInFull: Rule = [
  entry => entry.paid === entry.total,
  'paid must equal the total',
];

const EVERY_ENTRY: Rule[] = [
  [entry => entry.paid <= entry.total, 'paid is more than the total'],
  [
    entry => entry.paid === 0 || entry.walletId !== null,
    'what is paid needs a wallet',
  ],
  [
    entry => (entry.kind === 'transfer') === (entry.toWalletId !== null),
    'a transfer, and nothing else, has a second wallet',
  ],
  [
    entry =>
      (entry.kind === 'gave' || entry.kind === 'got') ===
      (entry.reason !== null),
    'gave and got, and nothing else, have a reason',
  ],
];

const BILL: Rule[] = [
  hasTotal,
  [
    entry => entry.partyId !== null || entry.paid === entry.total,
    'a bill with no party must be paid in full',
  ],
  [
    entry => entry.lines.every(line => line.qty > 0),
    "a line's quantity must be above 0",
  ],
  [
    entry => entry.lines.every(lineAddsUp),
    "a line's quantity and price do not add up to its total",
  ],
  [
    entry =>
      entry.lines.length === 0 ||
      subtotalOf(entry.lines) - entry.discount === entry.total,
    'the lines less the discount do not add up to the total',
  ],
];

const PAYMENT: Rule[] = [
  hasTotal,
  isPaidInFull,
  hasNoLines,
  hasNoDiscount,
  [
    entry => entry.partyId !== null || entry.note.trim() !== '',
    'a payment with no party needs a note',
  ],
];

const GAVE_OR_GOT: Rule[] = [
  hasTotal,
  hasNoDiscount,
  [entry => entry.partyId !== null, 'gave and got need a party'],
  [entry => entry.paid === 0, 'nothing is paid with gave and got'],
  [entry => entry.lines.length <= 1, 'gave and got have one line at most'],
];

const RULES: Record<EntryKind, Rule[]> = {
  sale: BILL,
  purchase: BILL,
  payment_in: PAYMENT,
  payment_out: PAYMENT,
  gave: GAVE_OR_GOT,
  got: GAVE_OR_GOT,
  transfer: [
    hasTotal,
    isPaidInFull,
    hasNoLines,
    hasNoParty,
    hasNoDiscount,
    [
      entry => entry.walletId !== entry.toWalletId,
      'a transfer needs two different wallets',
    ],
  ],
  stock_count: [
    hasNoParty,
    hasNoDiscount,
    [entry => entry.total === 0, "a stock count's total is 0"],
    [
      entry => entry.lines.length === 1 && entry.lines[0].itemId !== null,
      'a stock count has one line, with an item',
    ],
  ],
};

/** Says which rule an entry breaks, or null if its fields agree with each other. */
export function brokenRule(entry: Unsaved<Entry>): string | null {
  const broken = [...EVERY_ENTRY, ...RULES[entry.kind]].find(
    ([holds]) => !holds(entry),
  );
  return broken?.[1] ?? null;
}

import type {Day, Instant} from './days';
import type {Language} from './languages';
import type {Paisa} from './money';
import type {Quantity} from './quantity';

export const PARTY_TYPES = ['customer', 'supplier'] as const;
export const WALLET_KINDS = [
  'cash',
  'bank',
  'jazzcash',
  'easypaisa',
  'bkash',
  'paytm',
  'upi',
  'other',
] as const;
export const ENTRY_KINDS = [
  'sale',
  'purchase',
  'payment_in',
  'payment_out',
  'gave',
  'got',
  'transfer',
  'stock_count',
] as const;
export const ATTACHMENT_KINDS = [
  'supplier_invoice',
  'cash_receipt',
  'voucher',
  'handwritten',
] as const;

export type PartyType = (typeof PARTY_TYPES)[number];
export type WalletKind = (typeof WALLET_KINDS)[number];
export type EntryKind = (typeof ENTRY_KINDS)[number];
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];

/** What saving adds to a record. The server sets all but `updatedAt` itself. */
export interface Stamp {
  updatedAt: Instant;
  /** Members' ids. */
  createdBy: string;
  updatedBy: string;
  /** The id of the op that wrote this version. Unlike `updatedAt`, the server never changes it. */
  versionId: string;
}

export interface Shop extends Stamp {
  id: string;
  name: string;
  phone: string;
  address: string;
  currency: string;
  country: string;
  timeZone: string;
  /** The logo's storage path. */
  logoUrl: string | null;
  closingLine: string | null;
}

export interface Party extends Stamp {
  id: string;
  name: string;
  phone: string | null;
  type: PartyType;
  creditDays: number;
  /** Above 0, the party owes the shop. */
  openingBalance: Paisa;
  /** Null only when there is no opening balance. */
  openingDate: Day | null;
  /** The language of their statements. */
  language: Language | null;
  deletedAt: Instant | null;
}

export interface Item extends Stamp {
  id: string;
  name: string;
  unit: string;
  salePrice: Paisa;
  openingQty: Quantity;
  openingCost: Paisa;
  lowStockAt: Quantity | null;
}

export interface Wallet extends Stamp {
  id: string;
  name: string;
  kind: WalletKind;
  openingBalance: Paisa;
  /** The number or UPI ID that customers pay to. */
  payTo: string | null;
}

export interface Line {
  id: string;
  itemId: string | null;
  description: string;
  qty: Quantity;
  unitPrice: Paisa;
  lineTotal: Paisa;
}

export interface Entry extends Stamp {
  id: string;
  kind: EntryKind;
  date: Day;
  partyId: string | null;
  /** A bill's number, or a payment's reference. */
  billNo: string | null;
  total: Paisa;
  discount: Paisa;
  paid: Paisa;
  walletId: string | null;
  toWalletId: string | null;
  /** Private to the shop. */
  note: string;
  reason: 'goods' | 'discount' | null;
  source: 'manual' | 'voice' | 'scan';
  status: 'active' | 'void';
  createdAt: Instant;
  lines: Line[];
}

/** An entry with the names that a row of a list shows. */
export interface NamedEntry extends Entry {
  partyName: string | null;
  partyType: PartyType | null;
  /** The party's number, only where another party has the same name. */
  twinPhone: string | null;
  walletName: string | null;
  toWalletName: string | null;
  /** The unit of the first line's item. */
  unit: string | null;
}

export interface Attachment extends Stamp {
  id: string;
  entryId: string;
  storagePath: string;
  kind: AttachmentKind;
  takenAt: Instant;
}

export interface Records {
  shops: Shop;
  parties: Party;
  items: Item;
  wallets: Wallet;
  entries: Entry;
  attachments: Attachment;
}

export type Table = keyof Records;
export type AnyRecord = Records[Table];

/** A record names only records of the tables before its own. */
export const TABLES = [
  'shops',
  'wallets',
  'parties',
  'items',
  'entries',
  'attachments',
] as const satisfies Table[];

/** A record as a form hands it over, before it is saved. */
export type Unsaved<R> = Omit<R, keyof Stamp>;

/** A record with the name of its table. */
export type Change = {[T in Table]: {table: T; record: Records[T]}}[Table];
export type UnsavedChange = {
  [T in Table]: {table: T; record: Unsaved<Records[T]>};
}[Table];

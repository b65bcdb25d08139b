/** New records, with an id and the usual values, for a form to fill in. */
import type {Entry, Item, Party, Unsaved, Wallet} from '@domain/records';
import type {Books} from './books';

type Maker = Pick<Books, 'newId' | 'now' | 'today'>;
type Given<R, Required extends keyof Unsaved<R>> = Partial<Unsaved<R>> &
  Pick<Unsaved<R>, Required>;

const USUAL_CREDIT_DAYS = 30;

export function newParty(
  books: Maker,
  fields: Given<Party, 'name'>,
): Unsaved<Party> {
  return {
    id: books.newId(),
    phone: null,
    type: 'customer',
    creditDays: USUAL_CREDIT_DAYS,
    openingBalance: 0,
    openingDate: null,
    language: null,
    deletedAt: null,
    ...fields,
  };
}

export function newItem(
  books: Maker,
  fields: Given<Item, 'name'>,
): Unsaved<Item> {
  return {
    id: books.newId(),
    unit: '',
    salePrice: 0,
    openingQty: 0,
    openingCost: 0,
    lowStockAt: null,
    ...fields,
  };
}

export function newWallet(
  books: Maker,
  fields: Given<Wallet, 'name' | 'kind'>,
): Unsaved<Wallet> {
  return {id: books.newId(), openingBalance: 0, payTo: null, ...fields};
}

export function newEntry(
  books: Maker,
  fields: Given<Entry, 'kind'>,
): Unsaved<Entry> {
  return {
    id: books.newId(),
    date: books.today(),
    partyId: null,
    billNo: null,
    total: 0,
    discount: 0,
    paid: 0,
    walletId: null,
    toWalletId: null,
    note: '',
    reason: null,
    source: 'manual',
    status: 'active',
    createdAt: books.now().toISOString(),
    lines: [],
    ...fields,
  };
}

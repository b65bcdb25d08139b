import {LOCAL_OWNER, nodeServices} from '@dev/localBooks';
import {dealingFields} from '@domain/dealings';
import {lineTotalOf, subtotalOf} from '@domain/lines';
import {newEntry, newItem, newParty, newWallet} from '@/data/blanks';
import {openBooks} from '@/data/books';
import {readItem} from '@/data/items';
import {readPartyAccount} from '@/data/parties';
import {amend, save} from '@/data/save';

export const rs = rupees => Math.round(rupees * 100);
export const units = count => Math.round(count * 1000);

/** Short ways to write in any books. Amounts are in rupees, and a line is `[item or text, units, price]`. */
export function counterOf(books, cash) {
  const write = fields => save(books, 'entries', newEntry(books, fields));

  function line([what, count, price]) {
    const figures = {
      qty: units(count),
      unitPrice: rs(price),
      lineTotal: lineTotalOf(units(count), rs(price)),
    };
    return {
      id: books.newId(),
      itemId: what.id ?? null,
      description: what.name ?? what,
      ...figures,
    };
  }

  /** With no party it is paid in full, and with one it is unpaid, unless told. */
  function billFields(
    typedLines,
    {party, discount = 0, paid, wallet = cash, ...fields} = {},
  ) {
    const lines = typedLines.map(line);
    const total = subtotalOf(lines) - rs(discount);
    const paidNow = party ? rs(paid ?? 0) : total;
    return {
      partyId: party?.id ?? null,
      lines,
      discount: rs(discount),
      total,
      paid: paidNow,
      walletId: paidNow > 0 ? wallet.id : null,
      ...fields,
    };
  }

  /** `means` is a wallet, "goods" or "discount". */
  function deal(
    direction,
    party,
    amount,
    means,
    {goods = '', reference = '', ...fields} = {},
  ) {
    const dealing = {
      direction,
      amount: rs(amount),
      means: means.id ?? means,
      goods,
      reference,
    };
    return write({
      ...dealingFields(dealing, books.newId()),
      partyId: party.id,
      ...fields,
    });
  }

  const money = (amount, wallet) => ({
    total: rs(amount),
    paid: rs(amount),
    walletId: wallet.id,
  });

  return {
    books,
    cash,
    billFields,
    addParty: (name, fields = {}) =>
      save(books, 'parties', newParty(books, {name, ...fields})),
    addItem: (name, count = 0, cost = 0, fields = {}) =>
      save(
        books,
        'items',
        newItem(books, {
          name,
          openingQty: units(count),
          openingCost: rs(cost),
          ...fields,
        }),
      ),
    addWallet: (name, kind, opening = 0, fields = {}) =>
      save(
        books,
        'wallets',
        newWallet(books, {name, kind, openingBalance: rs(opening), ...fields}),
      ),
    sell: (lines, options = {}) =>
      write({kind: 'sale', ...billFields(lines, options)}),
    buy: (lines, options = {}) =>
      write({kind: 'purchase', ...billFields(lines, options)}),
    gave: (party, amount, means = 'goods', fields = {}) =>
      deal('gave', party, amount, means, fields),
    got: (party, amount, means = cash, fields = {}) =>
      deal('got', party, amount, means, fields),
    cashIn: (note, amount, wallet = cash) =>
      write({kind: 'payment_in', note, ...money(amount, wallet)}),
    cashOut: (note, amount, wallet = cash) =>
      write({kind: 'payment_out', note, ...money(amount, wallet)}),
    transfer: (amount, from, to) =>
      write({kind: 'transfer', toWalletId: to.id, ...money(amount, from)}),
    count: (item, count) =>
      write({kind: 'stock_count', lines: [line([item, count, 0])]}),
    edit: (entry, fields) => amend(books, 'entries', entry.id, fields),
    void: entry => amend(books, 'entries', entry.id, {status: 'void'}),
    accountOf: party => readPartyAccount(books, party.id),
    stockOf: item => readItem(books, item.id),
  };
}

/** An empty shop in Lahore with a Cash wallet, on real SQLite. Its clock starts on 31 December 2026. */
export async function openShop({
  cash = 0,
  timeZone = 'Asia/Karachi',
  path = ':memory:',
} = {}) {
  let time = Date.parse('2026-12-31T07:00:00Z');
  const books = await openBooks(
    nodeServices(path, () => new Date(time++)),
    {...LOCAL_OWNER, shop: {...LOCAL_OWNER.shop, timeZone}},
  );
  const drawer = await save(
    books,
    'wallets',
    newWallet(books, {name: 'Cash', kind: 'cash', openingBalance: rs(cash)}),
  );

  function setClock(instant) {
    time = Date.parse(instant);
  }
  return {
    ...counterOf(books, drawer),
    setClock,
    setDay: day => setClock(`${day}T07:00:00Z`),
  };
}

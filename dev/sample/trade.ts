import {addDays, type Day} from '@domain/days';
import {dealingFields, type Dealing} from '@domain/dealings';
import {partyEffect} from '@domain/entries';
import {lineTotalOf, subtotalOf} from '@domain/lines';
import type {Paisa} from '@domain/money';
import {ONE_UNIT, type Quantity} from '@domain/quantity';
import type {
  Entry,
  Item,
  Line,
  Party,
  Unsaved,
  UnsavedChange,
} from '@domain/records';
import {walletMoves} from '@domain/wallets';
import {newEntry, newItem, newParty, newWallet} from '@/data/blanks';
import type {Books} from '@/data/books';
import {seeded} from '../random';
import {CUSTOMERS, GOODS, SLOW_PAYERS, SUPPLIERS} from './cast';

const DAYS = 92;
const FULL_SHELF: Quantity = 40 * ONE_UNIT;

const rs = (rupees: number): Paisa => rupees * 100;
const roundDown = (amount: Paisa, rupees: number): Paisa =>
  amount - (amount % rs(rupees));

/** What the drawer and the mobile wallet keep when their takings go to the bank. */
const KEPT_AT_HAND = rs(8000);

/** Three months of a general store's trade, ending today. */
export function sampleTrade(
  books: Pick<Books, 'newId' | 'now' | 'today'>,
): UnsavedChange[] {
  const random = seeded(14);
  const firstDay = addDays(books.today(), 1 - DAYS);

  const cash = newWallet(books, {
    name: 'Cash',
    kind: 'cash',
    openingBalance: rs(12_000),
  });
  const jazzCash = newWallet(books, {
    name: 'JazzCash',
    kind: 'jazzcash',
    openingBalance: rs(9000),
    payTo: '0300 1234567',
  });
  const bank = newWallet(books, {
    name: 'Bank',
    kind: 'bank',
    openingBalance: rs(80_000),
  });
  const items = GOODS.map(([name, unit, cost, price]) =>
    newItem(books, {
      name,
      unit,
      salePrice: rs(price),
      openingCost: rs(cost),
      openingQty: FULL_SHELF,
      lowStockAt: 24 * ONE_UNIT,
    }),
  );
  const suppliers = SUPPLIERS.map((name, at) =>
    newParty(books, {name, type: 'supplier', phone: `+92321555010${at}`}),
  );
  const customers = CUSTOMERS.map((name, at) =>
    newParty(books, {
      name,
      phone: `+9230123456${76 + at}`,
      ...(SLOW_PAYERS.includes(name) && {
        openingBalance: rs(3000),
        openingDate: addDays(firstDay, -10),
      }),
    }),
  );

  const entries: Unsaved<Entry>[] = [];
  /** What each party owes, each wallet holds and each shelf has, by id. */
  const level: Record<string, number> = {};
  for (const each of [...customers, ...suppliers, cash, jazzCash, bank])
    level[each.id] = each.openingBalance;
  for (const item of items) level[item.id] = item.openingQty;

  function write(date: Day, fields: Parameters<typeof newEntry>[1]): void {
    const soFar = entries.filter(entry => entry.date === date).length;
    // From nine in the morning, but never later than now, so that what is entered next goes on top.
    const moment = Math.min(
      Date.parse(`${date}T04:00:00Z`) + soFar * 25 * 60_000,
      books.now().getTime() - 60_000 + soFar,
    );
    const entry = newEntry(books, {
      ...fields,
      date,
      createdAt: new Date(moment).toISOString(),
    });
    entries.push(entry);
    if (entry.partyId) level[entry.partyId] += partyEffect(entry);
    for (const move of walletMoves(entry)) level[move.walletId] += move.amount;
  }

  function lineOf(item: Unsaved<Item>, qty: Quantity, unitPrice: Paisa): Line {
    return {
      id: books.newId(),
      itemId: item.id,
      description: item.name,
      qty,
      unitPrice,
      lineTotal: lineTotalOf(qty, unitPrice),
    };
  }

  function sell(date: Day, party?: Unsaved<Party>): void {
    const inStock = items.filter(item => level[item.id] >= 5 * ONE_UNIT);
    const basket = new Set(
      Array.from({length: random.int(1, 4)}, () => random.pick(inStock)),
    );
    const lines = [...basket].map(item => {
      const qty = random.pick(
        item.unit === 'kg'
          ? [500, 750, 1000, 2000, 5000]
          : [1000, 1000, 2000, 3000],
      );
      level[item.id] -= qty;
      return lineOf(item, qty, item.salePrice);
    });
    const subtotal = subtotalOf(lines);
    const total = roundDown(subtotal, random.chance(0.3) ? 10 : 1);
    const paid = party
      ? random.pick([0, 0, 0, roundDown(total / 2, 100)])
      : total;
    const walletId =
      paid > 0 ? random.pick([cash, cash, cash, cash, jazzCash]).id : null;
    write(date, {
      kind: 'sale',
      partyId: party?.id ?? null,
      lines,
      discount: subtotal - total,
      total,
      paid,
      walletId,
    });
  }

  function deal(
    date: Day,
    party: Unsaved<Party>,
    dealing: Partial<Dealing> & Pick<Dealing, 'direction' | 'amount' | 'means'>,
  ): void {
    if (dealing.amount > 0)
      write(date, {
        ...dealingFields({goods: '', reference: '', ...dealing}, books.newId()),
        partyId: party.id,
      });
  }

  function collect(date: Day, party: Unsaved<Party>): void {
    const owed = level[party.id];
    const amount = SLOW_PAYERS.includes(party.name)
      ? roundDown(Math.floor(owed / 8), 100)
      : roundDown(owed, 1000);
    deal(date, party, {
      direction: 'got',
      amount,
      means: random.pick([cash, cash, jazzCash]).id,
    });
  }

  function restock(date: Day, supplier: number): void {
    const party = suppliers[supplier];
    deal(date, party, {
      direction: 'gave',
      amount: roundDown(Math.min(-level[party.id], level[bank.id]), 1000),
      means: bank.id,
    });
    const lines = items
      .filter(
        (item, at) =>
          GOODS[at][4] === supplier &&
          level[item.id] <= FULL_SHELF - 10 * ONE_UNIT,
      )
      .map(item => {
        const qty =
          Math.round((FULL_SHELF - level[item.id]) / (5 * ONE_UNIT)) *
          5 *
          ONE_UNIT;
        level[item.id] += qty;
        return lineOf(item, qty, item.openingCost + rs(random.int(-2, 4)));
      });
    if (lines.length > 0)
      write(date, {
        kind: 'purchase',
        partyId: party.id,
        billNo: String(4100 + entries.length),
        lines,
        total: subtotalOf(lines),
      });
  }

  function spend(
    date: Day,
    note: string,
    rupees: number,
    walletId: string,
  ): void {
    write(date, {
      kind: 'payment_out',
      note,
      total: rs(rupees),
      paid: rs(rupees),
      walletId,
    });
  }

  function bankSurplus(date: Day, walletId: string): void {
    const surplus = roundDown(level[walletId] - KEPT_AT_HAND, 10_000);
    if (surplus > 0)
      write(date, {
        kind: 'transfer',
        total: surplus,
        paid: surplus,
        walletId,
        toWalletId: bank.id,
      });
  }

  for (let day = 0; day < DAYS; day++) {
    const date = addDays(firstDay, day);
    if (day % 30 === 4) spend(date, 'Rent', 15_000, bank.id);
    if (day % 30 === 13) spend(date, 'Electricity', 6200, jazzCash.id);
    if (day % 30 === 26) spend(date, 'Household', 25_000, bank.id);
    for (const wallet of [cash, jazzCash]) bankSurplus(date, wallet.id);
    if (day % 3 === 0) restock(date, (day / 3) % suppliers.length);
    for (let sales = random.int(4, 7); sales > 0; sales--) sell(date);
    spend(date, 'Tea and lunch', 50 * random.int(4, 9), cash.id);
    for (let sales = random.int(2, 3); sales > 0; sales--)
      sell(date, random.pick(customers));
    if (random.chance(0.2))
      deal(date, random.pick(customers), {
        direction: 'gave',
        amount: rs(350),
        means: 'goods',
        goods: 'Bread, matches',
      });
    collect(date, customers[day % customers.length]);
  }

  return [
    ...[cash, jazzCash, bank].map(record => ({
      table: 'wallets' as const,
      record,
    })),
    ...items.map(record => ({table: 'items' as const, record})),
    ...[...customers, ...suppliers].map(record => ({
      table: 'parties' as const,
      record,
    })),
    ...entries.map(record => ({table: 'entries' as const, record})),
  ];
}

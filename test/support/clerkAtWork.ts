import {randomUUID} from 'node:crypto';

import {SHOP} from '@dev/sample/cast';
import {dayAt} from '@domain/days';
import {newEntry, newItem, newParty, newWallet} from '@/data/blanks';
import {test as base} from './journey';
import {newNumber} from './numbers';
import {clientOf, shopDetails} from './server';

const maker = {
  newId: randomUUID,
  now: () => new Date(),
  today: () => dayAt(new Date(), SHOP.timeZone),
};

/** Cash holds 5,000. Bilal owed 700, and took 2 of the 40 kg of sugar for 330 on credit, on bill A-1. */
function smallBook() {
  const wallet = newWallet(maker, {
    name: 'Cash',
    kind: 'cash',
    openingBalance: 5000_00,
  });
  const bilal = newParty(maker, {
    name: 'Bilal',
    openingBalance: 700_00,
    openingDate: maker.today(),
  });
  const sugar = newItem(maker, {
    name: 'Sugar',
    unit: 'kg',
    salePrice: 165_00,
    openingQty: 40_000,
    openingCost: 145_00,
  });
  const sale = newEntry(maker, {
    kind: 'sale',
    partyId: bilal.id,
    billNo: 'A-1',
    total: 330_00,
    lines: [
      {
        id: randomUUID(),
        itemId: sugar.id,
        description: 'Sugar',
        qty: 2000,
        unitPrice: 165_00,
        lineTotal: 330_00,
      },
    ],
  });
  return Object.entries({
    wallets: wallet,
    parties: bilal,
    items: sugar,
    entries: sale,
  }).map(([table, record]) => ({
    id: randomUUID(),
    table,
    op: 'put',
    baseUpdatedAt: null,
    payload: {...record, updatedAt: sale.createdAt},
  }));
}

export const test = base.extend({
  /**
   * Opens the phone of Hamza, a clerk with the given permissions in a shop with a small book, on Home.
   * It also gives his `member`, and a client for the `owner`.
   */
  async clerkWith({server, newPhone}, use) {
    await use(async perms => {
      const phone = newNumber();
      const owner = {
        ...clientOf(server.url, await server.signIn(phone)),
        phone,
      };
      await owner.post('/shops', shopDetails());
      await owner.post('/sync/push', {ops: smallBook()});
      const {body: member} = await owner.post('/members', {
        phone: newNumber(),
        name: 'Hamza',
        perms,
      });

      const clerk = await newPhone();
      await clerk.signIn(member.phone);
      await clerk.sees('Recent');
      return {clerk, member, owner};
    });
  },
});

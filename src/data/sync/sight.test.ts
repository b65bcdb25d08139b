import {sql} from 'kysely';

import {logoPng} from '@test/support/logoPng';
import {serverOn} from '@test/support/server';
import {rs} from '@test/support/shop';
import {
  attachPhoto,
  booksOn,
  SIGNALS,
  syncAll,
  syncedShop,
} from '@test/support/syncedPhone';

const server = serverOn('memory');

let owner, bilal, addClerk, allow;
beforeEach(async () => {
  ({owner, bilal, addClerk, allow} = await syncedShop(server));
});

describe("a clerk's phone", () => {
  /** Every row of every table, as text. */
  async function allOn({books: {db}}) {
    const {rows: tables} =
      await sql`select name from sqlite_master where type = 'table'`.execute(
        db,
      );
    return JSON.stringify(
      await Promise.all(
        tables.map(({name}) => db.selectFrom(name).selectAll().execute()),
      ),
    );
  }

  let clerk, payment;
  beforeEach(async () => {
    payment = await owner.got(bilal, 350, owner.cash, {note: 'Wedding loan'});
    await attachPhoto(owner, payment, logoPng(8, 8));
    await owner.sync();
    clerk = await addClerk({sell: true, parties: true});
  });

  test('has an entry and its photo while they are in its sight', async () => {
    expect(await allOn(clerk)).toContain('Wedding loan');
    expect(clerk.photos.size).toBe(1);
  });

  test('keeps no trace of an entry that an edit takes out of its sight', async () => {
    await owner.edit(payment, {partyId: null});
    await syncAll(owner, clerk);
    expect(await allOn(clerk)).not.toContain(payment.id);
    expect(clerk.photos.size).toBe(0);
  });

  test('keeps no trace of what a permission that is taken away had shown', async () => {
    await allow(clerk, {sell: true, parties: false});
    await clerk.sync();
    expect(await allOn(clerk)).not.toContain(payment.id);
    expect(clerk.photos.size).toBe(0);
  });

  test('keeps a sale that is saved just as its permissions change', async () => {
    await allow(clerk, {sell: true, parties: false});
    clerk.signal = async request => {
      clerk.signal = SIGNALS.good;
      await clerk.sell([['Tea', 1, 50]]);
      return SIGNALS.good(request);
    };
    await clerk.sync();
    expect([await clerk.totals(), clerk.status().waiting]).toEqual([[50], 0]);
  });

  test('gets back an entry that it lost sight of only between two pulls', async () => {
    await clerk.edit(payment, {note: 'Loan'});
    await allow(clerk, {sell: true});
    clerk.signal = SIGNALS.noneFor('/sync/pull');
    await clerk.sync();
    await allow(clerk, {sell: true, parties: true});
    clerk.signal = SIGNALS.good;
    await clerk.sync();
    expect((await clerk.accountOf(bilal)).balance).toBe(rs(-350));
  });

  test("has the owner's books once it is given Reports", async () => {
    await owner.cashOut('Rent', 9000);
    await owner.addWallet('Bank', 'bank', 5000);
    await syncAll(owner, clerk);
    await allow(clerk, {reports: true});
    await clerk.sync();
    expect(await booksOn(clerk)).toEqual(await booksOn(owner));
  });
});

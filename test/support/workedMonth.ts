import {openShop, rs} from './shop';

/** Writes December 2026 in a shop whose Cash wallet opens at 20,000. It has every kind of entry, an edit, a void and a forgotten bill. */
async function writeWorkedMonth(shop) {
  const on = day => shop.setDay(`2026-12-${String(day).padStart(2, '0')}`);

  on(1);
  const jazzCash = await shop.addWallet('JazzCash', 'jazzcash', 5000);
  const bilal = await shop.addParty('Bilal', {
    phone: '+923012345678',
    openingBalance: rs(3000),
    openingDate: '2026-10-17',
  });
  const madina = await shop.addParty('Madina Traders', {
    type: 'supplier',
    openingBalance: rs(-10_000),
    openingDate: '2026-11-22',
  });
  const nasreen = await shop.addParty('Nasreen');
  const sugar = await shop.addItem('Sugar', 20, 140, {
    unit: 'kg',
    salePrice: rs(165),
  });
  const ghee = await shop.addItem('Ghee', 2, 500, {
    unit: 'tin',
    salePrice: rs(575),
  });

  await shop.sell([[sugar, 0.75, 165]], {discount: 0.75});
  on(2);
  await shop.sell(
    [
      [sugar, 5, 165],
      [ghee, 1, 575],
    ],
    {party: bilal, paid: 400},
  );
  on(3);
  await shop.cashOut('Rent', 15_000);
  on(5);
  await shop.sell([[ghee, 4, 575]]);
  on(6);
  await shop.buy(
    [
      [sugar, 50, 150],
      [ghee, 10, 550],
    ],
    {party: madina, discount: 260, paid: 2740},
  );
  on(8);
  await shop.got(nasreen, 5000, jazzCash);
  on(10);
  const bill = await shop.sell(
    [
      [sugar, 10, 165],
      [ghee, 2, 575],
    ],
    {party: nasreen},
  );
  on(11);
  await shop.edit(
    bill,
    shop.billFields(
      [
        [sugar, 10, 165],
        [ghee, 1, 575],
      ],
      {party: nasreen},
    ),
  );
  on(12);
  await shop.cashOut('Electricity', 6200, jazzCash);
  on(14);
  await shop.gave(bilal, 350);
  on(16);
  await shop.sell([[sugar, 4, 165]], {party: madina});
  on(18);
  await shop.void(await shop.sell([[ghee, 2, 575]], {party: bilal, paid: 150}));
  on(20);
  await shop.got(bilal, 2000);
  on(22);
  await shop.transfer(3000, jazzCash, shop.cash);
  on(25);
  await shop.buy([[sugar, 10, 160]], {party: madina, date: '2026-12-04'});
  on(27);
  await shop.gave(madina, 5000, shop.cash);
  on(30);
  await shop.count(sugar, 60);
  on(31);

  return {...shop, jazzCash, bilal, madina, nasreen, sugar, ghee};
}

export async function workedMonth() {
  return writeWorkedMonth(await openShop({cash: 20_000}));
}

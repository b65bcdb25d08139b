import {editBill, voidEntry, writeBill} from '@dev/driver/bills';
import {addWallet, cashOut, transfer} from '@dev/driver/cashbook';
import {addItem, countStock, openItem} from '@dev/driver/items';
import {addDealing, addParty, openParty} from '@dev/driver/parties';
import {test} from '@test/support/journey';
import {newNumber} from '@test/support/numbers';

const sugar = (qty, price?) => ({item: 'Sugar', qty, price});
const ghee = (qty, price?) => ({item: 'Ghee', qty, price});

async function copyInThePaperBook(phone) {
  await addWallet(phone, {kind: 'jazzcash', opening: '5,000'});
  for (const party of [
    {name: 'Bilal', opening: '3,000', since: '2026-10-17'},
    {
      name: 'Madina Traders',
      type: 'supplier',
      opening: '10,000',
      since: '2026-11-22',
    },
    {name: 'Nasreen'},
  ]) {
    await addParty(phone, party);
    await phone.sees('You gave');
    await phone.tap('Back');
  }
  await addItem(phone, {
    name: 'Sugar',
    unit: 'kg',
    price: '165',
    stock: '20',
    cost: '140',
  });
  await addItem(phone, {
    name: 'Ghee',
    unit: 'tin',
    price: '575',
    stock: '2',
    cost: '500',
  });
}

async function tradeThroughDecember(phone) {
  const on = day => phone.setDay(`2026-12-${String(day).padStart(2, '0')}`);
  async function bill(kind, typed) {
    await writeBill(phone, kind, typed);
    await phone.tap('Back');
  }
  async function deal(name, direction, amount, means) {
    await openParty(phone, name);
    await addDealing(phone, direction, amount, means);
    await phone.tap('Back');
  }

  await bill('sale', {lines: [sugar('0.750')], discount: '0.75'});
  await on(2);
  await bill('sale', {
    party: 'Bilal',
    lines: [sugar('5'), ghee('1')],
    paid: '400',
  });
  await on(3);
  await cashOut(phone, {note: 'Rent', amount: '15,000'});
  await on(5);
  await bill('sale', {lines: [ghee('4')]});
  await phone.tap('Items');
  await phone.sees('Below zero');
  await on(6);
  await bill('purchase', {
    party: 'Madina Traders',
    lines: [sugar('50', '150'), ghee('10', '550')],
    discount: '260',
    paid: '2,740',
  });
  await on(8);
  await deal('Nasreen', 'got', '5,000', 'JazzCash');
  await on(10);
  await writeBill(phone, 'sale', {
    party: 'Nasreen',
    lines: [sugar('10'), ghee('2')],
  });
  await on(11);
  await editBill(phone, 'sale', {change: {Ghee: {qty: '1'}}});
  await phone.tap('Back');
  await on(12);
  await cashOut(phone, {
    note: 'Electricity',
    amount: '6,200',
    wallet: 'JazzCash',
  });
  await on(14);
  await deal('Bilal', 'gave', '350', 'Goods');
  await on(16);
  await bill('sale', {party: 'Madina Traders', lines: [sugar('4')]});
  await on(18);
  await writeBill(phone, 'sale', {
    party: 'Bilal',
    lines: [ghee('2')],
    paid: '150',
  });
  await voidEntry(phone);
  await phone.tap('Back');
  await on(20);
  await deal('Bilal', 'got', '2,000', 'Cash');
  await on(22);
  await transfer(phone, {amount: '3,000', from: 'JazzCash', to: 'Cash'});
  await on(25);
  await bill('purchase', {
    party: 'Madina Traders',
    date: '2026-12-04',
    lines: [sugar('10', '160')],
  });
  await on(27);
  await deal('Madina Traders', 'gave', '5,000', 'Cash');
  await on(30);
  await countStock(phone, 'Sugar', '60');
  await phone.tap('Back');
  await on(31);
}

async function checkTheFigures(phone) {
  async function onScreenOf(open, name, ...figures) {
    await open(phone, name);
    await phone.sees(...figures);
    await phone.tap('Back');
  }
  await phone.tap('Home');
  await phone.sees(
    'Receivable Rs 2,350',
    'Payable Rs 18,715',
    '1 customer is past due',
  );
  await onScreenOf(
    openParty,
    'Bilal',
    'Bilal owes you Rs 2,350 Rs 1,000 past due 0–30 days 1,350 31–60 – 61–90 1,000',
  );
  await onScreenOf(openParty, 'Nasreen', 'Advance from Nasreen Rs 2,775');
  await onScreenOf(
    openParty,
    'Madina Traders',
    'You owe Madina Traders Rs 15,940',
    '0–30 days 11,600 31–60 4,340',
  );
  await phone.tap('Cashbook');
  await phone.sees('Cash Rs 5,083', 'JazzCash Rs 800');
  await onScreenOf(openItem, 'Sugar', '60 kg', 'Rs 147.41', 'Rs 8,844.44');
  await onScreenOf(openItem, 'Ghee', '6 tin', 'Rs 539', 'Rs 3,234');
  await phone.sees('Rs 12,078.44');
}

test('a month of trade entered through the screens gives the right figures, before and after a restart', async ({
  newPhone,
}) => {
  test.slow();
  const phone = await newPhone();
  await phone.setDay('2026-12-01');
  await phone.signIn(newNumber());
  await phone.setUpShop('Noor General Store', '20,000');
  await copyInThePaperBook(phone);
  await tradeThroughDecember(phone);
  await checkTheFigures(phone);
  await phone.restart();
  await checkTheFigures(phone);
});

import {
  changeLine,
  editBill,
  fillBill,
  saveBill,
  searchItem,
  startBill,
  voidEntry,
  walkInSale,
  writeBill,
} from '@dev/driver/bills';
import {addDealing, addParty} from '@dev/driver/parties';
import {expect, test} from '@test/support/journey';

const ROPE = {text: 'Rope', qty: '2', price: '150'};

test('each walk-in sale takes two taps from Home', async ({phone}) => {
  phone.taps = 0;
  await walkInSale(phone, '120');
  await walkInSale(phone, '380', {paid: '500'});
  await phone.sees(
    'Sale of Rs 380 saved · Give back Rs 120',
    'Cash in today Rs 500',
  );
  expect(phone.taps).toBe(4);
});

test('a part-paid walk-in sale asks for a customer, who can be added on the spot', async ({
  phone,
}) => {
  await walkInSale(phone, '500', {paid: '300'});
  await phone.sees('Rs 200 is unpaid');
  await phone.tap('Choose customer', 'New customer');
  await phone.type('Name', 'Bilal');
  await phone.tap('Add');
  await phone.sees("Goes on Bilal's credit Rs 200");
  await saveBill(phone);
  await phone.sees('Paid · Cash Rs 300 On credit Rs 200');
});

test('closing a half-typed new customer asks first', async ({phone}) => {
  await phone.tap('New sale', 'Choose customer…', 'New customer');
  await phone.type('Name', 'Bilal');
  await phone.tap('Close', 'Keep editing');
  await expect(phone.field('Name')).toHaveValue('Bilal');
});

test('an item added inside a bill can be sold by its amount', async ({
  phone,
}) => {
  await phone.tap('New sale');
  await searchItem(phone, 'Sugar');
  await phone.tap('New item…', 'kg');
  await phone.type('Sale price', '165');
  await phone.tap('Add to bill');
  await changeLine(phone, 'Sugar', {total: '100'});
  await saveBill(phone);
  await phone.sees('Sugar 0.606 kg × 165 100');
});

test("change put on a customer's account lowers what they owed", async ({
  phone,
}) => {
  await addParty(phone, {name: 'Bilal', opening: '3000'});
  await phone.tap('Bill');
  await fillBill(phone, 'sale', {amount: '800', paid: '1000'});
  await phone.sees('Change to give Rs 200');
  await phone.tap('Put on their account');
  await saveBill(phone);
  await phone.tap('Back');
  await phone.sees('Bilal owes you Rs 2,800');
});

test('a half-written bill survives a restart', async ({phone}) => {
  await startBill(phone, 'sale', {lines: [ROPE]});
  await phone.tap('Back', 'New sale');
  await phone.sees('You left this bill unfinished.');
  await phone.restart();
  await phone.tap('New sale');
  await phone.sees('Rope', 'Total Rs 300');
});

test('the bill after a saved one starts empty, with the next number', async ({
  phone,
}) => {
  await writeBill(phone, 'sale', {lines: [ROPE]});
  await phone.tap('New sale');
  await phone.sees('Bill A-102', 'Total Rs 0');
});

test('a discarded bill does not come back', async ({phone}) => {
  await startBill(phone, 'sale', {lines: [ROPE], paid: '500'});
  await phone.tap('Discard this bill', 'Discard');
  await phone.doesNotSee('Rope');
  await phone.tap('Back', 'New sale');
  await phone.sees('Total Rs 0');
  await phone.doesNotSee('You left this bill unfinished.');
});

test('a bill kept for later returns after the next shopper is served', async ({
  phone,
}) => {
  await startBill(phone, 'sale', {lines: [ROPE]});
  await phone.tap('Back', 'New sale', 'Keep for later');
  await fillBill(phone, 'sale', {amount: '50'});
  await saveBill(phone);
  await phone.tap('New sale');
  await phone.sees('Rope', 'Total Rs 300');
});

test("a supplier's repeated bill number is saved only after a warning", async ({
  phone,
}) => {
  await addParty(phone, {name: 'Madina', type: 'supplier'});
  await phone.tap('Bill');
  await fillBill(phone, 'purchase', {billNo: 'INV-007', amount: '900'});
  await saveBill(phone);
  await phone.tap('New purchase');
  await fillBill(phone, 'purchase', {
    party: 'Madina',
    billNo: 'inv 7',
    amount: '400',
  });
  await phone.tap('Save');
  await phone.sees('Madina already has an entry with this number.');
  await phone.tap('Save anyway');
  await phone.sees('Purchase inv 7');
});

test('a bill that was only an amount gains a line and keeps its total', async ({
  phone,
}) => {
  await writeBill(phone, 'sale', {amount: '500'});
  await phone.tap('Edit');
  await fillBill(phone, 'sale', {lines: [ROPE]});
  await phone.tap('Add the other Rs 200');
  await saveBill(phone);
  await phone.sees('Rope 2 × 150', 'Other goods 1 × 200', 'Total Rs 500');
});

test("a bill's history tells of its edit and its voiding", async ({phone}) => {
  await writeBill(phone, 'sale', {lines: [ROPE], discount: '10'});
  await editBill(phone, 'sale', {change: {Rope: {qty: '1'}}});
  await voidEntry(phone);
  await phone.sees(
    'Voided by the owner',
    'Edited by the owner',
    'Total: was Rs 290, now Rs 140',
  );
  await expect(phone.control('Edit')).toBeHidden();
});

test('an edit that fails to save keeps its form, and saves once there is room', async ({
  phone,
}) => {
  await writeBill(phone, 'sale', {lines: [ROPE]});
  await phone.tap('Edit', 'One more Rope');
  await phone.set({diskFull: true});
  await phone.tap('Save');
  await phone.sees("The phone's storage is full,", 'Total Rs 450');
  await phone.set({diskFull: false});
  await saveBill(phone);
  await phone.sees('Total: was Rs 300, now Rs 450');
});

test('a payment is edited from its own view', async ({phone}) => {
  await addParty(phone, {name: 'Bilal'});
  await addDealing(phone, 'got', '200');
  await phone.tap('You got Cash…', 'Edit');
  await phone.type('Amount', '250');
  await phone.tap('Save');
  await phone.sees('Amount: was Rs 200, now Rs 250');
});

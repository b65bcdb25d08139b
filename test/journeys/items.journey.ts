import {addItem, countStock, openItem} from '@dev/driver/items';
import {expect, test} from '@test/support/journey';

const SUGAR = {
  name: 'Sugar',
  unit: 'kg',
  price: '165',
  stock: '20',
  cost: '140',
};

test('opening stock with no cost gets a message, and the form keeps what was typed', async ({
  phone,
}) => {
  await addItem(phone, {name: 'Sugar', stock: '۲۰'});
  await phone.sees("Enter the cost, or 0 if you don't know it");
  await expect(phone.field('Opening stock')).toHaveValue('۲۰');
});

test('adding another item of the same name gets a warning', async ({phone}) => {
  await phone.tap('Items', 'Add item');
  await phone.type('Name', 'Sugar');
  await phone.tap('Save and add another');
  await expect(phone.field('Name')).toHaveValue('');
  await phone.type('Name', ' sugar');
  await phone.tap('Save');
  await phone.sees('Another item has this name.');
});

test('the low-stock filter keeps only what has fallen to its level', async ({
  phone,
}) => {
  await addItem(phone, {...SUGAR, lowAt: '20'});
  await addItem(phone, {name: 'Ghee', stock: '2', cost: '500', lowAt: '1'});
  await phone.sees('Stock value · 2 items Rs 3,800');
  await phone.tap('Low stock');
  await phone.doesNotSee('Ghee');
  await phone.sees('Sugar Price Rs 165 Low stock 20 kg');
});

test('a count becomes the stock, and its difference is a movement', async ({
  phone,
}) => {
  await addItem(phone, SUGAR);
  await countStock(phone, 'Sugar', '18.5');
  await phone.sees('In stock 18.5 kg', 'Stock counted Today −1.5 kg');
});

test("correcting an item's opening cost revalues its stock", async ({
  phone,
}) => {
  await addItem(phone, SUGAR);
  await openItem(phone, 'Sugar');
  await phone.tap('Edit item');
  await phone.type('Cost per unit', '150');
  await phone.tap('Save');
  await phone.sees('Average cost Rs 150 Stock value Rs 3,000');
});

test('a count moved to another item gives the first its stock back', async ({
  phone,
}) => {
  await addItem(phone, SUGAR);
  await addItem(phone, {...SUGAR, name: 'Rice', stock: '9'});
  await countStock(phone, 'Sugar', '8');
  await phone.tap('Stock counted…', 'Edit', 'Move to another item', 'Rice…');
  await phone.sees('In the book 9 kg Short by 1 kg');
  await phone.tap('Save', 'Back');
  await phone.sees('In stock 20 kg');
});

import {saveTypedBill, typedBill} from '@test/support/bills';
import {openShop, rs} from '@test/support/shop';
import {keepDraft} from './drafts';
import {openBill} from './openBill';

async function shopWithDraftForBilal() {
  const shop = await openShop();
  const bilal = await shop.addParty('Bilal');
  const draft = typedBill(shop, {partyId: bilal.id, amount: '500'});
  await keepDraft(shop.books, draft);
  return {
    ...shop,
    draft,
    open: params => openBill(shop.books, {kind: 'sale', ...params}),
  };
}

test('New sale carries on with the half-written bill and its customer', async () => {
  const shop = await shopWithDraftForBilal();
  expect((await shop.open()).bill).toEqual(shop.draft);
});

test("one customer's half-written bill is not opened for another", async () => {
  const shop = await shopWithDraftForBilal();
  const nasreen = await shop.addParty('Nasreen');
  expect((await shop.open({partyId: nasreen.id})).bill).toMatchObject({
    partyId: nasreen.id,
    amount: '',
  });
});

test('a half-written sale is not opened as a purchase', async () => {
  const shop = await shopWithDraftForBilal();
  expect((await shop.open({kind: 'purchase'})).from).toBe('new');
});

test('a bill that reached the book is never offered again', async () => {
  const shop = await shopWithDraftForBilal();
  await saveTypedBill(shop, shop.draft);
  await keepDraft(shop.books, shop.draft);
  expect((await shop.open()).from).toBe('new');
});

test('a bill left overnight is dated the day it is saved', async () => {
  const shop = await shopWithDraftForBilal();
  shop.setDay('2027-01-01');
  const [bill] = await saveTypedBill(shop, (await shop.open()).bill);
  expect(bill.date).toBe('2027-01-01');
});

test('a spoken "100 of sugar" starts a bill of its own', async () => {
  const shop = await shopWithDraftForBilal();
  const sugar = await shop.addItem('Sugar', 20, 140, {salePrice: rs(165)});
  const {bill} = await shop.open({
    line: {itemId: sugar.id, lineTotal: rs(100)},
    source: 'voice',
  });
  expect(bill).toMatchObject({
    partyId: null,
    source: 'voice',
    lines: [{qty: 606, lineTotal: rs(100)}],
  });
});

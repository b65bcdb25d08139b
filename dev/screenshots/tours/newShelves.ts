import {writeBill} from '../../driver/bills';
import {addWallet, cashOut} from '../../driver/cashbook';
import {addItem, openItem} from '../../driver/items';
import {LOGINS} from '../../logins';
import type {Tour} from '../tour';

const LONGEST_NAME =
  'Super kernel basmati rice, extra long grain, aged two years, in a sewn cloth bag';
const LARGEST = '999,999,999';

/** Items and the cashbook in a new shop: empty, with the longest name and the largest amount, and sold below zero. */
export const tour: Tour = async ({phone, t, draw}) => {
  await phone.signIn(LOGINS.newNumber.phone);
  await phone.setUpShop('Karim Kiryana');
  await phone.tap(t('tabs.cashbook'));
  await draw('cashbook-empty');
  await phone.tap(t('ledger.transfer'));
  await draw('transfer-one-wallet');
  await phone.tap(t('common.close'), t('tabs.items'));
  await draw('items-empty');
  await addItem(phone, {name: 'Matches', price: '5'});
  await openItem(phone, 'Matches');
  await draw('item-empty');
  await phone.tap(t('common.back'), t('items.low'));
  await draw('items-none-low');

  await phone.tap(t('items.showAll'));
  await addItem(phone, {
    name: LONGEST_NAME,
    unit: 'bag',
    price: LARGEST,
    stock: '1',
    cost: LARGEST,
    lowAt: '5',
  });
  await phone.sees(t('ledger.items', {count: 2}));
  await draw('items-largest');
  await openItem(phone, LONGEST_NAME);
  await draw('item-largest');
  await phone.tap(t('common.back'));
  await addWallet(phone, {kind: 'bank', name: LONGEST_NAME, opening: LARGEST});
  await cashOut(phone, {amount: LARGEST, note: LONGEST_NAME});
  await phone.doesNotSee(t('cashbook.whatFor'));
  await phone.sees(`−Rs ${LARGEST}`);
  await draw('cashbook-largest');

  await writeBill(phone, 'sale', {lines: [{item: 'Matches'}]});
  await phone.tap(t('common.back'), t('tabs.items'), t('items.negative'));
  await draw('items-negative');
  await openItem(phone, 'Matches');
  await draw('item-negative');
};

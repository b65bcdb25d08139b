import {
  editBill,
  fillBill,
  pickParty,
  saveBill,
  searchItem,
  startBill,
  voidEntry,
} from '../../driver/bills';
import {addDealing, openParty} from '../../driver/parties';
import {LOGINS} from '../../logins';
import type {Tour} from '../tour';

const sale: Tour = async ({phone, t, draw}) => {
  await startBill(phone, 'sale', {});
  await draw('bill-empty');
  await searchItem(phone, 'daal');
  await draw('bill-item-search');
  await phone.tap(`${t('bills.newItem')}…`);
  await draw('bill-new-item');
  await phone.tap(t('common.close'));
  await phone.doesNotSee(t('items.salePrice'));
  await phone.tap(t('common.close'));
  await fillBill(phone, 'sale', {
    party: 'Bilal',
    lines: [{item: 'Sugar', qty: '5'}, {item: 'Ghee'}],
  });
  await draw('bill-editor');
  await phone.tap(`${t('bills.changeLine', {name: 'Sugar'})}:…`);
  await draw('bill-line');
  await phone.tap(t('common.done'), t('common.back'), t('home.newSale'));
  await draw('bill-unfinished');
  await phone.tap(t('common.discard'));
  await draw('bill-discard-question');
  await phone.tap(t('common.keepEditing'));
  await fillBill(phone, 'sale', {discount: '50', paid: '1500'});
  await phone.tap(t('bills.changeBack_sale'));
  await draw('bill-change');
  await fillBill(phone, 'sale', {paid: '400'});
  await saveBill(phone);
  await draw('bill-view');
};

const history: Tour = async ({phone, t, draw}) => {
  await editBill(phone, 'sale', {change: {Ghee: {qty: '2'}}});
  await phone.tap(t('entry.void'));
  await draw('entry-void-question');
  await phone.tap(t('entry.keepIt'));
  await voidEntry(phone);
  await phone.tap(`${t('entry.writtenBy', {name: t('entry.owner')})}…`);
  await draw('entry-earlier-version');
  await phone.tap(t('common.close'));
  await draw('entry-history');
  await phone.tap(t('common.back'), `Bilal ${t('ledger.bill')}…`);
  await draw('entry-void');
  await phone.tap(t('common.back'));
};

const purchase: Tour = async ({phone, t, draw}) => {
  const bill = {
    party: 'Ravi Distributors',
    billNo: 'INV-007',
    lines: [{item: 'Biscuits', qty: '144', total: '5500'}],
  };
  await startBill(phone, 'purchase', bill);
  await draw('bill-purchase');
  await saveBill(phone);
  await phone.tap(t('bills.new_purchase'));
  await fillBill(phone, 'purchase', bill);
  await phone.tap(t('common.save'));
  await phone.sees(t('ledger.duplicateTitle'));
  await draw('bill-duplicate');
  await phone.tap(t('common.cancel'), t('common.back'));
};

const walkIn: Tour = async ({phone, t, draw}) => {
  await phone.tap(t('ledger.walkInSale'));
  await phone.type(t('common.amount'), '380');
  await phone.type(t('bills.paid'), '500');
  await draw('walk-in');
  await phone.type(t('bills.paid'), '300');
  await phone.tap(t('common.save'));
  await phone.sees(t('bills.partyNeeded_sale'));
  await draw('walk-in-part-paid');
  await phone.tap(t('bills.choose_customer'));
  await pickParty(phone, 'Nasreen');
  await phone.sees(t('bills.search'));
  await saveBill(phone);
  await phone.tap(t('common.back'));
};

const payment: Tour = async ({phone, t, draw}) => {
  await openParty(phone, 'Bilal');
  await addDealing(phone, 'got', '1000');
  await phone.tap(
    t('common.back'),
    t('tabs.home'),
    `Bilal ${t('ledger.youGot')}…`,
  );
  await draw('entry-payment');
  await phone.tap(t('common.back'));
};

const longest: Tour = async ({phone, t, draw}) => {
  const name =
    'Haji Muhammad Abdul Rehman and Sons Wholesale Karyana Merchants, Old Grain Bazar';
  await phone.tap(
    t('home.newSale'),
    `${t('bills.choose_customer')}…`,
    t('parties.new_customer'),
  );
  await phone.type(t('common.name'), name);
  await draw('bill-new-customer');
  await phone.tap(t('common.add'));
  await fillBill(phone, 'sale', {lines: [{text: name, price: '999999998.99'}]});
  await draw('bill-editor-longest');
  await saveBill(phone);
  await draw('bill-view-longest');
};

export const tour: Tour = async stage => {
  await stage.phone.signIn(LOGINS.owner.phone);
  for (const part of [sale, history, purchase, walkIn, payment, longest])
    await part(stage);
};

import {addItem, openItem} from '../../driver/items';
import {LOGINS} from '../../logins';
import type {Tour} from '../tour';

export const tour: Tour = async ({phone, t, draw}) => {
  await phone.signIn(LOGINS.owner.phone);
  await phone.tap(t('tabs.items'));
  await draw('items');
  await phone.tap(t('items.low'));
  await draw('items-low');
  await phone.tap(t('common.all'));
  await openItem(phone, 'Basmati rice');
  await draw('item');
  await phone.tap(t('items.count'));
  await phone.type(t('items.onShelf'), '12.5');
  await draw('stock-count');
  await phone.tap(
    t('common.save'),
    `${t('ledger.stockCounted')}…`,
    t('common.edit'),
  );
  await phone.sees(t('cashbook.inBook'));
  await draw('stock-count-edit');
  await phone.tap(t('items.changeItem'));
  await draw('stock-count-item');
  await phone.tap(
    'Basmati rice…',
    t('common.save'),
    t('common.back'),
    t('items.edit'),
  );
  await draw('item-form');
  await phone.tap(t('common.back'), t('common.back'));
  await addItem(phone, {name: 'Sugar'});
  await draw('item-repeated');
};

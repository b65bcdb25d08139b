import {LOGINS} from '../../logins';
import type {Tour} from '../tour';

export const tour: Tour = async ({phone, t, draw}) => {
  const discard = (): Promise<void> =>
    phone.tap(t('common.close'), t('common.discard'));

  await phone.signIn(LOGINS.owner.phone);
  await phone.tap(`${t('home.cashInToday')}…`);
  await draw('cashbook-money-in');
  await phone.tap(t('cashbook.showAll'));
  await draw('cashbook');

  await phone.tap(t('ledger.cashOut'));
  await phone.type(t('common.amount'), '1500');
  await phone.tap(t('common.save'));
  await draw('cash-out');
  await phone.type(t('cashbook.whatFor'), 'Delivery van');
  await phone.tap(
    t('common.save'),
    'Delivery van…',
    t('common.edit'),
    t('cashbook.giveParty'),
    'Madina…',
  );
  await phone.sees(t('cashbook.onAccountOf', {name: 'Madina Traders'}));
  await draw('cash-out-to-party');
  await discard();
  await phone.tap(t('common.back'));
  await phone.tap(t('ledger.transfer'));
  await phone.type(t('common.amount'), '5000');
  await draw('transfer');
  await discard();
  await phone.tap(t('cashbook.countCash'));
  await phone.type(t('cashbook.counted'), '20000');
  await draw('count-cash');
  await discard();

  await phone.tap(t('cashbook.wallets'));
  await draw('wallets');
  await phone.tap('JazzCash…');
  await draw('wallet-form');
};

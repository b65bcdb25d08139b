import {LOGINS} from '../../logins';
import type {Tour} from '../tour';

export const tour: Tour = async ({phone, t, draw}) => {
  await phone.signIn(LOGINS.owner.phone);
  await phone.sees(t('home.recent'));
  await draw('home');
  await phone.tap(`${t('ledger.payable')}…`);
  await draw('parties-payable');
  await phone.tap(t('common.all'));
  await draw('parties');
  await phone.tap('Bilal…');
  await draw('party');
  await phone.tap(t('common.moreActions'));
  await draw('party-menu');
  await phone.tap(t('common.close'), t('ledger.youGave'));
  await phone.sees(t('common.save'));
  await draw('you-gave');
  await phone.tap(t('common.close'), t('ledger.youGot'));
  await phone.type(t('common.amount'), '1000');
  await draw('you-got');
  await phone.tap(t('common.close'));
  await draw('discard-question');
  await phone.tap(
    t('common.discard'),
    t('common.back'),
    t('parties.add'),
    t('parties.contacts'),
  );
  await draw('party-contacts');
  await phone.tap('Asif…');
  await phone.type(t('ledger.openingBalance'), '3000');
  await draw('party-form');
  await phone.tap(t('common.save'));
  await draw('party-repeated');
};

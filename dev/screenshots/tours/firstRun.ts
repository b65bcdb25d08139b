import {LOGINS} from '../../logins';
import type {Tour} from '../tour';

export const tour: Tour = async ({phone, t, draw}) => {
  const number = LOGINS.newNumber.phone;
  await draw('sign-in');
  await phone.tap(`${t('auth.country')}…`);
  await draw('sign-in-country');
  await phone.tap(t('common.close'), t('auth.sendCode'));
  await draw('sign-in-error');
  await phone.type(t('common.phone'), number);
  await phone.tap(t('auth.sendCode'));
  await phone.type(t('auth.code'), '48');
  await draw('sign-in-code');
  await phone.type(t('auth.code'), phone.server.codeFor(number));
  await phone.type(t('shop.name'), 'Karim Kiryana');
  await draw('shop-setup');
  await phone.setUpShop('Karim Kiryana');
  await draw('home-empty');
  await phone.tap(t('tabs.parties'));
  await draw('parties-empty');
};

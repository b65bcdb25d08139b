import {LOGINS} from '../../logins';
import type {Tour} from '../tour';

export const tour: Tour = async ({phone, t, draw}) => {
  await phone.signIn(LOGINS.owner.phone);
  await phone.tap(t('tabs.more'));
  await draw('more');
  await phone.tap(t('shop.details'));
  await draw('shop-details');
  await phone.tap(t('common.back'), `${t('common.language')}…`);
  await draw('language');
  await phone.tap(t('common.close'), t('settings.about'));
  await draw('about');
  await phone.tap(t('common.back'), `${t('settings.signOut')}…`);
  await draw('sign-out');
};

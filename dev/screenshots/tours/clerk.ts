import {saveBill, startBill} from '../../driver/bills';
import {LOGINS} from '../../logins';
import type {Tour} from '../tour';

/** The sample shop, as a clerk who may only sell. */
export const tour: Tour = async ({phone, t, draw}) => {
  await phone.signIn(LOGINS.clerk.phone);
  await phone.tap(t('staff.stay'));
  await draw('clerk-home-empty');
  await startBill(phone, 'sale', {party: 'Bilal', lines: [{item: 'Sugar'}]});
  await draw('clerk-bill-editor');
  await saveBill(phone);
  await draw('clerk-bill-view');
  await phone.tap(t('common.back'));
  await draw('clerk-home');
  await phone.tap(t('tabs.more'));
  await draw('clerk-more');
};

import {addParty} from '../../driver/parties';
import {LOGINS} from '../../logins';
import {LARGEST_AMOUNT, LONGEST_NAME} from '../../sample/extremes';
import type {Tour} from '../tour';

const SHOP =
  'Haji Muhammad Abdul Rehman and Sons General Store and Wholesale Merchants Lahore';

/** A shop and a customer with the longest names, and the largest debt between them. */
export const tour: Tour = async ({phone, t, draw}) => {
  await phone.signIn(LOGINS.newNumber.phone);
  await phone.setUpShop(SHOP, LARGEST_AMOUNT);
  await phone.tap(t('home.nonePastDue'));
  await draw('statement-round-empty');
  await phone.tap(t('common.back'));
  await addParty(phone, {
    name: LONGEST_NAME,
    phone: '+923012345678',
    opening: '999,999,998.99',
    since: '2025-01-01',
  });
  await phone.sees(t('ledger.youGave'));
  await draw('party-largest');
  await phone.tap(t('ledger.youGot'));
  await phone.sees(t('common.save'));
  await draw('you-got-largest');
  await phone.tap(t('common.close'), t('statements.open'));
  await draw('statement-largest');
  await phone.tap(t('common.back'), t('common.back'));
  await draw('parties-largest');
  await phone.tap(t('tabs.home'));
  await draw('home-largest');
};

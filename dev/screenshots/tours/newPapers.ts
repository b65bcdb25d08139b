import {addParty} from '../../driver/parties';
import {fillInvoice, startScan} from '../../driver/scanner';
import {LOGINS} from '../../logins';
import {LARGEST_AMOUNT, LONGEST_NAME} from '../../sample/extremes';
import type {Tour} from '../tour';

/** Search and the scanner in a new shop: empty, and then with the longest name and the largest amount. */
export const tour: Tour = async ({phone, t, draw}) => {
  await phone.signIn(LOGINS.newNumber.phone);
  await phone.setUpShop('Karim Kiryana');
  await phone.tap(t('home.search'));
  await draw('search-empty');
  await phone.tap(t('search.documents'));
  await draw('documents-empty');
  await phone.tap(t('common.back'), t('common.back'));

  await addParty(phone, {name: LONGEST_NAME, type: 'supplier'});
  await phone.sees(t('ledger.nothingDue'));
  await phone.tap(t('common.back'), t('tabs.home'));
  await startScan(phone, 'supplier_invoice');
  await fillInvoice(phone, {supplier: LONGEST_NAME, amount: LARGEST_AMOUNT});
  await draw('scan-largest');
  await phone.control(t('scanner.saveAndAddItems')).scrollIntoViewIfNeeded();
  await draw('scan-outcome-largest');
  await phone.tap(t('common.save'));
  await phone.sees(t('entry.history'));
  await phone.tap(t('common.back'), t('home.search'));
  await draw('search-largest');
  await phone.tap(t('search.documents'), `${t('search.whose')}:…`);
  await phone.sees(t('search.whose'));
  await phone.tap(`${LONGEST_NAME}…`);
  await draw('documents-largest');
};

import {addDays, dayAt} from '@domain/days';
import {formatFor} from '@i18n/format';
import {
  goOfflineWithoutPhotos,
  photograph,
  scanInvoice,
} from '../../driver/scanner';
import {LOGINS} from '../../logins';
import {SHOP} from '../../sample/cast';
import {paperBill} from '../../sample/paperBill';
import type {Tour} from '../tour';

const PAPERS = [
  {bill: paperBill(0, 'MT-1987'), daysAgo: 32},
  {bill: paperBill(2, 'R-516'), daysAgo: 2},
  {bill: paperBill(1, 'PD-0733'), daysAgo: 1},
  {bill: paperBill(0, 'MT-2041'), daysAgo: 0},
];

export const tour: Tour = async ({phone, t, language, draw}) => {
  const today = dayAt(new Date(), SHOP.timeZone);
  await phone.signIn(LOGINS.owner.phone);
  for (const {bill, daysAgo} of PAPERS) {
    const invoice = {
      ...bill,
      amount: String(bill.total),
      date: addDays(today, -daysAgo),
    };
    await scanInvoice(phone, invoice, await photograph(phone, bill));
  }

  await phone.tap(t('home.search'), `${t('search.kind')}:…`);
  await draw('search-kinds');
  await phone.tap(t('ledger.purchase'), `${t('search.dates')}:…`);
  await draw('search-dates');
  await phone.tap(t('statements.thisMonth'), t('search.hasPhoto'));
  await draw('search-filtered');
  await phone.type(t('search.box'), 'sugar');
  await draw('search-no-match');
  await phone.tap(t('search.clearFilters'));
  await draw('search');

  await phone.tap(t('search.documents'));
  await draw('documents');
  await phone.tap(`${t('search.whose')}:…`);
  await draw('documents-parties');
  await phone.tap('Madina…');
  await draw('documents-supplier');

  await goOfflineWithoutPhotos(phone);
  await scanInvoice(phone, {supplier: 'Punjab Dairy', amount: '4100'});
  await phone.tap(t('home.search'), t('search.documents'));
  await draw('documents-waiting');
  const month = formatFor({...SHOP, language, today}).month(today);
  await phone.tap(t('search.shareMonth', {month}));
  await draw('documents-share-rest');
  await phone.tap(t('common.cancel'), 'Madina…');
  await draw('photo-waiting');
};

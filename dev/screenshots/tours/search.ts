import {dayAt} from '@domain/days';
import {formatFor} from '@i18n/format';
import {goOfflineWithoutPhotos, scanInvoice} from '../../driver/scanner';
import {apiOf} from '../../driver/sync';
import {LOGINS} from '../../logins';
import {SHOP} from '../../sample/cast';
import {addSamplePhotos} from '../../sample/samplePhotos';
import type {Tour} from '../tour';

export const tour: Tour = async ({phone, t, language, draw}) => {
  const today = dayAt(new Date(), SHOP.timeZone);
  await phone.signIn(LOGINS.owner.phone);
  await phone.sees(t('home.newSale'));
  await addSamplePhotos(await apiOf(phone));
  await phone.restart();

  await phone.tap(t('home.search'), `${t('search.kind')}:…`);
  await draw('search-kinds');
  await phone.tap(t('ledger.purchase'), `${t('search.dates')}:…`);
  await draw('search-dates');
  await phone.tap(t('statements.thisMonth'), t('search.hasPhoto'));
  await draw('search-filtered');
  await phone.type(t('search.box'), 'rent');
  await draw('search-no-match');
  await phone.tap(t('search.clearFilters'));
  await phone.type(t('search.box'), 'sugar');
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
  await phone.tap(t('common.cancel'), `${t('photos.notHere')}…`);
  await draw('photo-waiting');
};

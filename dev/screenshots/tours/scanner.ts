import {
  fillInvoice,
  MADINA_BILL,
  photograph,
  startScan,
} from '../../driver/scanner';
import {LOGINS} from '../../logins';
import type {Tour} from '../tour';

export const tour: Tour = async ({phone, t, draw}) => {
  const invoice = {...MADINA_BILL, amount: '13900'};
  const picture = await photograph(phone);
  const scrollTo = (name: string): Promise<void> =>
    phone.control(name).scrollIntoViewIfNeeded();

  await phone.signIn(LOGINS.owner.phone);
  await phone.tap(t('home.scan'));
  await draw('scan');
  await phone.set({cameraRefused: true});
  await phone.tap(t('photos.take'));
  await draw('scan-camera-refused');
  await phone.set({cameraRefused: false});
  await phone.pickPhoto(t('photos.choose'), Buffer.from('not a picture'));
  await phone.sees(t('problems.photoFailed'));
  await draw('scan-unreadable');
  await phone.pickPhoto(t('photos.choose'), picture);
  await phone.sees(t('scanner.whichPaper'));
  await draw('scan-kinds');
  await phone.tap(`${t('scanner.paper_supplier_invoice')}…`);
  await fillInvoice(phone, invoice);
  await draw('scan-invoice');
  await scrollTo(t('scanner.changePaper'));
  await draw('scan-outcome');

  await phone.tap(t('common.save'), t('photos.open', {number: 1}));
  await draw('photo');
  await phone.tap(t('common.back'), t('photos.add'));
  await phone.pickPhoto(t('photos.choose'), picture);
  await phone.sees(t('photos.retake'));
  await draw('photo-add');
  await phone.tap(t('common.save'));
  await phone.sees(t('photos.added'));
  await scrollTo(t('photos.open', {number: 2}));
  await draw('entry-photos');

  await phone.tap(t('common.back'));
  await startScan(phone, 'supplier_invoice');
  await fillInvoice(phone, invoice);
  await phone.tap(t('common.save'));
  await draw('scan-duplicate');
  await phone.tap(
    t('common.cancel'),
    t('scanner.changePaper'),
    `${t('scanner.paper_cash_receipt')}…`,
    t('common.save'),
  );
  await draw('scan-receipt');
  await phone.tap(t('photos.retake'));
  await draw('scan-retake');
};

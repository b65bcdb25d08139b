import type {Day} from '@domain/days';
import type {AttachmentKind} from '@domain/records';
import {PAPER_BILL_SIZE, paperBill} from '../sample/paperBill';
import {pickParty} from './bills';
import type {Phone} from './Phone';

interface TypedInvoice {
  /** The name of a supplier that the shop already has. */
  supplier: string;
  amount: string;
  billNo?: string;
  date?: Day;
}

/** What a camera would make of a paper bill. */
export async function photograph(
  phone: Phone,
  {html} = paperBill(0, 'MT-2041'),
): Promise<Buffer> {
  const page = await phone.page
    .context()
    .browser()!
    .newPage({viewport: PAPER_BILL_SIZE});
  await page.setContent(html);
  const picture = await page.screenshot({type: 'jpeg'});
  await page.close();
  return picture;
}

/** From Home. It ends on the empty form. */
export async function startScan(
  phone: Phone,
  paper: AttachmentKind,
  picture?: Buffer,
): Promise<void> {
  const {t} = phone;
  await phone.tap(t('home.scan'));
  await phone.pickPhoto(t('photos.take'), picture ?? (await photograph(phone)));
  await phone.tap(`${t(`scanner.paper_${paper}`)}…`);
}

/** Types into the form of a supplier's invoice, without saving. */
export async function fillInvoice(
  phone: Phone,
  invoice: TypedInvoice,
): Promise<void> {
  const {t} = phone;
  await phone.tap(t('bills.choose_supplier'));
  await pickParty(phone, invoice.supplier);
  await phone.type(t('common.amount'), invoice.amount);
  if (invoice.billNo) await phone.type(t('entry.billNo'), invoice.billNo);
  if (invoice.date) await phone.pickDay(t('common.date'), invoice.date);
}

/** From Home, where it also ends. */
export async function scanInvoice(
  phone: Phone,
  invoice: TypedInvoice,
  picture?: Buffer,
): Promise<void> {
  const {t} = phone;
  await startScan(phone, 'supplier_invoice', picture);
  await fillInvoice(phone, invoice);
  await phone.tap(t('common.save'));
  await phone.sees(t('entry.history'));
  await phone.tap(t('common.back'));
}

/** Leaves the phone on Home, like one whose signal went after its entries had arrived and before their photos. */
export async function goOfflineWithoutPhotos(phone: Phone): Promise<void> {
  await phone.set({airplane: true});
  await phone.page.evaluate(() => caches.delete('photos'));
  await phone.restart();
}

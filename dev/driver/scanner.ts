import type {Day} from '@domain/days';
import type {AttachmentKind} from '@domain/records';
import {photographBill, type PaperBill} from '../sample/paperBill';
import {pickParty} from './bills';
import type {Phone} from './Phone';

interface TypedInvoice {
  /** The name of a supplier that the shop already has. */
  supplier: string;
  amount: string;
  billNo?: string;
  date?: Day;
}

/** It comes to Rs 13,900. */
export const MADINA_BILL: PaperBill = {
  supplier: 'Madina Traders',
  billNo: 'MT-2041',
  lines: [
    {name: 'Sugar', qty: 20, rate: 145},
    {name: 'Basmati rice', qty: 10, rate: 290},
    {name: 'Atta 10 kg', qty: 5, rate: 1120},
    {name: 'Ghee', qty: 5, rate: 500},
  ],
};

export function photograph({page}: Phone): Promise<Buffer> {
  return photographBill(page.context().browser()!, MADINA_BILL);
}

/** From Home. */
export async function takePhoto(phone: Phone): Promise<void> {
  await phone.tap(phone.t('home.scan'));
  await phone.pickPhoto(phone.t('photos.take'), await photograph(phone));
}

/** From Home. It ends on the empty form. */
export async function startScan(
  phone: Phone,
  paper: AttachmentKind,
): Promise<void> {
  await takePhoto(phone);
  await phone.tap(`${phone.t(`scanner.paper_${paper}`)}…`);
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
): Promise<void> {
  const {t} = phone;
  await startScan(phone, 'supplier_invoice');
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

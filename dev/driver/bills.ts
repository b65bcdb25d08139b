import {PARTY_TYPE_OF, type BillKind} from '@domain/bills';
import type {Day} from '@domain/days';
import type {Phone} from './Phone';

interface LineFigures {
  qty?: string;
  price?: string;
  total?: string;
}

/** One of the shop's items, or free text. */
type TypedLine = LineFigures & ({item: string} | {text: string});

interface TypedBill {
  /** The name of a party that the shop already has. */
  party?: string;
  date?: Day;
  billNo?: string;
  lines?: TypedLine[];
  /** For a bill with no lines. */
  amount?: string;
  discount?: string;
  paid?: string;
  wallet?: string;
  note?: string;
}

interface BillEdit extends Omit<TypedBill, 'party'> {
  /** New figures for lines that the bill has, by their names. */
  change?: Record<string, LineFigures>;
}

async function fillLineSheet(
  phone: Phone,
  {qty, price, total}: LineFigures,
): Promise<void> {
  const {t} = phone;
  if (qty) await phone.type(t('bills.quantity'), qty);
  if (price) await phone.type(t('bills.price'), price);
  if (total) await phone.type(t('bills.lineTotal'), total);
  await phone.tap(t('common.done'));
}

/** In the bill editor. */
export async function changeLine(
  phone: Phone,
  name: string,
  figures: LineFigures,
): Promise<void> {
  await phone.tap(`${phone.t('bills.changeLine', {name})}:…`);
  await fillLineSheet(phone, figures);
}

/** In the bill editor. It ends with the search's sheet open. */
export async function searchItem(phone: Phone, text: string): Promise<void> {
  await phone.tap(phone.t('bills.search'));
  await phone.type(phone.t('bills.search'), text);
}

async function addLine(
  phone: Phone,
  kind: BillKind,
  line: TypedLine,
): Promise<void> {
  if ('text' in line) {
    await searchItem(phone, line.text);
    await phone.tap(`${phone.t('bills.freeLine')}…`);
    return fillLineSheet(phone, line);
  }
  await searchItem(phone, line.item);
  await phone.tap(`${line.item}…`);
  if (kind === 'purchase') await fillLineSheet(phone, line);
  else if (line.qty || line.price || line.total)
    await changeLine(phone, line.item, line);
}

/** With the party picker open. */
export async function pickParty(phone: Phone, name: string): Promise<void> {
  await phone.type(phone.t('parties.search'), name);
  await phone.tap(`${name}…`);
}

/** Types into the open bill editor, without saving. An item that is sold must have a sale price. */
export async function fillBill(
  phone: Phone,
  kind: BillKind,
  bill: TypedBill,
): Promise<void> {
  const {t} = phone;
  await phone.sees(t('bills.search'));
  if (bill.party) {
    await phone.tap(`${t(`bills.choose_${PARTY_TYPE_OF[kind]}`)}…`);
    await pickParty(phone, bill.party);
  }
  if (bill.date) await phone.pickDay(t('common.date'), bill.date);
  if (bill.billNo) await phone.type(t('bills.supplierBillNo'), bill.billNo);
  if (bill.amount) await phone.type(t('bills.onlyAmount'), bill.amount);
  for (const line of bill.lines ?? []) await addLine(phone, kind, line);
  if (bill.discount) {
    await phone
      .control(t('bills.addDiscount'))
      .or(phone.field(t('ledger.discount')))
      .click();
    await phone.type(t('ledger.discount'), bill.discount);
  }
  if (bill.paid) await phone.type(t('bills.paid'), bill.paid);
  if (bill.wallet) await phone.tap(bill.wallet);
  if (bill.note) await phone.type(t('dealings.privateNote'), bill.note);
}

/** From any tab. It ends in the editor, with the bill unsaved. */
export async function startBill(
  phone: Phone,
  kind: BillKind,
  bill: TypedBill,
): Promise<void> {
  const {t} = phone;
  await phone.tap(
    t('tabs.home'),
    t(kind === 'sale' ? 'home.newSale' : 'ledger.purchase'),
  );
  await fillBill(phone, kind, bill);
}

/** From the editor to Bill view. */
export async function saveBill(phone: Phone): Promise<void> {
  await phone.tap(phone.t('common.save'));
  await phone.sees(phone.t('entry.history'));
}

/** From any tab. It ends on Bill view, where Back leads to Home. */
export async function writeBill(
  phone: Phone,
  kind: BillKind,
  bill: TypedBill,
): Promise<void> {
  await startBill(phone, kind, bill);
  await saveBill(phone);
}

/** From Bill view, where it also ends. */
export async function editBill(
  phone: Phone,
  kind: BillKind,
  {change = {}, ...bill}: BillEdit,
): Promise<void> {
  await phone.tap(phone.t('common.edit'));
  for (const [name, figures] of Object.entries(change))
    await changeLine(phone, name, figures);
  await fillBill(phone, kind, bill);
  await saveBill(phone);
}

/** From the view of any entry, where it also ends. */
export async function voidEntry(phone: Phone): Promise<void> {
  const {t} = phone;
  await phone.tap(t('entry.void'), t('entry.voidIt'));
  await phone.sees(t('entry.isVoid'));
}

/** From Home. It ends on the tap of Save. */
export async function walkInSale(
  phone: Phone,
  amount: string,
  {paid, wallet}: Pick<TypedBill, 'paid' | 'wallet'> = {},
): Promise<void> {
  const {t} = phone;
  await phone.tap(t('ledger.walkInSale'));
  await phone.type(t('common.amount'), amount);
  if (paid) await phone.type(t('bills.paid'), paid);
  if (wallet) await phone.tap(wallet);
  await phone.tap(t('common.save'));
}

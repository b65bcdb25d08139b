/** What a receipt says, row by row. Text jobs, bitmaps and the preview are all made from this. */
import {isBill} from '@domain/entries';
import type {Invoice} from '@domain/invoice';
import {subtotalOf} from '@domain/lines';
import type {Shop} from '@domain/records';
import {whoOwes} from '../balanceWords';
import {paidWithBill, whoPaid} from '../paymentWords';
import type {Wording} from '../wording';

import {centred, row, type Receipt, type Row} from './rows';

type Part = (Row | false)[];

/** Puts the shop's name and closing line around the parts, with a rule between each and the next. */
function onShopPaper(
  shop: Shop,
  parts: Part[],
  {language, format, typed}: Wording,
): Receipt {
  const head = [
    centred(typed(shop.name), 'large'),
    shop.address !== '' && centred(typed(shop.address)),
    centred(format.phone(shop.phone)),
  ];
  const foot = shop.closingLine ? [centred(typed(shop.closingLine))] : [];
  const rows = [head, ...parts, foot]
    .map(part => part.filter(each => each !== false))
    .filter(part => part.length > 0)
    .flatMap((part, at): Row[] => (at === 0 ? part : ['rule', ...part]));
  return {language, rows};
}

function items(
  {lines}: Pick<Invoice, 'lines'>,
  {t, format, typed}: Wording,
): Part {
  return lines.flatMap(({description, qty, unit, unitPrice, lineTotal}) => [
    row(typed(description || t('ledger.goods'))),
    row(
      `${format.quantity(qty, unit)} × ${format.amount(unitPrice)}`,
      format.amount(lineTotal),
    ),
  ]);
}

function billParts(invoice: Invoice, wording: Wording): Part[] {
  const {kind, status, billNo, date, party} = invoice;
  const {lines, discount, total, paid, left} = invoice;
  const {t, format, typed} = wording;
  const isVoid = status === 'void';
  const [title, nobody] =
    kind === 'sale'
      ? [t('ledger.bill'), t('ledger.walkInSale')]
      : [t('ledger.purchase'), t('ledger.cashPurchase')];
  return [
    isVoid
      ? [centred(t('paper.void'), 'large'), centred(t('paper.voidNote'))]
      : [],
    [
      row(
        billNo ? `${title} ${typed(billNo)}` : title,
        format.fullDay(date),
        'bold',
      ),
      row(party ? typed(party.name) : nobody),
    ],
    items(invoice, wording),
    [
      discount > 0 && row(t('paper.subtotal'), format.money(subtotalOf(lines))),
      discount > 0 && row(t('paper.lessDiscount'), format.money(discount)),
      row(
        t('paper.billTotal'),
        format.money(total),
        isVoid ? 'plain' : 'large',
      ),
      !isVoid && row(paidWithBill(invoice, wording), format.money(paid)),
      !isVoid &&
        party !== null &&
        row(t('paper.leftOnBill'), format.money(left), 'bold'),
    ],
  ];
}

function paymentParts(payment: Invoice, wording: Wording): Part[] {
  const {status, billNo, date, party, total} = payment;
  const {t, format, typed} = wording;
  const isVoid = status === 'void';
  return [
    isVoid
      ? [centred(t('paper.void'), 'large'), centred(t('printing.voidPayment'))]
      : [],
    [
      row(t('printing.receipt'), format.fullDay(date), 'bold'),
      party !== null && row(typed(party.name)),
      billNo !== null && row(t('paper.reference', {number: billNo})),
    ],
    [
      row(
        whoPaid(payment, wording),
        format.money(total),
        isVoid ? 'plain' : 'large',
      ),
    ],
  ];
}

function balanceAfter(
  {kind, shop, party, balance}: Invoice,
  wording: Wording,
): Part {
  if (!party || !balance) return [];
  const {t, format} = wording;
  return [
    row(
      t(isBill(kind) ? 'printing.afterBill' : 'printing.afterPayment'),
      format.money(Math.abs(balance.after)),
      'bold',
    ),
    row(whoOwes({shop, party}, balance.after, wording)),
  ];
}

/** The receipt of a bill, or the shorter one of a payment. */
export function receiptOf(invoice: Invoice, wording: Wording): Receipt {
  const partsOf = isBill(invoice.kind) ? billParts : paymentParts;
  return onShopPaper(
    invoice.shop,
    [...partsOf(invoice, wording), balanceAfter(invoice, wording)],
    wording,
  );
}

export function testReceipt(shop: Shop, wording: Wording): Receipt {
  const {t, format} = wording;
  const twoAtFifty = {
    description: '',
    qty: 2000,
    unit: null,
    unitPrice: 5000,
    lineTotal: 10_000,
  };
  return onShopPaper(
    shop,
    [
      [centred(t('printing.test'), 'bold'), centred(t('printing.testNote'))],
      items({lines: [twoAtFifty]}, wording),
      [row(t('paper.total'), format.money(twoAtFifty.lineTotal), 'large')],
    ],
    wording,
  );
}

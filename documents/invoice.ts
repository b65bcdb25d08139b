import type {Invoice} from '@domain/invoice';
import {subtotalOf} from '@domain/lines';
import type {Paisa} from '@domain/money';
import {
  beside,
  framed,
  gap,
  NOTHING,
  rule,
  stack,
  type Block,
} from './layout/blocks';
import type {Table} from './layout/table';
import {aside, figure, text, type TextStyle} from './layout/text';
import {pagedHtml, type Paper} from './pages';
import {addressee, headline, namedBalance} from './parts';
import {paidWithBill} from './paymentWords';
import {pdfName} from './pdfName';
import type {Wording} from './wording';

/** "Bill A-102" */
function billName({kind, billNo}: Invoice, {t}: Wording): string {
  if (!billNo) return t(kind === 'sale' ? 'ledger.bill' : 'ledger.purchase');
  return t(kind === 'sale' ? 'ledger.billNo' : 'ledger.purchaseNo', {
    number: billNo,
  });
}

function partyAndTotal(invoice: Invoice, wording: Wording): Block {
  const {party, kind, status, total, left} = invoice;
  const {t, format} = wording;
  const isSale = kind === 'sale';
  const name = billName(invoice, wording);
  const reader = party
    ? addressee(t(isSale ? 'paper.for' : 'paper.from'), party, wording)
    : text(t(isSale ? 'ledger.walkInSale' : 'ledger.cashPurchase'), {
        size: 'heading',
        bold: true,
      });
  const settlement =
    left > 0
      ? text(t('paper.amountLeft', {amount: format.money(left)}), {
          bold: true,
          tone: 'late',
          align: 'end',
        })
      : text(t('paper.paidInFull'), {bold: true, align: 'end'});
  const amount =
    status === 'void'
      ? headline(
          {name, amount: t('paper.void')},
          aside(t('paper.voidNote'), 'end'),
        )
      : headline({name, amount: format.money(total)}, settlement);
  return beside({grow: reader}, gap(24), {grow: amount});
}

function linesTable(
  {lines, discount}: Invoice,
  {t, format, typed}: Wording,
): Table {
  const sumUpTo = (count: number, words: string, style: TextStyle): Block[] => [
    NOTHING,
    text(words, style),
    NOTHING,
    NOTHING,
    figure(format.amount(subtotalOf(lines.slice(0, count))), style),
  ];
  return {
    columns: [
      {head: '#'},
      {head: t('paper.item'), look: 'wide'},
      {head: t('paper.quantity'), look: 'end'},
      {head: t('paper.rate'), look: 'end'},
      {head: t('common.amount'), look: 'end'},
    ],
    rows: [
      ...lines.map((line, at) => ({
        cells: [
          figure(String(at + 1), {tone: 'muted'}),
          text(typed(line.description || t('ledger.goods'))),
          figure(format.quantity(line.qty, line.unit)),
          figure(format.amount(line.unitPrice)),
          figure(format.amount(line.lineTotal)),
        ],
        carry: () => ({
          out: sumUpTo(at + 1, t('paper.carriedOver'), {tone: 'muted'}),
          in: sumUpTo(at + 1, t('paper.fromLastPage'), {tone: 'muted'}),
        }),
      })),
      {
        isTotal: true,
        cells: sumUpTo(
          lines.length,
          t(discount > 0 ? 'paper.subtotal' : 'paper.billTotal'),
          {bold: true},
        ),
      },
    ],
  };
}

function totals(invoice: Invoice, wording: Wording): Block {
  const {status, discount, total, paid, left} = invoice;
  const {t, format} = wording;
  const line = (name: string, amount: Paisa, style?: TextStyle): Block =>
    stack(
      gap(4),
      beside(
        gap(6),
        {grow: text(name, style)},
        figure(format.money(amount), style),
        gap(6),
      ),
      gap(4),
    );
  const settlement = stack(
    line(paidWithBill(invoice, wording), paid),
    rule(2),
    line(t('paper.leftOnBill'), left, {size: 'heading', bold: true}),
  );
  return beside({grow: NOTHING}, gap(24), {
    grow: stack(
      discount > 0 && line(t('paper.lessDiscount'), discount),
      discount > 0 && line(t('paper.billTotal'), total, {bold: true}),
      status === 'active' && settlement,
    ),
  });
}

function balances(
  {shop, party, balance}: Invoice,
  wording: Wording,
): Block | null {
  if (!party || !balance) return null;
  const {t} = wording;
  const side = (name: string, amount: Paisa): {grow: Block} => ({
    grow: namedBalance(name, {shop, party}, amount, wording),
  });
  return framed(
    beside(
      side(t('paper.balanceBefore'), balance.before),
      gap(36),
      side(t('paper.balanceAfter'), balance.after),
    ),
  );
}

export function invoicePaper(
  invoice: Invoice,
  wording: Wording,
  logo: string | null,
): Paper {
  const {shop, party, kind, status, date, billNo} = invoice;
  const {t, format} = wording;
  const heading = {
    shop,
    logo,
    title: format.parts(
      t(kind === 'sale' ? 'paper.invoice' : 'ledger.purchase'),
      status === 'void' && t('paper.void'),
    ),
    when: format.fullDay(date),
    subject: format.parts(billName(invoice, wording), party?.name),
    lastWords: shop.closingLine,
  };
  const sections = [
    partyAndTotal(invoice, wording),
    linesTable(invoice, wording),
    totals(invoice, wording),
    balances(invoice, wording),
  ];
  return {
    html: pagedHtml(heading, sections, wording),
    name: pdfName(shop.name, party?.name ?? '', billNo ?? date),
  };
}

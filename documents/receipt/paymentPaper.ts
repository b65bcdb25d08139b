import type {Invoice} from '@domain/invoice';
import {beside, framed, gap, NOTHING} from '../layout/blocks';
import {aside} from '../layout/text';
import {pagedHtml, type Paper} from '../pages';
import {addressee, headline, namedBalance} from '../parts';
import {whoPaid} from '../paymentWords';
import {pdfName} from '../pdfName';
import type {Wording} from '../wording';

/** A payment's receipt on A4, for when no printer can be reached. */
export function paymentPaper(
  payment: Invoice,
  wording: Wording,
  logo: string | null,
): Paper {
  const {shop, party, status, date, billNo, total, balance} = payment;
  const {t, format} = wording;
  const isVoid = status === 'void';
  const heading = {
    shop,
    logo,
    title: format.parts(t('printing.receipt'), isVoid && t('paper.void')),
    when: format.fullDay(date),
    subject: format.parts(party?.name),
    lastWords: shop.closingLine,
  };
  const amount = headline(
    {
      name: whoPaid(payment, wording),
      amount: isVoid ? t('paper.void') : format.money(total),
    },
    billNo !== null && aside(t('paper.reference', {number: billNo}), 'end'),
    isVoid && aside(t('printing.voidPayment'), 'end'),
  );
  const sections = [
    beside(
      {grow: party ? addressee(t('paper.for'), party, wording) : NOTHING},
      gap(24),
      {grow: amount},
    ),
    party &&
      balance &&
      framed(
        namedBalance(
          t('printing.afterPayment'),
          {shop, party},
          balance.after,
          wording,
        ),
      ),
  ];
  return {
    html: pagedHtml(heading, sections, wording),
    name: pdfName(shop.name, party?.name ?? '', date),
  };
}

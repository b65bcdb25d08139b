import type {Browser} from '@playwright/test';

import {sumOf} from '@domain/decimals';
import {SHOP, SUPPLIERS} from './cast';

export const PAPER_BILL_SIZE = {width: 900, height: 1200};

/** Each supplier's bill book: the colours of its paper and its print. */
const BILL_BOOKS = [
  {paper: '#f7f1de', print: '#9c2a2a'},
  {paper: '#e9f1f4', print: '#1f5c4a'},
  {paper: '#f8e4e2', print: '#33333d'},
];

export interface PaperBill {
  /** One of the sample shop's. */
  supplier: string;
  billNo: string;
  /** Rates are in rupees. */
  lines: {name: string; qty: number; rate: number}[];
}

/** A page of a supplier's bill book, filled in with a pen and lying on a wooden counter. */
function billOnCounter({supplier, billNo, lines}: PaperBill): string {
  const {paper, print} = BILL_BOOKS[SUPPLIERS.indexOf(supplier)];
  const total = sumOf(lines, line => line.qty * line.rate);
  const rows = Array.from({length: 8}, (_, at) => {
    const line = lines.at(at);
    const cells = line
      ? [line.qty, line.name, line.rate, line.qty * line.rate]
      : ['', '', '', ''];
    const tilt = ((at % 3) - 1) * 1.2;
    return `<tr>${cells.map(cell => `<td><i style="rotate: ${tilt}deg">${cell}</i></td>`).join('')}</tr>`;
  });

  return `<style>
    body { margin: 0; height: 100vh; display: grid; place-items: center; overflow: hidden;
      background: repeating-linear-gradient(93deg, #6b4526, #7c5330 38px, #634022 47px, #77502d 110px); }
    main { width: 680px; padding: 40px; rotate: -1.6deg; font: 24px serif; color: ${print};
      background: linear-gradient(172deg, #fff5, #0000 48%, #0001 50%, #fff4 51%, #0002), ${paper};
      box-shadow: 8px 14px 26px #0008; }
    h1 { margin: 0; font-size: 54px; text-transform: uppercase; }
    header { text-align: center; border-bottom: 5px double; padding-bottom: 12px; }
    p { display: flex; justify-content: space-between; align-items: baseline; margin: 16px 0; }
    i { display: inline-block; font: italic 30px cursive; color: #1c2f8f; }
    table { width: 100%; border-collapse: collapse; font: inherit; color: inherit; }
    td, th { border: 2px solid ${print}; height: 56px; padding: 0 10px; }
  </style>
  <main>
    <header><h1>${supplier}</h1>Wholesale dealers · Akbari Mandi, Lahore</header>
    <p><span>No. <b style="font: bold 32px monospace; color: #222">${billNo}</b></span><b>CASH / CREDIT MEMO</b></p>
    <p><span>M/s <i>${SHOP.name}</i></span></p>
    <table>
      <tr><th>Qty</th><th>Particulars</th><th>Rate</th><th>Amount</th></tr>
      ${rows.join('')}
      <tr><th colspan="3" align="right">Total</th><td><i><b>${total.toLocaleString('en')}/-</b></i></td></tr>
    </table>
    <p><small>Goods once sold are not taken back.</small><span>Signature ________</span></p>
  </main>`;
}

/** What a camera would make of the bill, as a JPEG. */
export async function photographBill(
  browser: Browser,
  bill: PaperBill,
): Promise<Buffer> {
  const page = await browser.newPage({viewport: PAPER_BILL_SIZE});
  await page.setContent(billOnCounter(bill));
  const picture = await page.screenshot({type: 'jpeg'});
  await page.close();
  return picture;
}

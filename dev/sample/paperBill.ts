import {sumOf} from '@domain/decimals';
import {GOODS, SHOP, SUPPLIERS} from './cast';

export const PAPER_BILL_SIZE = {width: 900, height: 1200};

/** Each supplier's bill book: the colours of its paper and its print. */
const BILL_BOOKS = [
  {paper: '#f7f1de', print: '#9c2a2a'},
  {paper: '#e9f1f4', print: '#1f5c4a'},
  {paper: '#f8e4e2', print: '#33333d'},
];

export interface PaperBill {
  supplier: string;
  billNo: string;
  /** In rupees. */
  total: number;
  html: string;
}

/** A page of a sample supplier's bill book, filled in with a pen and lying on a wooden counter. */
export function paperBill(supplierIndex: number, billNo: string): PaperBill {
  const supplier = SUPPLIERS[supplierIndex];
  const {paper, print} = BILL_BOOKS[supplierIndex];
  const lines = GOODS.filter(good => good[4] === supplierIndex).map(
    ([name, unit, cost], at) => ({
      name,
      unit,
      cost,
      qty: [20, 10, 5][at % 3],
    }),
  );
  const total = sumOf(lines, line => line.qty * line.cost);
  const rows = Array.from({length: 8}, (_, at) => {
    const line = lines.at(at);
    const cells = line
      ? [`${line.qty} ${line.unit}`, line.name, line.cost, line.qty * line.cost]
      : ['', '', '', ''];
    const tilt = ((at % 3) - 1) * 1.2;
    return `<tr>${cells.map(cell => `<td><i style="rotate: ${tilt}deg">${cell}</i></td>`).join('')}</tr>`;
  });

  const html = `<style>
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
  return {supplier, billNo, total, html};
}

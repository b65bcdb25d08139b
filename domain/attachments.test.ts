import {papersFor} from './attachments';

test.each([
  ['sell', ['handwritten']],
  ['collect', ['cash_receipt', 'voucher']],
  ['stock', ['supplier_invoice']],
  ['reports', []],
])('a clerk with only "%s" may scan %j', (perm, papers) => {
  expect(papersFor({role: 'staff', perms: {[perm]: true}})).toEqual(papers);
});

import {payToField} from './payTo';

test.each([
  ['jazzcash', '+92 300-1234567', '0300 1234567'],
  ['easypaisa', '۰۳۴۵۱۲۳۴۵۶۷', '0345 1234567'],
  ['bkash', '০১৭১২৩৪৫৬৭৮', '01712-345678'],
  ['paytm', '+91 98765 43210', '9876543210'],
  ['paytm', '9876543210@ptyes', '9876543210@ptyes'],
  ['upi', ' Noor.Store@OkSBI ', 'noor.store@oksbi'],
  ['bank', 'PK36  SCBL 0000 0011 2345 6702', 'PK36 SCBL 0000 0011 2345 6702'],
  ['upi', ' ', null],
  ['cash', '0300 1234567', null],
] as const)('a %s wallet keeps "%s" as %p', (kind, typed, kept) => {
  expect(payToField(kind).parse(typed)).toBe(kept);
});

test.each([
  ['jazzcash', '0300 123456', 'cashbook.notPakistaniMobile'],
  ['jazzcash', '042 35761234', 'cashbook.notPakistaniMobile'],
  ['bkash', '+92 300 1234567', 'cashbook.notBangladeshiMobile'],
  ['paytm', 'noor', 'cashbook.notPaytm'],
  ['upi', '9876543210', 'cashbook.notUpiId'],
  ['upi', 'noor store@oksbi', 'cashbook.notUpiId'],
  ['upi', 'noor@example.com', 'cashbook.notUpiId'],
  ['upi', 'noor@oksbi&am=1', 'cashbook.notUpiId'],
  ['bank', '1'.repeat(81), 'problems.tooLong'],
] as const)('a %s wallet refuses "%s"', (kind, typed, message) => {
  expect(payToField(kind).safeParse(typed).error.issues[0].message).toBe(
    message,
  );
});

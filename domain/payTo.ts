/** What customers pay to. Statements print it, so a slip here sends their money to a stranger. */
import {parsePhoneNumberWithError} from 'libphonenumber-js/max';
import {z} from 'zod';

import type {MessageKey} from '@i18n/messages';
import {optional, problem, textField, type Field} from './fields';
import {LIMITS} from './limits';
import {readPhone} from './phone';
import type {WalletKind} from './records';
import {asciiDigits} from './text';

/** Unlike an email address, it has no dot after the @. */
const UPI_ID = /^[a-z0-9][a-z0-9._-]+@[a-z][a-z0-9]+$/;

export function readUpiId(typed: string): string | null {
  const id = typed.toLowerCase();
  return UPI_ID.test(id) ? id : null;
}

/** A mobile number of one country, as that country's wallet apps take it: "0300 1234567". */
function readMobile(typed: string, country: 'PK' | 'BD' | 'IN'): string | null {
  const e164 = readPhone(typed, country);
  if (e164 === null) return null;
  const number = parsePhoneNumberWithError(e164);
  if (number.country !== country || !number.getType()?.includes('MOBILE'))
    return null;
  return country === 'IN' ? number.nationalNumber : number.formatNational();
}

const anyText = textField(LIMITS.payTo).transform(asciiDigits);

function checked(
  read: (typed: string) => string | null,
  message: MessageKey,
): Field<string> {
  return anyText.transform(read).pipe(z.string(problem(message)));
}

const pakistaniMobile = checked(
  typed => readMobile(typed, 'PK'),
  'cashbook.notPakistaniMobile',
);

const FIELDS: Record<WalletKind, Field<string | null>> = {
  cash: z.string().transform(() => null),
  bank: anyText,
  jazzcash: pakistaniMobile,
  easypaisa: pakistaniMobile,
  bkash: checked(
    typed => readMobile(typed, 'BD'),
    'cashbook.notBangladeshiMobile',
  ),
  paytm: checked(
    typed => (typed.includes('@') ? readUpiId(typed) : readMobile(typed, 'IN')),
    'cashbook.notPaytm',
  ),
  upi: checked(readUpiId, 'cashbook.notUpiId'),
  other: anyText,
};

export function payToField(kind: WalletKind): Field<string | null> {
  return optional(FIELDS[kind], null);
}

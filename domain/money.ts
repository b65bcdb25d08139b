import {readDecimal, type DecimalReading} from './decimals';
import {withoutInvisibles} from './text';

/** Money is always a whole number of hundredths. */
export type Paisa = number;

const SYMBOLS: Record<string, string> = {
  PKR: 'Rs',
  INR: '₹',
  BDT: '৳',
  NPR: 'Rs',
  LKR: 'Rs',
  USD: '$',
  GBP: '£',
  EUR: '€',
};
const GROUPED_BY_LAKH = ['INR', 'BDT', 'NPR'];

const SIGN_BEFORE = /^(?:(?:rs|tk)\.?|pkr|inr|bdt|[₨₹৳$£€])/i;
const SIGN_AFTER = /(?:\/[-=]|rs\.?|tk\.?|[₨₹৳])$/i;

/** Reads "250", "1,00,000", "۲۵۰" or "Rs. 12.50/-" into paisa. */
export function readAmount(typed: string): DecimalReading {
  return readDecimal(
    withoutInvisibles(typed)
      .trim()
      .replace(SIGN_BEFORE, '')
      .replace(SIGN_AFTER, ''),
    2,
  );
}

export function currencySymbol(currency: string): string {
  return SYMBOLS[currency] ?? currency;
}

/** An amount as it would be typed, such as "1250.50". Paisa show only when there are any. */
export function plainAmount(amount: Paisa): string {
  const size = Math.abs(amount);
  const paisa = size % 100;
  const rupees = `${amount < 0 ? '-' : ''}${(size - paisa) / 100}`;
  return paisa === 0 ? rupees : `${rupees}.${String(paisa).padStart(2, '0')}`;
}

/** "1,250.50". Intl is not used, because its grouping differs from phone to phone. */
export function groupedAmount(amount: Paisa, currency: string): string {
  const [rupees, paisa] = plainAmount(Math.abs(amount)).split('.');
  const gaps = GROUPED_BY_LAKH.includes(currency)
    ? /\B(?=(\d{2})*\d{3}$)/g
    : /\B(?=(\d{3})+$)/g;
  return `${amount < 0 ? '−' : ''}${rupees.replace(gaps, ',')}${paisa ? `.${paisa}` : ''}`;
}

/** "Rs 1,250.50" or "₹1,250.50". A no-break space keeps the symbol with its figure. */
export function moneyText(amount: Paisa, currency: string): string {
  const symbol = currencySymbol(currency);
  const gap = symbol.length > 1 ? '\u00A0' : '';
  return `${amount < 0 ? '−' : ''}${symbol}${gap}${groupedAmount(Math.abs(amount), currency)}`;
}

import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';

import {asciiDigits, withoutInvisibles} from './text';

/** Reads a number as it is typed or saved in contacts, into E.164. Null if it is no real number. */
export function readPhone(typed: string, country = ''): string | null {
  const text = asciiDigits(withoutInvisibles(typed)).replace(/\s+/g, ' ');
  const number = parsePhoneNumberFromString(
    text,
    isSupportedCountry(country) ? country : undefined,
  );
  return number?.isValid() ? number.number : null;
}

/** "+92 301 2345678" */
export function formatPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}

/** The same for a sentence, where it must not break across lines. */
export function unbrokenPhone(e164: string): string {
  return formatPhone(e164).replaceAll(' ', '\u00A0');
}

export function countryOfPhone(e164: string): string | null {
  return parsePhoneNumberFromString(e164)?.country ?? null;
}

/** "+92" for Pakistan. */
export function callingCode(country: string): string {
  return isSupportedCountry(country)
    ? `+${getCountryCallingCode(country)}`
    : '+';
}

/** The countries that the app offers first, with their currencies. Any other works too. */
export const HOME_CURRENCIES = {
  PK: 'PKR',
  IN: 'INR',
  BD: 'BDT',
  NP: 'NPR',
  LK: 'LKR',
} as const;

export type HomeCountry = keyof typeof HOME_CURRENCIES;

const COUNTRY_OF_ZONE: Record<string, HomeCountry> = {
  'Asia/Karachi': 'PK',
  'Asia/Kolkata': 'IN',
  'Asia/Calcutta': 'IN',
  'Asia/Dhaka': 'BD',
  'Asia/Kathmandu': 'NP',
  'Asia/Katmandu': 'NP',
  'Asia/Colombo': 'LK',
};

/** Many phones are left on "English (United States)", so the time zone is the better clue. */
export function guessCountry(region: {
  country: string;
  timeZone: string;
}): string {
  return COUNTRY_OF_ZONE[region.timeZone] ?? region.country;
}

export function guessCurrency(
  country: string,
  region: {currency: string},
): string {
  return HOME_CURRENCIES[country as HomeCountry] ?? region.currency;
}

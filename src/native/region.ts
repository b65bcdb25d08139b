import {
  getCountry,
  getCurrencies,
  getLocales,
  getTimeZone,
} from 'react-native-localize';

import type {Region} from '@/services';

export function region(): Region {
  return {
    country: getCountry(),
    currency: getCurrencies()[0],
    timeZone: getTimeZone(),
    languages: getLocales().map(locale => locale.languageCode),
  };
}

import type {Day} from '@domain/days';
import type {Language} from '@domain/languages';
import type {Shop} from '@domain/records';
import {formatFor, type Format} from '@i18n/format';
import {isolate, TRANSLATORS, type Translate} from '@i18n/translate';

/** The language of a document's reader, which need not be the app's. */
export interface Wording {
  language: Language;
  t: Translate;
  format: Format;
  /** Keeps what a user typed in its own direction. */
  typed(text: string): string;
}

export function wordingFor(
  language: Language,
  {currency, timeZone}: Pick<Shop, 'currency' | 'timeZone'>,
  today: Day,
): Wording {
  return {
    language,
    t: TRANSLATORS[language],
    format: formatFor({language, currency, timeZone, today}),
    typed: text => isolate(text, language),
  };
}

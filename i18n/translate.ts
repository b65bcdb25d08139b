import 'intl-pluralrules';

import {createInstance} from 'i18next';

import {directionOf, type Language} from '@domain/languages';
import {bn} from './bn';
import {en} from './en';
import {hi} from './hi';
import type {MessageKey} from './messages';
import {ur} from './ur';

export type Translate = (
  key: MessageKey,
  values?: Record<string, string | number>,
) => string;

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF]/;

// Unicode's isolates.
const OWN_DIRECTION = '\u2068';
const RIGHT_TO_LEFT = '\u2067';
const END = '\u2069';

/**
 * Fences off a name, amount or number, so that it keeps its own order and leaves its neighbours in theirs.
 * Only right-to-left text, around it or in it, makes that necessary.
 */
export function isolate(text: string, language: Language): string {
  const isRtl = directionOf(language) === 'rtl';
  if (!isRtl && !RIGHT_TO_LEFT_LETTER.test(text)) return text;
  // A row of fenced parts has no letter of its own to take a direction from.
  const isRowOfParts = text.includes(`${END} · `);
  return `${isRtl && isRowOfParts ? RIGHT_TO_LEFT : OWN_DIRECTION}${text}${END}`;
}

function translatorOf(language: Language, messages: object): Translate {
  const i18next = createInstance();
  i18next.init({
    lng: language,
    resources: {[language]: {translation: messages}},
    initAsync: false,
    interpolation: {
      escapeValue: true,
      escape: value => isolate(value, language),
    },
  });
  return (key, values) =>
    i18next.t(key, {
      replace: values,
      count: values?.count as number | undefined,
    });
}

export const TRANSLATORS: Record<Language, Translate> = {
  en: translatorOf('en', en),
  ur: translatorOf('ur', ur),
  hi: translatorOf('hi', hi),
  bn: translatorOf('bn', bn),
};

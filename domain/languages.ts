export const LANGUAGES = ['en', 'ur', 'hi', 'bn'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language's name in its own script. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ur: 'اردو',
  hi: 'हिन्दी',
  bn: 'বাংলা',
};

export type Direction = 'ltr' | 'rtl';

export function directionOf(language: Language): Direction {
  return language === 'ur' ? 'rtl' : 'ltr';
}

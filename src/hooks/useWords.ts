import {directionOf, type Direction, type Language} from '@domain/languages';
import {TRANSLATORS, type Translate} from '@i18n/translate';
import {useSettings} from '@/store/settings';

export function useLanguage(): Language {
  return useSettings(settings => settings.language);
}

export function useDirection(): Direction {
  return directionOf(useLanguage());
}

export function useWords(): Translate {
  return TRANSLATORS[useLanguage()];
}

import {create} from 'zustand';
import {persist} from 'zustand/middleware';

import {LANGUAGES, type Language} from '@domain/languages';
import {TRANSLATORS, type Translate} from '@i18n/translate';

const useChoice = create(
  persist<{language: Language}>(
    () => ({
      language:
        LANGUAGES.find(each => navigator.language.startsWith(each)) ?? 'en',
    }),
    {name: 'language'},
  ),
);

export function chooseLanguage(language: Language): void {
  useChoice.setState({language});
}

export function useLanguage(): Language {
  return useChoice(choice => choice.language);
}

export function useWords(): Translate {
  return TRANSLATORS[useLanguage()];
}

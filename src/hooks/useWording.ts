import {useMemo} from 'react';

import {wordingFor, type Wording} from '@documents/wording';
import {useOpenShop} from './useBooks';
import {useLanguage} from './useWords';

/** What a document needs to be written in the app's language. */
export function useWording(): Wording {
  const {shop, today} = useOpenShop();
  const language = useLanguage();
  return useMemo(
    () => wordingFor(language, shop, today),
    [language, shop, today],
  );
}

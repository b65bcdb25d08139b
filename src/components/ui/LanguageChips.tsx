import type {ReactNode} from 'react';

import {LANGUAGE_NAMES, LANGUAGES, type Language} from '@domain/languages';
import {useWords} from '@/hooks/useWords';
import {Chips} from './Chips';

const CHOICES = LANGUAGES.map(language => ({
  value: language,
  label: LANGUAGE_NAMES[language],
}));

/** The four languages, each in its own script. */
export function LanguageChips({
  value,
  onChange,
}: {
  value: Language;
  onChange(language: Language): void;
}): ReactNode {
  const t = useWords();
  return (
    <Chips
      label={t('common.language')}
      choices={CHOICES}
      value={value}
      onChange={onChange}
    />
  );
}

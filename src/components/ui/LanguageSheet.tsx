import type {ReactNode} from 'react';

import {LANGUAGE_NAMES, LANGUAGES, type Language} from '@domain/languages';
import {RowGroup} from './Card';
import {OptionRow} from './OptionRow';
import {Sheet} from './Sheet';

interface Props {
  title: string;
  language: Language;
  onPick(language: Language): void;
  onClose(): void;
}

export function LanguageSheet({
  title,
  language,
  onPick,
  onClose,
}: Props): ReactNode {
  function pick(chosen: Language): void {
    onPick(chosen);
    onClose();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {LANGUAGES.map(each => (
          <OptionRow
            key={each}
            label={LANGUAGE_NAMES[each]}
            chosen={each === language}
            onPress={() => pick(each)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {Language} from '@domain/languages';
import {TRANSLATORS} from '@i18n/translate';
import {FieldFrame} from '@/components/form/FieldFrame';
import {RowGroup} from '@/components/ui/Card';
import {Text} from '@/components/ui/Text';
import {useWords} from '@/hooks/useWords';

const EXAMPLES = [
  ['voice.exampleGave', 'ledger.youGave'],
  ['voice.exampleGot', 'ledger.youGot'],
  ['voice.exampleGoods', 'ledger.goods'],
] as const;

/** Sentences in the language being spoken, each with what it would write. */
export function Examples({language}: {language: Language}): ReactNode {
  const t = useWords();
  return (
    <FieldFrame label={t('voice.examples')}>
      <RowGroup>
        {EXAMPLES.map(([example, outcome]) => (
          <View
            key={example}
            accessible
            className="flex-row items-center gap-3 px-4 py-2.5">
            <Text size="label" className="flex-1">
              {t('voice.quoted', {sentence: TRANSLATORS[language](example)})}
            </Text>
            <Text size="caption" tone="muted">
              {t(outcome)}
            </Text>
          </View>
        ))}
      </RowGroup>
    </FieldFrame>
  );
}

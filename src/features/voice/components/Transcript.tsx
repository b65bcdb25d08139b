import type {ReactNode} from 'react';
import {View} from 'react-native';

import {DarkCard} from '@/components/ui/Card';
import {Text} from '@/components/ui/Text';
import {useWords} from '@/hooks/useWords';

/** The words as they are heard. A screen reader is not told of them, or the microphone would hear it too. */
export function Transcript({
  listening,
  words,
}: {
  listening: boolean;
  words: string;
}): ReactNode {
  const t = useWords();
  return (
    <DarkCard>
      <Text size="label" tone={listening ? 'lateBright' : 'faint'}>
        {t(listening ? 'voice.listening' : 'voice.checkFirst')}
      </Text>
      <View className="min-h-16 justify-center">
        <Text size="figure" tone="white">
          {listening ? words || '…' : t('voice.prompt')}
        </Text>
      </View>
    </DarkCard>
  );
}

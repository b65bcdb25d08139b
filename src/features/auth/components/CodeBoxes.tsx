import type {ReactNode} from 'react';
import {TextInput, View} from 'react-native';

import {asciiDigits} from '@domain/text';
import {FieldFrame} from '@/components/form/FieldFrame';
import {Directed} from '@/components/ui/Directed';
import {Text} from '@/components/ui/Text';
import {useWords} from '@/hooks/useWords';

export const CODE_LENGTH = 6;

interface Props {
  code: string;
  onChange(code: string): void;
  error?: string;
}

/** Six boxes under one unseen input, so that pasting and SMS autofill work. */
export function CodeBoxes({code, onChange, error}: Props): ReactNode {
  const t = useWords();
  const borderOf = (at: number): string =>
    at === code.length ? 'border-accent' : 'border-border';
  return (
    <FieldFrame label={t('auth.code')} hideLabel error={error}>
      <Directed direction="ltr" className="flex-row gap-2">
        {Array.from({length: CODE_LENGTH}, (_, at) => (
          <View
            key={at}
            aria-hidden
            className={`min-h-16 flex-1 items-center justify-center rounded-xl border bg-white ${error ? 'border-bad' : borderOf(at)}`}>
            <Text size="title">{code[at]}</Text>
          </View>
        ))}
        <TextInput
          aria-label={t('auth.code')}
          value={code}
          onChangeText={text =>
            onChange(asciiDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH))
          }
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus

          // iOS sends no touches to a view that is wholly transparent.
          className="absolute h-full w-full text-transparent opacity-[0.02]"
        />
      </Directed>
    </FieldFrame>
  );
}

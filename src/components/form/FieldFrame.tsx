import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';

import type {MessageKey} from '@i18n/messages';
import {useWords} from '@/hooks/useWords';
import {Text} from '../ui/Text';

export interface FrameProps {
  label: string;
  /** Keeps the label for screen readers only, where the field's place already says what it is. */
  hideLabel?: boolean;
  hint?: string;
  /** The key of a message, as the fields of `domain/fields` give. */
  error?: string;
}

/** A field's label above it, and its error or hint below. */
export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  children,
}: PropsWithChildren<FrameProps>): ReactNode {
  const t = useWords();
  return (
    <View className="gap-1.5">
      {!hideLabel && (
        <Text size="label" tone="label">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" size="caption" tone="error">
          {t(error as MessageKey)}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text size="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

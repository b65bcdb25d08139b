import type {ReactNode} from 'react';
import {Pressable} from 'react-native';

import {Icon, type Glyph} from './Icon';
import {Text, type TextTone} from './Text';

interface Props {
  label: string;
  onPress(): void;
  /** A fuller name for screen readers, where the label alone is unclear. */
  name?: string;
  icon?: Glyph;
  tone?: TextTone;
}

/** A quiet action, such as "Change". */
export function TextButton({
  label,
  onPress,
  name = label,
  icon,
  tone = 'accent',
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={name}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 active:opacity-60">
      {icon && <Icon glyph={icon} tone={tone} size={18} />}
      <Text size="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

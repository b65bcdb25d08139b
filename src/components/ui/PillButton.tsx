import type {ReactNode} from 'react';
import {Pressable} from 'react-native';

import {Icon, type Glyph} from './Icon';
import {Text} from './Text';

interface Props {
  label: string;
  icon: Glyph;
  onPress(): void;
  /** A fuller name for screen readers, where the label alone is unclear. */
  name?: string;
  tone?: 'ink' | 'accent';
}

/** A small action for a header. */
export function PillButton({
  label,
  icon,
  onPress,
  name = label,
  tone = 'ink',
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={name}
      onPress={() => onPress()}
      className="min-h-11 flex-row items-center gap-1.5 rounded-full border border-border bg-white px-3.5 active:bg-pressed">
      <Icon glyph={icon} tone={tone} size={16} />
      <Text size="label" tone={tone}>
        {label}
      </Text>
    </Pressable>
  );
}

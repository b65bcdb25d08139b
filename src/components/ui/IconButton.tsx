import type {ReactNode} from 'react';
import {Pressable} from 'react-native';

import {Icon, type Glyph} from './Icon';

interface Props {
  /** What a screen reader says. */
  label: string;
  icon: Glyph;
  onPress(): void;
  directional?: boolean;
  disabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  directional,
  disabled,
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center rounded-full border border-border bg-white active:bg-pressed">
      <Icon
        glyph={icon}
        tone={disabled ? 'faint' : 'ink'}
        directional={directional}
      />
    </Pressable>
  );
}

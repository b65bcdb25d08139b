import type {ReactNode} from 'react';
import {ActivityIndicator, Pressable} from 'react-native';

import {colors} from '@/theme/colors';
import {Icon, type Glyph} from './Icon';
import {Text} from './Text';

const LOOKS = {
  primary: {box: 'bg-accent active:bg-accent-pressed', tone: 'white'},
  secondary: {
    box: 'border border-border bg-white active:bg-pressed',
    tone: 'ink',
  },
  danger: {box: 'bg-bad active:bg-bad-deep', tone: 'white'},
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  icon?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  /** Takes its share of a row's width. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  look = 'primary',
  icon,
  busy,
  disabled,
  grow,
}: ButtonProps): ReactNode {
  const {box, tone} = LOOKS[look];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`min-h-14 flex-row items-center justify-center gap-2 rounded-xl py-2 ${box} ${grow ? 'flex-1 px-2' : 'px-4'} ${disabled ? 'opacity-50' : ''}`}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon glyph={icon} tone={tone} />
      )}
      <Text size="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

import type {ReactNode} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import {useLayoutDirection} from './Directed';

const SIZES = {
  hero: 'text-[36px] font-bold',
  title: 'text-[24px] font-bold',
  figure: 'text-[21px] font-bold',
  heading: 'text-[18px] font-bold',
  strong: 'text-[16px] font-semibold',
  body: 'text-[16px]',
  label: 'text-[14px] font-medium',
  caption: 'text-[13px]',
  tag: 'text-[12px] font-medium',
  tab: 'text-[11px] font-medium',
};

const TONES = {
  ink: 'text-ink',
  label: 'text-label',
  muted: 'text-muted',
  accent: 'text-accent',
  good: 'text-good',
  /** On white only. On the ground, `error` has the contrast. */
  bad: 'text-bad',
  error: 'text-bad-deep',
  late: 'text-late',
  // For the dark card.
  white: 'text-white',
  faint: 'text-faint',
  goodBright: 'text-good-bright',
  badBright: 'text-bad-bright',
  lateBright: 'text-late-bright',
};

export type TextSize = keyof typeof SIZES;
export type TextTone = keyof typeof TONES;

export interface TextProps extends NativeTextProps {
  size?: TextSize;
  tone?: TextTone;
  /** Crossed out, for a void entry. */
  struck?: boolean;
  /** Layout only. A second size or colour class would resolve differently on each platform. */
  className?: string;
}

/** All text. It sets no line height, so each script's tall letters get the room that their font asks for. */
export function Text({
  size = 'body',
  tone = 'ink',
  struck,
  className = '',
  style,
  ...props
}: TextProps): ReactNode {
  const writingDirection = useLayoutDirection();
  return (
    <NativeText
      maxFontSizeMultiplier={1.5}
      className={`${SIZES[size]} ${TONES[tone]} ${struck ? 'line-through' : ''} ${className}`}
      style={[{writingDirection}, style]}
      {...props}
    />
  );
}

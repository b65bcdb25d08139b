import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {colors} from '@/theme/colors';
import {useLayoutDirection} from './Directed';
import type {TextTone} from './Text';

export type Glyph = LucideIcon;

const COLORS: Record<TextTone, string> = {
  ink: colors.ink,
  label: colors.label,
  muted: colors.muted,
  accent: colors.accent.DEFAULT,
  good: colors.good.DEFAULT,
  bad: colors.bad.DEFAULT,
  error: colors.bad.deep,
  late: colors.late.DEFAULT,
  white: colors.white,
  faint: colors.faint,
  goodBright: colors.good.bright,
  badBright: colors.bad.bright,
  lateBright: colors.late.bright,
};

interface Props {
  glyph: Glyph;
  tone?: TextTone;
  size?: number;
  /** It points forward or back, so it turns round in Urdu. */
  directional?: boolean;
}

export function Icon({
  glyph: Shape,
  tone = 'ink',
  size = 20,
  directional,
}: Props): ReactNode {
  const mirrored = useLayoutDirection() === 'rtl' && directional;
  return (
    <View aria-hidden style={mirrored && {transform: [{scaleX: -1}]}}>
      <Shape color={COLORS[tone]} size={size} />
    </View>
  );
}

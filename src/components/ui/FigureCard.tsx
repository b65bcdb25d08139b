import type {ReactNode} from 'react';

import {Card} from './Card';
import {Figure} from './Figure';
import {Text, type TextTone} from './Text';

interface Props {
  label: string;
  figure: string;
  tone?: TextTone;
  onPress?(): void;
}

/** One of a row of figures, each under its label. */
export function FigureCard({label, figure, tone, onPress}: Props): ReactNode {
  return (
    <Card onPress={onPress} className="flex-1 justify-between gap-0.5">
      <Text size="caption" tone="muted">
        {label}
      </Text>
      <Figure tone={tone}>{figure}</Figure>
    </Card>
  );
}

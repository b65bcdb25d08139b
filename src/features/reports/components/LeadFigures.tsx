import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {LeadFigure} from '@documents/reports/view';
import {Figure} from '@/components/ui/Figure';
import {Text, type TextTone} from '@/components/ui/Text';

interface Props {
  figures: LeadFigure[];
  /** They stand on the dark card. */
  dark?: boolean;
}

/** Two to a line. Of an odd number, the first has a line to itself, and so has each of a pair on the dark card. */
export function LeadFigures({figures, dark}: Props): ReactNode {
  function toneOf({tone}: LeadFigure): TextTone | undefined {
    if (!dark) return tone;
    return tone ? `${tone}Bright` : 'white';
  }

  return (
    <View className="flex-row flex-wrap gap-y-2">
      {figures.map((figure, at) => {
        const leads =
          figures.length === 2 ? dark : at === 0 && figures.length % 2 === 1;
        return (
          <View
            key={figure.name}
            accessible
            className={`justify-between pe-3 ${leads ? 'w-full' : 'w-1/2'}`}>
            <Text size="caption" tone={dark ? 'faint' : 'muted'}>
              {figure.name}
            </Text>
            <Figure
              size={leads && dark ? 'hero' : 'figure'}
              tone={toneOf(figure)}>
              {figure.amount}
            </Figure>
          </View>
        );
      })}
    </View>
  );
}

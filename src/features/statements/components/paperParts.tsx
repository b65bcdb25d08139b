import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';

import type {NamedFigure} from '@documents/parts';
import type {Wording} from '@documents/wording';
import type {Statement} from '@domain/statement';
import {Text, type TextTone} from '@/components/ui/Text';

export interface PaperProps {
  statement: Statement;
  wording: Wording;
}

/** Names with their figures, one to a line. */
export function FigureLines({figures}: {figures: NamedFigure[]}): ReactNode {
  return (
    <View className="gap-1 rounded-xl border border-border p-3">
      {figures.map(({name, amount}) => (
        <View key={name} accessible className="flex-row items-center gap-3">
          <Text size="caption" tone="label" className="flex-1">
            {name}
          </Text>
          <Text size="label">{amount}</Text>
        </View>
      ))}
    </View>
  );
}

interface LineProps extends PropsWithChildren {
  title: string;
  amount: string;
  tone?: TextTone;
  detail?: string;
  underAmount?: string;
}

/** A row of the paper's tables. Children go under it. */
export function PaperLine({
  title,
  amount,
  tone,
  detail,
  underAmount,
  children,
}: LineProps): ReactNode {
  return (
    <View accessible className="gap-0.5 border-b border-border py-2.5">
      <View className="flex-row items-center gap-3">
        <Text size="label" className="flex-1">
          {title}
        </Text>
        <Text size="strong" tone={tone}>
          {amount}
        </Text>
      </View>
      {detail ? (
        <View className="flex-row flex-wrap justify-end gap-x-3">
          <Text size="caption" tone="muted" className="shrink grow">
            {detail}
          </Text>
          {underAmount ? (
            <Text size="caption" tone="muted">
              {underAmount}
            </Text>
          ) : null}
        </View>
      ) : null}
      {children}
    </View>
  );
}

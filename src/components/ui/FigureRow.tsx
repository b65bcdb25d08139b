import type {PropsWithChildren, ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {withoutInvisibles} from '@domain/text';
import {Text, type TextTone} from './Text';

export interface FigureRowProps extends PropsWithChildren {
  title: string;
  detail?: string;
  figure?: string;
  figureTone?: TextTone;
  /** Small words under the figure. */
  underFigure?: string;
  /** An avatar or icon before the title. */
  before?: ReactNode;
  /** Greyed and crossed out. */
  struck?: boolean;
  onPress?(): void;
}

/** From "Rs 99,999,999.99" on, what is left of the line can't hold an amount of its own. */
function isLong(figure = ''): boolean {
  return withoutInvisibles(figure).length >= 16;
}

/**
 * The row that most lists are made of: what it is at the start, and its figure at the end.
 * A figure too long to share the line drops below it. Children go under the detail.
 */
export function FigureRow({
  title,
  detail,
  figure,
  figureTone,
  underFigure,
  before,
  struck,
  onPress,
  children,
}: FigureRowProps): ReactNode {
  const box = 'min-h-14 flex-row items-center gap-3 px-4 py-3';
  const content = (
    <>
      {before}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1">
        <View
          className={`shrink grow gap-0.5 ${isLong(figure) ? 'basis-full' : 'basis-28'}`}>
          <Text
            size="strong"
            tone={struck ? 'muted' : 'ink'}
            struck={struck}
            numberOfLines={2}>
            {title}
          </Text>
          {detail ? (
            <Text size="caption" tone="muted" numberOfLines={3}>
              {detail}
            </Text>
          ) : null}
          {children}
        </View>
        {figure ? (
          <View className="max-w-full items-end gap-0.5">
            <Text
              size="strong"
              tone={struck ? 'muted' : figureTone}
              struck={struck}>
              {figure}
            </Text>
            {underFigure ? (
              <Text size="caption" tone="muted">
                {underFigure}
              </Text>
            ) : null}
          </View>
        ) : null}
      </View>
    </>
  );
  if (!onPress) return <View className={box}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${box} active:bg-pressed`}>
      {content}
    </Pressable>
  );
}

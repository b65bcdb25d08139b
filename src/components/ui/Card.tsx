import {
  Children,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Pressable, View} from 'react-native';

const OUTLINED = 'rounded-2xl border border-border bg-white';

interface Props extends PropsWithChildren {
  onPress?(): void;
  /** Layout only. */
  className?: string;
}

export function Card({onPress, className = '', children}: Props): ReactNode {
  if (!onPress)
    return <View className={`${OUTLINED} p-4 ${className}`}>{children}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${OUTLINED} p-4 active:bg-pressed ${className}`}>
      {children}
    </Pressable>
  );
}

/** The dark card, for the one figure that a screen is about. */
export function DarkCard({children}: PropsWithChildren): ReactNode {
  return <View className="gap-1 rounded-3xl bg-ink p-5">{children}</View>;
}

/** A card of rows, with a line between each and the next. With no rows it draws nothing. */
export function RowGroup({children}: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children) as ReactElement[];
  if (rows.length === 0) return null;
  return (
    <View className={`${OUTLINED} overflow-hidden`}>
      {rows.map((row, at) => (
        <View key={row.key}>
          {at > 0 && <View className="mx-4 h-px bg-border" />}
          {row}
        </View>
      ))}
    </View>
  );
}

import {createContext, useContext, type ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';

import type {Direction} from '@domain/languages';

const DirectionContext = createContext<Direction>('ltr');

export function useLayoutDirection(): Direction {
  return useContext(DirectionContext);
}

/** Lays out what is inside it from the left or from the right. Unlike `I18nManager`, it needs no restart. */
export function Directed({
  direction,
  style,
  ...props
}: ViewProps & {direction: Direction}): ReactNode {
  return (
    <DirectionContext value={direction}>
      <View style={[{direction}, style]} {...props} />
    </DirectionContext>
  );
}

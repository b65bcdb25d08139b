import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';

/** What a sheet or a dialog can cover. TalkBack and VoiceOver would otherwise read on, and tap, behind it. */
export function Layer({
  covered,
  ...props
}: ViewProps & {covered: boolean}): ReactNode {
  return (
    <View
      // A view that React Native flattens away would move its children to a new parent on being covered.
      collapsable={false}
      importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'}
      accessibilityElementsHidden={covered}
      {...props}
    />
  );
}

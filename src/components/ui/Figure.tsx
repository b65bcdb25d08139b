import {useState, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {withoutInvisibles} from '@domain/text';
import {Text, type TextTone} from './Text';

const POINTS = {hero: 36, figure: 21, strong: 16, label: 14};

/** A little over the width of a bold digit, as a share of the font's size. */
const DIGIT_WIDTH = 0.58;

interface Props {
  children: string;
  size?: keyof typeof POINTS;
  tone?: TextTone;
  struck?: boolean;
}

/** An amount on one line, in the width that its parent gives it. It steps down as it lengthens, and is never cut. */
export function Figure({
  children,
  size = 'figure',
  tone,
  struck,
}: Props): ReactNode {
  const {fontScale} = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const wanted = POINTS[size] * fontScale;
  const fitting = Math.floor(
    width / (withoutInvisibles(children).length * DIGIT_WIDTH),
  );
  return (
    <View
      className="self-stretch"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Text
        size={size}
        tone={tone}
        struck={struck}
        allowFontScaling={false}
        style={{fontSize: width > 0 ? Math.min(wanted, fitting) : wanted}}>
        {children}
      </Text>
    </View>
  );
}

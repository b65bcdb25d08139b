import {useEffect, useState, type ReactNode} from 'react';
import {Image, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import {useWords} from '@/hooks/useWords';
import {Directed} from '../ui/Directed';
import {
  doubleTapped,
  dragged,
  heldInFrame,
  pinched,
  UNZOOMED,
  type Size,
} from './zoom';

/** Width over height, until the photo's own is known. */
const USUAL_SHAPE = 3 / 4;

interface Props {
  uri: string;
  /** For a low frame: the photo starts as wide as it, and is dragged up to read on. */
  fillWidth?: boolean;
}

/** Fills its parent. Pinch, drag and double tap. */
export function ZoomablePhoto({uri, fillWidth}: Props): ReactNode {
  const t = useWords();
  const [frame, setFrame] = useState<Size>({width: 0, height: 0});
  const [shape, setShape] = useState(USUAL_SHAPE);
  const zoom = useSharedValue(UNZOOMED);

  useEffect(() => {
    Image.getSize(uri, (width, height) => setShape(width / height));
  }, [uri]);

  const width = fillWidth
    ? frame.width
    : Math.min(frame.width, frame.height * shape);
  const photo = {width, height: width / shape};
  const stage = {frame, photo};

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({scaleChange, focalX, focalY}) => {
      zoom.set(pinched(zoom.get(), scaleChange, {x: focalX, y: focalY}, stage));
    }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({changeX, changeY}) => {
        zoom.set(dragged(zoom.get(), {x: changeX, y: changeY}, stage));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(24)
      .onStart(({x, y}) => {
        zoom.set(doubleTapped(zoom.get(), {x, y}, stage));
      }),
  );

  const placed = useAnimatedStyle(() => {
    const {scale, x, y} = heldInFrame(zoom.get(), stage);
    // A view grows from its centre, which moves its corner by half of the growth.
    const half = (scale - 1) / 2;
    return {
      transform: [
        {translateX: x + photo.width * half},
        {translateY: y + photo.height * half},
        {scale},
      ],
    };
  });

  return (
    <Directed direction="ltr" className="flex-1">
      <GestureDetector gesture={gestures}>
        <View
          collapsable={false}
          className="flex-1 overflow-hidden"
          onLayout={({nativeEvent: {layout}}) =>
            setFrame({width: layout.width, height: layout.height})
          }>
          <Animated.View
            style={[{position: 'absolute', pointerEvents: 'none'}, placed]}>
            {/* Unless told to scale, Android decodes only as many pixels as show before the zoom. */}
            <Image
              aria-label={t('photos.photo')}
              source={{uri}}
              resizeMethod="scale"
              style={photo}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </Directed>
  );
}

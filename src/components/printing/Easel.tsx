import {useRef, type ReactNode} from 'react';
import {PixelRatio, View} from 'react-native';

import {ROLLS, type Receipt, type RollWidth} from '@documents/receipt/rows';
import {ReceiptPicture} from './ReceiptPicture';

/** The pixels of a 200-line bill would not fit in a cheap phone's memory all at once. */
const ROWS_IN_STRIP = 30;
/** A view's layout is reported a little before the phone has drawn it. */
const DRAWN_AFTER_MS = 50;

export interface Drawing {
  receipt: Receipt;
  width: RollWidth;
  /** The strips, from top to bottom, are ready to be captured. */
  onDrawn(strips: View[]): void;
}

function inStrips({language, rows}: Receipt): Receipt[] {
  return Array.from(
    {length: Math.ceil(rows.length / ROWS_IN_STRIP)},
    (_, at) => ({
      language,
      rows: rows.slice(at * ROWS_IN_STRIP, (at + 1) * ROWS_IN_STRIP),
    }),
  );
}

/** Draws a receipt out of sight, with one of the screen's pixels to each of the printer's dots. */
export function Easel({receipt, width, onDrawn}: Drawing): ReactNode {
  const views = useRef<View[]>([]);
  const dot = 1 / PixelRatio.get();
  return (
    <View aria-hidden className="absolute h-px w-px overflow-hidden opacity-0">
      <View
        className="absolute"
        style={{width: ROLLS[width].dots * dot}}
        onLayout={() =>
          setTimeout(() => onDrawn(views.current), DRAWN_AFTER_MS)
        }>
        {inStrips(receipt).map((strip, at) => (
          <View
            key={at}
            collapsable={false}
            className="bg-white"
            ref={view => {
              if (view) views.current[at] = view;
            }}>
            <ReceiptPicture receipt={strip} width={width} dot={dot} />
          </View>
        ))}
      </View>
    </View>
  );
}

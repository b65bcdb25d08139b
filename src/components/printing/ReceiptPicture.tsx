import type {ReactNode} from 'react';
import {View} from 'react-native';

import {
  ROLLS,
  type Receipt,
  type RollWidth,
  type Row,
} from '@documents/receipt/rows';
import {directionOf} from '@domain/languages';
import {Directed} from '../ui/Directed';
import {Text} from '../ui/Text';

/** In the printer's dots, of which there are eight to a millimetre. */
const DOTS = {plain: 24, bold: 24, large: 30, rule: 2, gap: 10, margin: 2};

function PictureRow({row, dot}: {row: Row; dot: number}): ReactNode {
  if (row === 'rule')
    return (
      <View
        className="bg-ink"
        style={{height: DOTS.rule * dot, marginVertical: DOTS.gap * dot}}
      />
    );

  const letters = {
    size: row.weight === 'plain' ? 'body' : 'heading',
    allowFontScaling: false,
    style: {fontSize: DOTS[row.weight] * dot},
  } as const;
  if (row.centred)
    return (
      <Text {...letters} className="text-center">
        {row.words}
      </Text>
    );
  return (
    <View
      className="flex-row items-baseline justify-between"
      style={{gap: DOTS.gap * dot, padding: DOTS.margin * dot}}>
      <Text {...letters} className="min-w-0 shrink">
        {row.words}
      </Text>
      {row.figure !== '' && (
        <Text {...letters} className="shrink-0">
          {row.figure}
        </Text>
      )}
    </View>
  );
}

interface Props {
  receipt: Receipt;
  width: RollWidth;
  /** How large one of the printer's dots is drawn. */
  dot: number;
}

/** A receipt in the phone's own fonts, which can join and shape every script. */
export function ReceiptPicture({receipt, width, dot}: Props): ReactNode {
  return (
    <Directed
      direction={directionOf(receipt.language)}
      style={{width: ROLLS[width].dots * dot}}>
      {receipt.rows.map((row, at) => (
        <PictureRow key={at} row={row} dot={dot} />
      ))}
    </Directed>
  );
}

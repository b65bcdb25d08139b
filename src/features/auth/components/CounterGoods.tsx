import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {colors} from '@/theme/colors';

const {accent, bad, faint, good, label, late} = colors;

const WIDTH = 320;
const HEIGHT = 76;

const GOODS = {
  sackOfRice: [
    {fill: colors.white, d: 'M26 30q22-26 44 0z'},
    {fill: late.border, d: 'M25 36h46q7 24 1 40H24q-6-16 1-40z'},
    {
      fill: accent.light,
      d: 'M25 28h46a5 5 0 0 1 0 10H25a5 5 0 0 1 0-10zM36 51h24v4H36zM41 59h14v4H41z',
    },
  ],
  jars: [
    {
      fill: label,
      d: 'M86 76V38q0-7 7-7h16q7 0 7 7v38zM122 76V51q0-7 7-7h12q7 0 7 7v25z',
    },
    {fill: faint, d: 'M91 23h20v6H91zM126 36h18v6h-18z'},
    {fill: good.bright, d: 'M89 46h24v27H89z'},
    {fill: bad.bright, d: 'M125 56h20v17h-20z'},
  ],
  scales: [
    {
      fill: faint,
      d: 'M195 8a2 2 0 0 1 4 0v62q12 0 13 6h-30q1-6 13-6zM172 15h50v3h-50z',
    },
    {
      fill: colors.muted,
      d: 'M173 18l14 32h-2l-12-28-12 28h-2zM221 18l14 32h-2l-12-28-12 28h-2z',
    },
    {
      fill: late.bright,
      d: 'M157 50h32q-3 10-16 10t-16-10zM205 50h32q-3 10-16 10t-16-10z',
    },
  ],
  redAccountBook: [
    {fill: bad.DEFAULT, d: 'M250 16h42q6 0 6 6v54h-48z'},
    {fill: bad.deep, d: 'M250 16h8v60h-8z'},
    {fill: accent.wash, d: 'M265 27h26v17h-26zM250 58h48v2h-48z'},
    {fill: accent.DEFAULT, d: 'M269 32h18v2h-18zM269 37h12v2h-12z'},
  ],
};

/** A drawing of what stands on a grocer's counter. */
export function CounterGoods(): ReactNode {
  return (
    <View aria-hidden className="w-full" style={{aspectRatio: WIDTH / HEIGHT}}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {Object.values(GOODS)
          .flat()
          .map(shape => (
            <Path key={shape.d} {...shape} />
          ))}
      </Svg>
    </View>
  );
}

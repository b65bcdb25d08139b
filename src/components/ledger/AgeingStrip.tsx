import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {Ageing} from '@domain/ageing';
import {withoutInvisibles} from '@domain/text';
import {BUCKET_NAMES} from '@i18n/describe';
import {useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';
import {Figure} from '../ui/Figure';
import {Text} from '../ui/Text';

const BARS = [
  'bg-faint',
  'bg-late-border',
  'bg-late-bright',
  'bg-accent-light',
];

/** From this many characters on, four amounts don't fit on one line. */
const LONG_AMOUNT = 10;

/** How old a balance is, for the dark card. */
export function AgeingStrip({buckets}: Pick<Ageing, 'buckets'>): ReactNode {
  const t = useWords();
  const format = useFormat();
  const sizes = buckets.map(Math.abs);
  const amounts = sizes.map(size => (size === 0 ? '–' : format.amount(size)));
  const width = amounts.some(
    amount => withoutInvisibles(amount).length >= LONG_AMOUNT,
  )
    ? 'w-1/2'
    : 'w-1/4';

  return (
    <View className="mt-2 gap-2.5">
      <View className="h-2 flex-row gap-0.5">
        {sizes.map(
          (size, at) =>
            size > 0 && (
              <View
                key={at}
                className={`min-w-2 rounded-full ${BARS[at]}`}
                style={{flex: size}}
              />
            ),
        )}
      </View>
      <View className="flex-row flex-wrap gap-y-2">
        {BUCKET_NAMES.map((name, at) => (
          <View
            key={name}
            accessible
            className={`justify-between pe-1 ${width}`}>
            <Text size="tag" tone="faint">
              {t(name)}
            </Text>
            <Figure
              size="label"
              tone={at > 0 && sizes[at] > 0 ? 'lateBright' : 'white'}>
              {amounts[at]}
            </Figure>
          </View>
        ))}
      </View>
    </View>
  );
}

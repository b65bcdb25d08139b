import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Mark} from '@/components/ui/Mark';
import {Text} from '@/components/ui/Text';
import {useWords} from '@/hooks/useWords';
import {CounterGoods} from './CounterGoods';

const AWNING_STRIPES = 9;

/** The first thing that a shopkeeper sees: a shop under its awning, with the app's name for its sign. */
export function Shopfront(): ReactNode {
  const t = useWords();
  return (
    <View className="mt-4 grow overflow-hidden rounded-3xl bg-ink">
      <View className="max-h-20 min-h-10 grow flex-row">
        {Array.from({length: AWNING_STRIPES}, (_, at) => (
          <View
            key={at}
            className={`flex-1 rounded-b-full ${at % 2 === 0 ? 'bg-accent' : 'bg-accent-light'}`}
          />
        ))}
      </View>
      <View className="grow-[4] items-center justify-center gap-2 p-4">
        <View className="flex-row items-center gap-3">
          <Mark size={48} />
          <Text
            role="heading"
            size="hero"
            tone="white"
            maxFontSizeMultiplier={1.3}>
            {t('common.appName')}
          </Text>
        </View>
        <Text tone="faint" className="text-center">
          {t('auth.tagline')}
        </Text>
      </View>
      <CounterGoods />
      <View className="h-2 bg-accent-light" />
      <View className="max-h-12 min-h-5 grow bg-accent" />
    </View>
  );
}

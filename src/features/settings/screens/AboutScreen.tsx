import Gift from 'lucide-react-native/icons/gift';
import Landmark from 'lucide-react-native/icons/landmark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {RowGroup} from '@/components/ui/Card';
import {Icon} from '@/components/ui/Icon';
import {Mark} from '@/components/ui/Mark';
import {Screen} from '@/components/ui/Screen';
import {Text} from '@/components/ui/Text';
import {useWords} from '@/hooks/useWords';
import {version} from '../../../../app.json';

const POINTS = [
  {topic: 'disclaimer', icon: Landmark},
  {topic: 'privacy', icon: ShieldCheck},
  {topic: 'free', icon: Gift},
] as const;

export function AboutScreen(): ReactNode {
  const t = useWords();
  return (
    <Screen title={t('settings.about')}>
      <View className="items-center gap-1 py-4">
        <Mark size={72} />
        <Text size="title" className="mt-2">
          {t('common.appName')}
        </Text>
        <Text size="caption" tone="muted">
          {t('settings.version', {version})}
        </Text>
      </View>
      <RowGroup>
        {POINTS.map(({topic, icon}) => (
          <View key={topic} className="flex-row gap-3 p-4">
            <Icon glyph={icon} tone="accent" />
            <View className="flex-1 gap-1">
              <Text size="strong">{t(`settings.${topic}Title`)}</Text>
              <Text size="caption" tone="label">
                {t(`settings.${topic}`)}
              </Text>
            </View>
          </View>
        ))}
      </RowGroup>
    </Screen>
  );
}

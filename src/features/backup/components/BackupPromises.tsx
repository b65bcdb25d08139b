import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {RowGroup} from '@/components/ui/Card';
import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {useOpenShop} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';

/** What the backup does for the shop. */
export function BackupPromises(): ReactNode {
  const t = useWords();
  const {member, format} = useOpenShop();
  const promises = [
    {
      icon: Smartphone,
      title: t('sync.newPhoneTitle'),
      body: t('sync.newPhoneBody', {phone: format.phone(member.phone)}),
    },
    {icon: Lock, title: t('sync.lockedTitle'), body: t('sync.lockedBody')},
  ];
  return (
    <RowGroup>
      {promises.map(({icon, title, body}) => (
        <View key={title} className="flex-row gap-3 p-4">
          <Icon glyph={icon} tone="accent" />
          <View className="flex-1 gap-0.5">
            <Text size="strong">{title}</Text>
            <Text size="caption" tone="muted">
              {body}
            </Text>
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

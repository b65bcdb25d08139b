import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactNode} from 'react';

import {RowGroup} from '@/components/ui/Card';
import {FigureRow} from '@/components/ui/FigureRow';
import {IconDisc} from '@/components/ui/IconDisc';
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
        <FigureRow key={title} before={<IconDisc icon={icon} />} title={title}>
          <Text size="caption" tone="muted">
            {body}
          </Text>
        </FigureRow>
      ))}
    </RowGroup>
  );
}

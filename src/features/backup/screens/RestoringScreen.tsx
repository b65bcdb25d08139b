import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {ShopLogo} from '@/components/photos/ShopLogo';
import {Card} from '@/components/ui/Card';
import {Notice} from '@/components/ui/Notice';
import {Screen} from '@/components/ui/Screen';
import {Text} from '@/components/ui/Text';
import {TextButton} from '@/components/ui/TextButton';
import {isOffline} from '@/data/sync/status';
import {useOpenShop} from '@/hooks/useBooks';
import {useSignOut} from '@/hooks/useSignOut';
import {useSync, useBackupStatus} from '@/hooks/useSync';
import {useWords} from '@/hooks/useWords';

/** Stands in for the shop's screens until the books have all arrived. */
export function RestoringScreen(): ReactNode {
  const t = useWords();
  const {shop} = useOpenShop();
  const {loop} = useSync();
  const problem = useBackupStatus(status => status.problem);
  const percent = useBackupStatus(status => Math.floor(status.progress * 100));
  const signingOut = useSignOut();

  return (
    <Screen>
      <View className="grow justify-center gap-3 py-6">
        <View className="mb-3 items-center gap-3">
          <ShopLogo shop={shop} size={84} />
          <Text role="heading" size="title" className="text-center">
            {shop.name}
          </Text>
        </View>
        <Card className="gap-3">
          <View className="flex-row items-center gap-3">
            <Text size="strong" className="flex-1">
              {t('sync.restoring')}
            </Text>
            <Text size="strong" tone="accent">{`${percent}%`}</Text>
          </View>
          <View
            accessible
            role="progressbar"
            aria-label={t('sync.restoring')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            className="h-2.5 flex-row overflow-hidden rounded-full bg-pressed">
            <View
              className="rounded-full bg-accent"
              style={{width: `${percent}%`}}
            />
          </View>
          <Text size="caption" tone="muted">
            {t('sync.restoringBody')}
          </Text>
        </Card>
        {problem !== null && (
          <Notice
            wash="late"
            icon={CloudOff}
            text={t(isOffline({problem}) ? 'sync.restoreOffline' : problem)}>
            <TextButton label={t('common.tryAgain')} onPress={loop.wake} />
          </Notice>
        )}
      </View>
      <TextButton
        tone="muted"
        label={t('settings.signOut')}
        onPress={signingOut.run}
      />
    </Screen>
  );
}

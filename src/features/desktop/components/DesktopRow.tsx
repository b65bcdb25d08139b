import Monitor from 'lucide-react-native/icons/monitor';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {LinkedDesktop} from '@domain/desktopSessions';
import type {Member} from '@domain/members';
import {revokeDesktop} from '@/api/desktop';
import {useMemberName} from '@/components/staff/useMembers';
import {IconDisc} from '@/components/ui/IconDisc';
import {Text} from '@/components/ui/Text';
import {TextButton} from '@/components/ui/TextButton';
import {useApi} from '@/hooks/useApi';
import {useFormat} from '@/hooks/useBooks';
import {useServerRefresh} from '@/hooks/useServerRead';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import {ask} from '@/store/dialog';
import {showDone} from '@/store/toast';

interface Props {
  session: LinkedDesktop;
  /** Whose it is, if not the signed-in member's. */
  clerk?: Member;
}

export function DesktopRow({session, clerk}: Props): ReactNode {
  const t = useWords();
  const api = useApi();
  const format = useFormat();
  const nameOf = useMemberName();
  const refresh = useServerRefresh();

  const revoking = useTask(async () => {
    const sure = await ask({
      title: t('linking.revokeTitle'),
      message: t('linking.revokeBody'),
      yes: t('linking.revoke'),
      danger: true,
    });
    if (!sure) return;
    await revokeDesktop(api, session.id);
    await refresh();
    showDone(t('linking.revoked'));
  });

  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <IconDisc icon={Monitor} />
      <View className="flex-1 gap-0.5">
        <Text size="strong">
          {format.parts(
            session.browser ?? t('linking.unknownBrowser'),
            session.system,
          )}
        </Text>
        {clerk && (
          <Text size="label" tone="label" numberOfLines={2}>
            {t('linking.forMember', {name: nameOf(clerk)})}
          </Text>
        )}
        <Text size="caption" tone="muted">
          {t('linking.lastUsed', {when: format.moment(session.lastUsedAt)})}
        </Text>
      </View>
      <TextButton
        tone="bad"
        label={t('linking.revoke')}
        onPress={revoking.run}
      />
    </View>
  );
}

import Monitor from 'lucide-react-native/icons/monitor';
import type {ReactNode} from 'react';

import {DESKTOP_IDLE_HOURS} from '@domain/desktopSessions';
import {fetchDesktops} from '@/api/desktop';
import {useMembers} from '@/components/staff/useMembers';
import {Blank} from '@/components/ui/Blank';
import {DarkCard, RowGroup} from '@/components/ui/Card';
import {FromServer} from '@/components/ui/FromServer';
import {Screen} from '@/components/ui/Screen';
import {SectionTitle} from '@/components/ui/SectionTitle';
import {Text} from '@/components/ui/Text';
import {useServerRead} from '@/hooks/useServerRead';
import {useServices} from '@/hooks/useServices';
import {useWords} from '@/hooks/useWords';
import {DesktopRow} from '../components/DesktopRow';
import {ScanButtons} from '../components/ScanButtons';

export function LinkDesktopScreen(): ReactNode {
  const t = useWords();
  const {serverUrl} = useServices();
  const desktops = useServerRead('desktops', fetchDesktops);
  const clerks = useMembers().data?.filter(({role}) => role === 'staff') ?? [];
  const idleRule = t('linking.idleRule', {hours: DESKTOP_IDLE_HOURS});

  return (
    <Screen
      title={t('settings.linkDesktop')}
      footer={desktops.data && <ScanButtons clerks={clerks} />}>
      <FromServer reading={desktops}>
        {sessions => (
          <>
            <DarkCard>
              <Text size="label" tone="faint">
                {t('linking.stepOpen')}
              </Text>
              <Text size="figure" tone="white" selectable>
                {serverUrl.replace(/^https:\/\/|\/$/g, '')}
              </Text>
              <Text size="label" tone="faint" className="mt-2">
                {t('linking.stepScan')}
              </Text>
            </DarkCard>
            <SectionTitle title={t('linking.sessions')} />

            {sessions.length === 0 ? (
              <Blank
                icon={Monitor}
                title={t('linking.emptyTitle')}
                message={idleRule}
              />
            ) : (
              <>
                <RowGroup>
                  {sessions.map(session => (
                    <DesktopRow
                      key={session.id}
                      session={session}
                      clerk={clerks.find(({id}) => id === session.memberId)}
                    />
                  ))}
                </RowGroup>
                <Text size="caption" tone="muted">
                  {idleRule}
                </Text>
              </>
            )}
          </>
        )}
      </FromServer>
    </Screen>
  );
}

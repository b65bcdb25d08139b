import Monitor from 'lucide-react-native/icons/monitor';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import {useState, type ReactNode} from 'react';

import {DESKTOP_IDLE_HOURS} from '@domain/desktopSessions';
import {fetchDesktops} from '@/api/desktop';
import {MemberRow} from '@/components/staff/MemberRow';
import {useMembers} from '@/components/staff/useMembers';
import {Blank} from '@/components/ui/Blank';
import {Button} from '@/components/ui/Button';
import {DarkCard, RowGroup} from '@/components/ui/Card';
import {FromServer} from '@/components/ui/FromServer';
import {Screen} from '@/components/ui/Screen';
import {SectionTitle} from '@/components/ui/SectionTitle';
import {Sheet} from '@/components/ui/Sheet';
import {Text} from '@/components/ui/Text';
import {TextButton} from '@/components/ui/TextButton';
import {useServerRead} from '@/hooks/useServerRead';
import {useServices} from '@/hooks/useServices';
import {useWords} from '@/hooks/useWords';
import type {ScreenProps} from '@/navigation/routes';
import {DesktopRow} from '../components/DesktopRow';

export function LinkDesktopScreen({
  navigation,
}: ScreenProps<'LinkDesktop'>): ReactNode {
  const t = useWords();
  const {serverUrl} = useServices();
  const desktops = useServerRead('desktops', fetchDesktops);
  const clerks = useMembers().data?.filter(({role}) => role === 'staff') ?? [];
  const [choosingClerk, setChoosingClerk] = useState(false);
  const idleRule = t('linking.idleRule', {hours: DESKTOP_IDLE_HOURS});

  function scanFor(memberId: string): void {
    setChoosingClerk(false);
    navigation.navigate('LinkScanner', {memberId});
  }

  return (
    <Screen
      title={t('settings.linkDesktop')}
      footer={
        <>
          <Button
            icon={ScanQrCode}
            label={t('linking.scan')}
            disabled={!desktops.data}
            onPress={() => navigation.navigate('LinkScanner')}
          />
          {clerks.length > 0 && (
            <TextButton
              label={t('linking.forStaff')}
              onPress={() => setChoosingClerk(true)}
            />
          )}
        </>
      }>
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
      <FromServer reading={desktops}>
        {sessions =>
          sessions.length === 0 ? (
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
          )
        }
      </FromServer>
      {choosingClerk && (
        <Sheet
          title={t('linking.whoUses')}
          onClose={() => setChoosingClerk(false)}>
          <RowGroup>
            {clerks.map(clerk => (
              <MemberRow
                key={clerk.id}
                member={clerk}
                onPress={() => scanFor(clerk.id)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </Screen>
  );
}

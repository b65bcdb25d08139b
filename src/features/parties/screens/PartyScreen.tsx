import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';

import {Blank} from '@/components/ui/Blank';
import {Button} from '@/components/ui/Button';
import {IconButton} from '@/components/ui/IconButton';
import {List} from '@/components/ui/List';
import {LoadedScreen, Screen} from '@/components/ui/Screen';
import {readPartyAccount, type PartyAccount} from '@/data/parties';
import {readTimeline, type TimelineCursor} from '@/data/timeline';
import {useCan, useFormat} from '@/hooks/useBooks';
import {usePagedRead, useRead} from '@/hooks/useRead';
import {useWords} from '@/hooks/useWords';
import type {ScreenProps} from '@/navigation/routes';
import {BalanceCard} from '../components/BalanceCard';
import {CallButton} from '../components/CallButton';
import {PartyActions} from '../components/PartyActions';
import {PartyMenu} from '../components/PartyMenu';
import {TimelineStep} from '../components/TimelineStep';

export function PartyScreen({
  route,
  navigation,
}: ScreenProps<'Party'>): ReactNode {
  const {partyId} = route.params;
  const t = useWords();
  const can = useCan();
  const format = useFormat();
  const [menuOpen, setMenuOpen] = useState(false);
  const reading = useRead(['partyAccount', partyId], books =>
    readPartyAccount(books, partyId),
  );
  const timeline = usePagedRead(
    ['timeline', partyId],
    (books, cursor?: TimelineCursor) => readTimeline(books, partyId, cursor),
  );

  const gaveAndGot = can('collect') && (
    <View className="flex-row gap-3">
      <Button
        grow
        look="secondary"
        icon={ArrowUpRight}
        label={t('ledger.youGave')}
        onPress={() =>
          navigation.navigate('Dealing', {partyId, direction: 'gave'})
        }
      />
      <Button
        grow
        icon={ArrowDownLeft}
        label={t('ledger.youGot')}
        onPress={() =>
          navigation.navigate('Dealing', {partyId, direction: 'got'})
        }
      />
    </View>
  );

  function renderAccount(account: PartyAccount): ReactNode {
    const {name, type, phone} = account.party;
    return (
      <Screen
        fixed
        title={name}
        subtitle={phone ? format.phone(phone) : t(`ledger.${type}`)}
        actions={
          <>
            {phone !== null && <CallButton partyId={partyId} />}
            {can('manageParties') && (
              <IconButton
                icon={EllipsisVertical}
                label={t('common.moreActions')}
                onPress={() => setMenuOpen(true)}
              />
            )}
          </>
        }
        footer={gaveAndGot}>
        <List
          joined
          reading={timeline}
          rows={timeline.data}
          keyOf={row => row.entry?.id ?? 'opening'}
          renderRow={row => <TimelineStep row={row} />}
          header={
            <>
              <BalanceCard account={account} />
              <PartyActions party={account.party} />
            </>
          }
          empty={
            <Blank
              icon={NotebookPen}
              title={t('parties.noEntriesTitle')}
              message={t('parties.noEntriesBody')}
            />
          }
        />
        {menuOpen && (
          <PartyMenu account={account} onClose={() => setMenuOpen(false)} />
        )}
      </Screen>
    );
  }

  return <LoadedScreen reading={reading}>{renderAccount}</LoadedScreen>;
}

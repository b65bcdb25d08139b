import {useNavigation} from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type {ReactNode} from 'react';

import {EntryRow} from '@/components/ledger/EntryRow';
import {JoinedNotice} from '@/components/staff/JoinedNotice';
import {BackupBadge} from '@/components/sync/BackupBadge';
import {RowGroup} from '@/components/ui/Card';
import {IconButton} from '@/components/ui/IconButton';
import {Loaded} from '@/components/ui/Loaded';
import {Screen} from '@/components/ui/Screen';
import {SectionTitle} from '@/components/ui/SectionTitle';
import {Text} from '@/components/ui/Text';
import {readHome} from '@/data/home';
import {useCan, useOpenShop} from '@/hooks/useBooks';
import {useRead} from '@/hooks/useRead';
import {useWords} from '@/hooks/useWords';
import {FirstSteps} from '../components/FirstSteps';
import {HomeActions} from '../components/HomeActions';
import {HomeTotals} from '../components/HomeTotals';
import {HomeWallets} from '../components/HomeWallets';
import {RecentCustomers} from '../components/RecentCustomers';

export function HomeScreen(): ReactNode {
  const t = useWords();
  const can = useCan();
  const {navigate} = useNavigation();
  const {shop, today, format} = useOpenShop();
  const home = useRead(['home'], readHome);

  return (
    <Screen
      root
      title={shop.name}
      overline={format.weekday(today)}
      actions={
        <IconButton
          icon={Search}
          label={t('home.search')}
          onPress={() => navigate('Search')}
        />
      }>
      <JoinedNotice />
      <Loaded reading={home}>
        {figures => (
          <>
            {can('viewReports') && <HomeTotals figures={figures} />}
            <HomeActions />

            {can('seeWalletBalances') && (
              <HomeWallets wallets={figures.wallets} />
            )}
            {can('manageShop') && <FirstSteps />}
            <SectionTitle title={t('home.recent')}>
              <BackupBadge />
            </SectionTitle>
            {can('seePartyBalances') && (
              <RecentCustomers customers={figures.recentCustomers} />
            )}
            <RowGroup>
              {figures.recent.map(entry => (
                <EntryRow
                  key={entry.id}
                  entry={entry}
                  onPress={() => navigate('Entry', {entryId: entry.id})}
                />
              ))}
            </RowGroup>
            {figures.recent.length === 0 && (
              <Text size="label" tone="muted">
                {t('home.nothingYet')}
              </Text>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

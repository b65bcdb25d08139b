import {useNavigation} from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Search from 'lucide-react-native/icons/search';
import type {ReactNode} from 'react';

import {EntryRow} from '@/components/ledger/EntryRow';
import {JoinedNotice} from '@/components/staff/JoinedNotice';
import {BackupBadge} from '@/components/sync/BackupBadge';
import {Blank} from '@/components/ui/Blank';
import {RowGroup} from '@/components/ui/Card';
import {IconButton} from '@/components/ui/IconButton';
import {Loaded} from '@/components/ui/Loaded';
import {Screen} from '@/components/ui/Screen';
import {SectionTitle} from '@/components/ui/SectionTitle';
import {readHome} from '@/data/home';
import {useCan, useOpenShop} from '@/hooks/useBooks';
import {useRead} from '@/hooks/useRead';
import {useWords} from '@/hooks/useWords';
import {HomeActions} from '../components/HomeActions';
import {HomeTotals} from '../components/HomeTotals';
import {HomeWallets} from '../components/HomeWallets';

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
            <SectionTitle title={t('home.recent')}>
              <BackupBadge />
            </SectionTitle>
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
              <Blank
                icon={BookOpen}
                title={t('home.emptyTitle')}
                message={t('home.emptyBody')}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

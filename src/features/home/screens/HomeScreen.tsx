import {useNavigation} from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type {ReactNode} from 'react';

import {JoinedNotice} from '@/components/staff/JoinedNotice';
import {IconButton} from '@/components/ui/IconButton';
import {Loaded} from '@/components/ui/Loaded';
import {Screen} from '@/components/ui/Screen';
import {readFirstSteps, type FirstSteps as Progress} from '@/data/firstSteps';
import {readHome, type ShopAtAGlance} from '@/data/home';
import {useCan, useOpenShop} from '@/hooks/useBooks';
import {useRead} from '@/hooks/useRead';
import {useWords} from '@/hooks/useWords';
import {FirstSteps} from '../components/FirstSteps';
import {HomeActions} from '../components/HomeActions';
import {HomeRecent} from '../components/HomeRecent';
import {HomeTotals} from '../components/HomeTotals';
import {HomeWallets} from '../components/HomeWallets';

export function HomeScreen(): ReactNode {
  const t = useWords();
  const can = useCan();
  const {navigate} = useNavigation();
  const {shop, today, format} = useOpenShop();
  // One read, so that no button moves under the thumb when the steps arrive.
  const home = useRead(['home'], books =>
    Promise.all([readHome(books), readFirstSteps(books)]),
  );

  function renderHome([figures, progress]: [
    ShopAtAGlance,
    Progress | null,
  ]): ReactNode {
    const isBlank = figures.recent.length === 0;
    const firstSteps = progress && can('manageShop') && (
      <FirstSteps progress={progress} onHidden={home.refetch} />
    );
    const wallets = can('seeWalletBalances') && (
      <HomeWallets wallets={figures.wallets} />
    );
    // A blank book puts what to do ahead of the day's figures.
    if (isBlank && firstSteps)
      return (
        <>
          <HomeTotals figures={figures}>
            {wallets}
            {firstSteps}
            <HomeActions />
          </HomeTotals>
          <HomeRecent figures={figures} />
        </>
      );
    return (
      <>
        {can('viewReports') && <HomeTotals figures={figures} />}
        <HomeActions />
        {wallets}
        {firstSteps}
        <HomeRecent figures={figures} />
      </>
    );
  }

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
      <Loaded reading={home}>{renderHome}</Loaded>
    </Screen>
  );
}

import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';

import {balanceTone} from '@/components/ledger/balanceTone';
import {FigureCard} from '@/components/ui/FigureCard';
import {Notice} from '@/components/ui/Notice';
import type {ShopAtAGlance} from '@/data/home';
import {useCan, useOpenShop} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';
import type {PartyFilter} from '@/navigation/routes';

/** The five figures. Each opens the list behind it. Children go after the first two. */
export function HomeTotals({
  figures,
  children,
}: PropsWithChildren<{figures: ShopAtAGlance}>): ReactNode {
  const t = useWords();
  const {
    format: {money},
    today,
  } = useOpenShop();
  const can = useCan();
  const {navigate} = useNavigation();
  const count = figures.customersPastDue;

  // Without the Parties tab, the reports show who is behind a figure.
  const toParties = (filter: PartyFilter) => (): void =>
    can('manageParties')
      ? navigate('Tabs', {screen: 'Parties', params: {filter}})
      : navigate('BalancesReport', {from: today, to: today});
  const toCashbook = (only: 'in' | 'out') => (): void =>
    navigate('Tabs', {screen: 'Cashbook', params: {only}});
  const toRound = (): void =>
    can('manageParties')
      ? navigate('StatementRound')
      : navigate('AgeingReport', {from: today, to: today});

  return (
    <>
      <View className="flex-row gap-3">
        <FigureCard
          label={t('ledger.receivable')}
          figure={money(figures.receivable)}
          tone={balanceTone(figures.receivable)}
          onPress={toParties('receivable')}
        />
        <FigureCard
          label={t('ledger.payable')}
          figure={money(figures.payable)}
          tone={balanceTone(-figures.payable)}
          onPress={toParties('payable')}
        />
      </View>
      {children}
      <View className="flex-row gap-3">
        <FigureCard
          label={t('home.cashInToday')}
          figure={money(figures.moneyIn)}
          onPress={toCashbook('in')}
        />
        <FigureCard
          label={t('home.cashOutToday')}
          figure={money(figures.moneyOut)}
          onPress={toCashbook('out')}
        />
      </View>
      {count > 0 ? (
        <Notice
          wash="late"
          icon={Clock}
          text={t('home.pastDue', {count})}
          onPress={toRound}
        />
      ) : (
        <Notice
          wash="good"
          icon={CircleCheck}
          text={t('home.nonePastDue')}
          onPress={toRound}
        />
      )}
    </>
  );
}

import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import Coins from 'lucide-react-native/icons/coins';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactNode} from 'react';

import type {Day} from '@domain/days';
import {Blank} from '@/components/ui/Blank';
import {Card} from '@/components/ui/Card';
import {List} from '@/components/ui/List';
import {PillButton} from '@/components/ui/PillButton';
import {Screen} from '@/components/ui/Screen';
import {readCashbookDay, type Movement} from '@/data/cashbook';
import {useCan, useOpenShop} from '@/hooks/useBooks';
import {useRead} from '@/hooks/useRead';
import {useWords} from '@/hooks/useWords';
import type {TabParams} from '@/navigation/routes';
import {CashInAndOut, TransferAndCount} from '../components/CashbookActions';
import {DayStepper} from '../components/DayStepper';
import {DayTotals} from '../components/DayTotals';
import {MovementRow} from '../components/MovementRow';
import {WalletBalances} from '../components/WalletBalances';
import {WalletsSheet} from '../components/WalletsSheet';

const FILTERS: Record<'all' | 'in' | 'out', (movement: Movement) => boolean> = {
  all: () => true,
  in: movement => movement.moneyIn > 0,
  out: movement => movement.moneyOut > 0,
};

export function CashbookScreen({
  route,
  navigation: tab,
}: BottomTabScreenProps<TabParams, 'Cashbook'>): ReactNode {
  const t = useWords();
  const can = useCan();
  const {today} = useOpenShop();
  const {day = today, only, walletId} = route.params ?? {};
  const filter = only ?? 'all';
  const [managing, setManaging] = useState(false);
  const reading = useRead(
    ['cashbook', day, walletId],
    books => readCashbookDay(books, day, walletId),
    {keepPrevious: true},
  );
  const cashbook = reading.data;

  // Today is left unnamed, so that the page turns at midnight.
  const showDay = (chosen: Day): void =>
    tab.setParams({day: chosen === today ? undefined : chosen});

  const action = only ? (
    <PillButton
      tone="accent"
      icon={X}
      label={t('cashbook.showAll')}
      onPress={() => tab.setParams({only: undefined})}
    />
  ) : (
    can('manageWallets') && (
      <PillButton
        tone="accent"
        icon={WalletCards}
        label={t('cashbook.wallets')}
        onPress={() => setManaging(true)}
      />
    )
  );
  const header = cashbook && !reading.error && (
    <>
      {!only && (
        <WalletBalances
          wallets={cashbook.wallets}
          chosenId={cashbook.wallet?.id}
          onChoose={id => tab.setParams({walletId: id})}
        />
      )}
      {!only && can('transfer') && <TransferAndCount />}
      <Card className="gap-2.5">
        <DayStepper day={cashbook.day} onChange={showDay} />
        <DayTotals
          cashbook={cashbook}
          only={only}
          onOnly={side => tab.setParams({only: side})}
        />
      </Card>
    </>
  );

  return (
    <Screen
      root
      fixed
      title={t('tabs.cashbook')}
      subtitle={only && cashbook?.wallet?.name}
      actions={action}
      footer={can('collect') && <CashInAndOut day={day} walletId={walletId} />}>
      <List
        key={filter}
        reading={reading}
        rows={cashbook?.movements.filter(FILTERS[filter])}
        keyOf={movement => movement.entry.id}
        renderRow={movement => <MovementRow movement={movement} />}
        header={header}
        empty={
          <Blank
            icon={Coins}
            title={t(`cashbook.none_${filter}`)}
            message={t('cashbook.emptyBody')}
          />
        }
      />
      {managing && cashbook && (
        <WalletsSheet
          wallets={cashbook.wallets}
          onClose={() => setManaging(false)}
        />
      )}
    </Screen>
  );
}

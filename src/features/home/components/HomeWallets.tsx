import {useNavigation} from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import type {ReactNode} from 'react';

import {PillButton} from '@/components/ui/PillButton';
import {SideScroll} from '@/components/ui/SideScroll';
import type {WalletWithBalance} from '@/data/wallets';
import {useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';

/** What each wallet holds, on one line. Each opens its page of the cashbook. */
export function HomeWallets({
  wallets,
}: {
  wallets: WalletWithBalance[];
}): ReactNode {
  const t = useWords();
  const {money} = useFormat();
  const {navigate} = useNavigation();
  return (
    <SideScroll>
      {wallets.map(({id, name, balance}) => (
        <PillButton
          key={id}
          icon={Wallet}
          label={t('home.walletHolds', {name, amount: money(balance)})}
          onPress={() =>
            navigate('Tabs', {screen: 'Cashbook', params: {walletId: id}})
          }
        />
      ))}
    </SideScroll>
  );
}

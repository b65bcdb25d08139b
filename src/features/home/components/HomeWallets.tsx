import {useNavigation} from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import {PillButton} from '@/components/ui/PillButton';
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
    <View className="-mx-5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-5">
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
      </ScrollView>
    </View>
  );
}

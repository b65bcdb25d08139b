import {useNavigation} from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Calculator from 'lucide-react-native/icons/calculator';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {Day} from '@domain/days';
import {Button} from '@/components/ui/Button';
import {TextButton} from '@/components/ui/TextButton';
import {useWords} from '@/hooks/useWords';

/** They start on the day and the wallet that are showing. */
export function CashInAndOut(shown: {day: Day; walletId?: string}): ReactNode {
  const t = useWords();
  const {navigate} = useNavigation();
  return (
    <View className="flex-row gap-3">
      <Button
        grow
        look="secondary"
        icon={Plus}
        label={t('ledger.cashIn')}
        onPress={() => navigate('CashEntry', {kind: 'payment_in', ...shown})}
      />
      <Button
        grow
        icon={Minus}
        label={t('ledger.cashOut')}
        onPress={() => navigate('CashEntry', {kind: 'payment_out', ...shown})}
      />
    </View>
  );
}

export function TransferAndCount(): ReactNode {
  const t = useWords();
  const {navigate} = useNavigation();
  return (
    <View className="-my-2 flex-row flex-wrap justify-around gap-x-3">
      <TextButton
        icon={ArrowLeftRight}
        label={t('ledger.transfer')}
        onPress={() => navigate('Transfer')}
      />
      <TextButton
        icon={Calculator}
        label={t('cashbook.countCash')}
        onPress={() => navigate('CountCash')}
      />
    </View>
  );
}

import {useNavigation} from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Truck from 'lucide-react-native/icons/truck';
import Zap from 'lucide-react-native/icons/zap';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {ActionTile} from '@/components/ui/ActionTile';
import {Button} from '@/components/ui/Button';
import {useCan} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';

export function HomeActions(): ReactNode {
  const t = useWords();
  const can = useCan();
  const {navigate} = useNavigation();
  return (
    <>
      {can('sell') && (
        <Button
          icon={Plus}
          label={t('home.newSale')}
          onPress={() => navigate('BillEditor', {kind: 'sale'})}
        />
      )}
      <View className="flex-row gap-2">
        {can('sell') && (
          <ActionTile
            icon={Zap}
            label={t('ledger.walkInSale')}
            onPress={() => navigate('WalkInSale')}
          />
        )}
        {can('manageStock') && (
          <ActionTile
            icon={Truck}
            label={t('ledger.purchase')}
            onPress={() => navigate('BillEditor', {kind: 'purchase'})}
          />
        )}
        {can('collect') && (
          <ActionTile
            icon={Mic}
            label={t('home.voice')}
            onPress={() => navigate('Voice')}
          />
        )}
        {(can('sell') || can('collect') || can('manageStock')) && (
          <ActionTile
            icon={ScanLine}
            label={t('home.scan')}
            onPress={() => navigate('Scan')}
          />
        )}
      </View>
      {/* With no Cashbook tab, these are reached from here. */}
      {can('collect') && !can('viewReports') && (
        <View className="flex-row gap-2">
          <ActionTile
            icon={Plus}
            label={t('ledger.cashIn')}
            onPress={() => navigate('CashEntry', {kind: 'payment_in'})}
          />
          <ActionTile
            icon={Minus}
            label={t('ledger.cashOut')}
            onPress={() => navigate('CashEntry', {kind: 'payment_out'})}
          />
        </View>
      )}
    </>
  );
}

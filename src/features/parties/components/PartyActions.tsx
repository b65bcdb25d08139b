import {useNavigation} from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {Party} from '@domain/records';
import {ActionTile} from '@/components/ui/ActionTile';
import {useCan} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';

export function PartyActions({party}: {party: Party}): ReactNode {
  const t = useWords();
  const can = useCan();
  const {navigate} = useNavigation();
  const kind = party.type === 'customer' ? 'sale' : 'purchase';
  return (
    <View className="flex-row gap-2">
      {can(kind === 'sale' ? 'sell' : 'manageStock') && (
        <ActionTile
          icon={ReceiptText}
          label={t('ledger.bill')}
          onPress={() => navigate('BillEditor', {kind, partyId: party.id})}
        />
      )}
    </View>
  );
}

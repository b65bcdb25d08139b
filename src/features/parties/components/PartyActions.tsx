import {useNavigation} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Send from 'lucide-react-native/icons/send';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {bySide} from '@domain/accountRows';
import type {Party} from '@domain/records';
import {balanceSide} from '@i18n/describe';
import {
  useSharedStatements,
  useStatementSharing,
} from '@/components/sharing/useStatementSharing';
import {ActionTile} from '@/components/ui/ActionTile';
import {Text} from '@/components/ui/Text';
import {useCan, useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';

export function PartyActions({party}: {party: Party}): ReactNode {
  const t = useWords();
  const can = useCan();
  const {navigate} = useNavigation();
  const {toWhatsApp} = useStatementSharing();
  const partyId = party.id;
  const kind = party.type === 'customer' ? 'sale' : 'purchase';
  return (
    <>
      <View className="flex-row gap-2">
        {can(kind === 'sale' ? 'sell' : 'manageStock') && (
          <ActionTile
            icon={ReceiptText}
            label={t('ledger.bill')}
            onPress={() => navigate('BillEditor', {kind, partyId})}
          />
        )}
        {can('manageParties') && (
          <>
            <ActionTile
              icon={FileText}
              label={t('statements.open')}
              onPress={() => navigate('Statement', {partyId})}
            />
            <ActionTile
              icon={Send}
              label={t('statements.toWhatsApp')}
              busy={toWhatsApp.busy}
              onPress={() => toWhatsApp.run({partyId})}
            />
          </>
        )}
      </View>
      <LastShared party={party} />
    </>
  );
}

function LastShared({party}: {party: Party}): ReactNode {
  const t = useWords();
  const format = useFormat();
  const shared = useSharedStatements().data?.[party.id];
  if (!shared) return null;
  const wasDebt = bySide(party.type, shared.balance) > 0;
  return (
    <Text size="caption" tone="muted" className="text-center">
      {format.parts(
        t('statements.lastShared'),
        format.nearDay(shared.day),
        format.money(Math.abs(shared.balance)),
        !wasDebt && balanceSide(party.type, shared.balance, t),
      )}
    </Text>
  );
}

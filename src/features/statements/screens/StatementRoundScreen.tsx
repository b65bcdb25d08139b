import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import {useMemo, useState, type ReactNode} from 'react';
import {View} from 'react-native';

import {hasHadTurn, roundOrder} from '@domain/statementRound';
import {
  useSharedStatements,
  useStatementSharing,
} from '@/components/sharing/useStatementSharing';
import {Blank} from '@/components/ui/Blank';
import {Button} from '@/components/ui/Button';
import {List} from '@/components/ui/List';
import {Screen} from '@/components/ui/Screen';
import {Text} from '@/components/ui/Text';
import {listParties, type PartySummary} from '@/data/parties';
import {useOpenShop} from '@/hooks/useBooks';
import {useRead} from '@/hooks/useRead';
import {useWords} from '@/hooks/useWords';
import type {ScreenProps} from '@/navigation/routes';
import {RoundRow, type Turn} from '../components/RoundRow';

export function StatementRoundScreen({
  navigation,
}: ScreenProps<'StatementRound'>): ReactNode {
  const t = useWords();
  const {today} = useOpenShop();
  const {toWhatsApp} = useStatementSharing();
  const [skipped, setSkipped] = useState<string[]>([]);
  const parties = useRead(['parties'], listParties);
  const shared = useSharedStatements();
  const owing = useMemo(
    () => shared.data && parties.data && roundOrder(parties.data),
    [parties.data, shared.data],
  );

  const isDone = (party: PartySummary): boolean =>
    hasHadTurn(shared.data?.[party.id], party.balance, today);
  const next = owing?.find(
    party => !isDone(party) && !skipped.includes(party.id),
  );
  const all = owing?.length ?? 0;
  const done = owing?.filter(isDone).length ?? 0;

  function turnOf(party: PartySummary): Turn {
    if (isDone(party)) return 'shared';
    if (party === next) return 'next';
    return skipped.includes(party.id) ? 'skipped' : 'waiting';
  }

  const footer = next ? (
    <>
      <Text size="label" tone="label" numberOfLines={1}>
        {t('statements.nextUp', {name: next.name})}
      </Text>
      <View className="flex-row gap-3">
        <Button
          look="secondary"
          label={t('statements.skip')}
          disabled={toWhatsApp.busy}
          onPress={() => setSkipped([...skipped, next.id])}
        />
        <Button
          grow
          icon={Send}
          label={t('statements.shareNext')}
          busy={toWhatsApp.busy}
          onPress={() => toWhatsApp.run({partyId: next.id})}
        />
      </View>
    </>
  ) : (
    <Button label={t('common.done')} onPress={navigation.goBack} />
  );

  return (
    <Screen
      fixed
      title={t('statements.round')}
      subtitle={all > 0 ? t('statements.progress', {done, all}) : undefined}
      footer={all > 0 && footer}>
      {all > 0 && (
        <View className="mx-5 mb-3 h-1.5 flex-row rounded-full bg-border">
          <View
            className="rounded-full bg-good"
            style={{width: `${(100 * done) / all}%`}}
          />
        </View>
      )}
      <List
        reading={shared.error ? shared : parties}
        rows={owing}
        keyOf={party => party.id}
        renderRow={party => (
          <RoundRow
            party={party}
            turn={turnOf(party)}
            onPress={() =>
              navigation.navigate('Statement', {partyId: party.id})
            }
          />
        )}
        empty={
          <Blank
            icon={CircleCheck}
            title={t('statements.nobodyOwesTitle')}
            message={t('statements.nobodyOwesBody')}
          />
        }
      />
    </Screen>
  );
}

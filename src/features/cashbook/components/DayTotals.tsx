import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {signed} from '@/components/ledger/signed';
import {Figure} from '@/components/ui/Figure';
import {Icon} from '@/components/ui/Icon';
import {WASHES} from '@/components/ui/Notice';
import {Text} from '@/components/ui/Text';
import {ValueRow} from '@/components/ui/ValueRow';
import type {CashbookDay} from '@/data/cashbook';
import {useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';

type Side = 'in' | 'out';

const SIDES = [
  {side: 'in', figure: 'moneyIn', wash: 'good'},
  {side: 'out', figure: 'moneyOut', wash: 'bad'},
] as const;

interface Props {
  cashbook: CashbookDay;
  only?: Side;
  onOnly(side?: Side): void;
}

/** The day as a sum, from its opening to its closing. Money in and money out each narrow the list to their own. */
export function DayTotals({cashbook, only, onOnly}: Props): ReactNode {
  const t = useWords();
  const {money} = useFormat();
  const {opening, transfers, closing} = cashbook;

  const inAndOut = (
    <View className="flex-row gap-2">
      {SIDES.map(({side, figure, wash}) => {
        const {box, tone} = WASHES[!only || only === side ? wash : 'plain'];
        return (
          <Pressable
            key={side}
            role="checkbox"
            aria-checked={only === side}
            onPress={() => onOnly(only === side ? undefined : side)}
            className={`flex-1 rounded-xl border px-3 py-2 active:opacity-70 ${box}`}>
            <View className="flex-row items-center justify-between">
              <Text size="caption" tone={tone} className="shrink">
                {t(`cashbook.${figure}`)}
              </Text>
              {only !== side && (
                <Icon directional glyph={ChevronRight} tone={tone} size={14} />
              )}
            </View>
            <Figure size="strong" tone={tone}>
              {money(cashbook[figure])}
            </Figure>
          </Pressable>
        );
      })}
    </View>
  );
  if (only) return inAndOut;

  return (
    <>
      <ValueRow label={t('cashbook.opening')} value={money(opening)} />
      {inAndOut}
      {transfers !== 0 && (
        <ValueRow
          label={t('cashbook.transfers')}
          value={signed(transfers, money)}
        />
      )}
      <ValueRow
        bold
        label={t('cashbook.closing')}
        value={money(closing)}
        tone={closing < 0 ? 'bad' : 'ink'}
      />
    </>
  );
}

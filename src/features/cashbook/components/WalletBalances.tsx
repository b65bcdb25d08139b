import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {sumOf} from '@domain/decimals';
import type {Paisa} from '@domain/money';
import {Figure} from '@/components/ui/Figure';
import {Text} from '@/components/ui/Text';
import type {WalletWithBalance} from '@/data/wallets';
import {useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';

const CHOSEN = {
  box: 'border-ink bg-ink',
  name: 'faint',
  figure: 'white',
  overdrawn: 'badBright',
} as const;
const OFFERED = {
  box: 'border-border bg-white',
  name: 'muted',
  figure: 'ink',
  overdrawn: 'bad',
} as const;

interface Props {
  wallets: WalletWithBalance[];
  /** Undefined for all of them. */
  chosenId?: string;
  onChoose(walletId?: string): void;
}

/** Today's balance of each wallet, and their total. The dark one is the one whose day shows below. */
export function WalletBalances({
  wallets,
  chosenId,
  onChoose,
}: Props): ReactNode {
  const t = useWords();
  const hasSeveral = wallets.length > 1;
  return (
    <View
      role="radiogroup"
      aria-label={t('cashbook.wallets')}
      className="flex-row flex-wrap gap-2">
      {hasSeveral && (
        <BalanceTile
          name={t('cashbook.allWallets')}
          balance={sumOf(wallets, wallet => wallet.balance)}
          chosen={chosenId === undefined}
          onPress={() => onChoose(undefined)}
        />
      )}
      {wallets.map(({id, name, balance}) => (
        <BalanceTile
          key={id}
          name={name}
          balance={balance}
          chosen={id === chosenId || !hasSeveral}
          onPress={() => onChoose(id)}
        />
      ))}
    </View>
  );
}

interface TileProps {
  name: string;
  balance: Paisa;
  chosen: boolean;
  onPress(): void;
}

function BalanceTile({name, balance, chosen, onPress}: TileProps): ReactNode {
  const {money} = useFormat();
  const look = chosen ? CHOSEN : OFFERED;
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      className={`grow basis-2/5 rounded-2xl border px-4 py-2.5 active:opacity-70 ${look.box}`}>
      <Text size="caption" tone={look.name} numberOfLines={1}>
        {name}
      </Text>
      <Figure tone={balance < 0 ? look.overdrawn : look.figure}>
        {money(balance)}
      </Figure>
    </Pressable>
  );
}
